import type { Hertz, Seconds } from '../../../src/types/units';
import {
  createGainCurve,
  spacePointsEvenly,
  createExponentialCurve,
  SILENT,
  createLinearCurve,
} from '../../../src/music/curves';
import { applyDelay, createRingBuffer } from '../kernels/delays';
import { applyReverb, type ReverbState } from '../kernels/reverb';
import { createSilence } from '../stereo';
import {
  getEchoTail,
  getOnePoleCoefficient,
  type Effect,
  type EffectFactory,
} from './Effect';

const getDelaySeconds = createLinearCurve(
  spacePointsEvenly(0.01, 0.059, 0.184, 0.384, 0.657),
);
const getDelayFeedback = createGainCurve(spacePointsEvenly(SILENT, -6.5, 0));

export function createDelayEffect(
  time: Seconds,
  feedback: number,
  sampleRate: Hertz,
): Effect {
  const delayLines = createSilence(Math.round(time * sampleRate));
  return {
    tail: getEchoTail(time, feedback),
    process({ left, right }, frameOffset) {
      applyDelay(left, delayLines.left, frameOffset, feedback);
      applyDelay(right, delayLines.right, frameOffset, feedback);
    },
  };
}

export const createDelay: EffectFactory = (x, y, sampleRate) =>
  createDelayEffect(getDelaySeconds(x), getDelayFeedback(y), sampleRate);

/** The time to fall by 60 dB. */
const getReverbSeconds = createLinearCurve(
  spacePointsEvenly(1, 1.3, 1.65, 2.6, 4.2),
);
// A one-pole filter still damps with its cutoff at the Nyquist frequency, so the bright end lies above it.
const getReverbCutoff = createExponentialCurve(
  spacePointsEvenly(1800, 4650, 24000),
);
// The lengths have no simple ratios, which keeps the echo density even.
const DIFFUSERS: Seconds[] = [0.00479, 0.01271, 0.02143];
const DELAY_LINES: Seconds[] = [0.03671, 0.04813, 0.06329, 0.07937];
const REVERB_LEVEL = 0.07;

/** `decay` is the time to fall by 60 dB below the damping filters' `cutoff`. */
export function createReverbEffect(
  decay: Seconds,
  cutoff: Hertz,
  sampleRate: Hertz,
): Effect {
  const networkRate = sampleRate / 2;
  let end = 0;
  const ends = [...DIFFUSERS, ...DELAY_LINES].map(seconds => {
    end += Math.round(seconds * networkRate) + 1;
    return end;
  });
  const state: ReverbState = {
    ring: createRingBuffer(end),
    ends,
    decays: DELAY_LINES.map(seconds => 0.001 ** (seconds / decay)),
    toneCoefficient: getOnePoleCoefficient(cutoff, networkRate),
    level: REVERB_LEVEL,
    history: [0, 0, 0, 0, 0],
  };
  return {
    tail: 1.5 * decay,
    process: ({ left, right }, frameOffset) =>
      applyReverb(left, right, state, frameOffset),
  };
}

export const createReverb: EffectFactory = (x, y, sampleRate) =>
  createReverbEffect(getReverbSeconds(x), getReverbCutoff(y), sampleRate);
