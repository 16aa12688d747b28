import type { Seconds } from '../../../src/types/units';
import { gainCurve, overTravel, pointsAt, ratioCurve } from '../curves';
import { compress, distort } from '../kernels/dynamics';
import { tuningFor, twoPole } from '../kernels/filters';
import { silence } from '../stereo';
import { smoothingFor, type EffectMaker } from './Effect';

// These replace what is sent to them, so each returns its result less its input.

const lowPassHertz = ratioCurve(pointsAt([0, 0.25, 0.5], [50, 5500, 22000]));
const highPassHertz = ratioCurve(pointsAt([0.5, 0.75, 1], [20, 9000, 16000]));
const resonance = ratioCurve(overTravel(0.5, 1, 6));
/** How far from its centre the knob still leaves the sound flat. */
const FLAT_ZONE = 0.02;

export const createFilter: EffectMaker = (x, y, sampleRate) => {
  const low = x < 0.5 - FLAT_ZONE ? 1 : 0;
  const high = x > 0.5 + FLAT_ZONE ? 1 : 0;
  const blend = { low, high, dry: -(low + high) };
  const tuning = tuningFor(
    low ? lowPassHertz(x) : highPassHertz(x),
    sampleRate,
  );
  const q = resonance(y);
  const states = silence(2);
  return {
    tail: 0.5,
    process({ left, right }) {
      twoPole(left, 0, left.length, states.left, tuning, q, blend);
      twoPole(right, 0, right.length, states.right, tuning, q, blend);
    },
  };
};

const overdrive = gainCurve(overTravel(0, 32));
const overdriveTreble = ratioCurve(overTravel(1200, 18000));

export const createDistortion: EffectMaker = (x, y, sampleRate) => {
  const drive = overdrive(x);
  // Keeps a moderate signal about as loud as it was, however hard it is driven.
  const level = drive ** -0.35;
  const brightness = smoothingFor(overdriveTreble(y), sampleRate);
  const states = silence(1);
  return {
    tail: 0.01,
    process({ left, right }) {
      distort(left, states.left, drive, level, brightness);
      distort(right, states.right, drive, level, brightness);
    },
  };
};

const compressorThreshold = gainCurve(overTravel(0, -30));
const compressorAttack = ratioCurve(overTravel(0.02, 0.001));
const compressorRelease = ratioCurve(overTravel(0.4, 0.04));

export const createCompressor: EffectMaker = (drive, speed, sampleRate) => {
  const perFrame = (time: Seconds): number => 1 / (time * sampleRate);
  const threshold = compressorThreshold(drive);
  const settings = {
    threshold,
    makeUp: threshold ** -0.4,
    attack: perFrame(compressorAttack(speed)),
    release: perFrame(compressorRelease(speed)),
  };
  let level = 0;
  return {
    // It makes no sound of its own, but must let go before the next one comes.
    tail: 4 * compressorRelease(speed),
    process({ left, right }) {
      level = compress(left, right, level, settings);
    },
  };
};
