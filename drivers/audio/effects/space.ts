import type { Seconds } from '../../../src/types/units';
import {
  gainCurve,
  overTravel,
  ratioCurve,
  SILENT,
  straightCurve,
} from '../curves';
import { echo, ringFor } from '../kernels/delays';
import { reverberate, type Room } from '../kernels/reverb';
import { silence } from '../stereo';
import { echoTail, smoothingFor, type EffectMaker } from './Effect';

const delaySeconds = straightCurve(
  overTravel(0.01, 0.059, 0.184, 0.384, 0.657),
);
const delayFeedback = gainCurve(overTravel(SILENT, -6.5, 0));

export const createDelay: EffectMaker = (x, y, sampleRate) => {
  const lines = silence(Math.round(delaySeconds(x) * sampleRate));
  const feedback = delayFeedback(y);
  return {
    tail: echoTail(delaySeconds(x), feedback),
    process({ left, right }, clock) {
      echo(left, lines.left, clock, feedback);
      echo(right, lines.right, clock, feedback);
    },
  };
};

/** The time to fall by 60 dB. */
const reverbSeconds = straightCurve(overTravel(1, 1.3, 1.65, 2.6, 4.2));
const reverbTreble = ratioCurve(overTravel(1800, 12000));
// No two share a rhythm, so the echoes never bunch.
const DIFFUSERS: Seconds[] = [0.00479, 0.01271, 0.02143];
const LINES: Seconds[] = [0.03671, 0.04813, 0.06329, 0.07937];
const REVERB_LEVEL = 0.07;

export const createReverb: EffectMaker = (x, y, sampleRate) => {
  const roomRate = sampleRate / 2;
  const decay = reverbSeconds(x);
  let end = 0;
  const ends = [...DIFFUSERS, ...LINES].map(seconds => {
    end += Math.round(seconds * roomRate) + 1;
    return end;
  });
  const room: Room = {
    ring: ringFor(end),
    ends,
    decays: LINES.map(seconds => 0.001 ** (seconds / decay)),
    brightness: smoothingFor(reverbTreble(y), roomRate),
    level: REVERB_LEVEL,
    held: [0, 0, 0, 0, 0],
  };
  return {
    tail: 1.5 * decay,
    process: ({ left, right }, clock) => reverberate(left, right, room, clock),
  };
};
