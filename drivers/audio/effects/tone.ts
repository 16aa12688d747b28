import type { Seconds } from '../../../src/types/units';
import {
  createGainCurve,
  spacePointsEvenly,
  zipPoints,
  createExponentialCurve,
} from '../../../src/music/curves';
import { applyCompressor, applyDistortion } from '../kernels/dynamics';
import { prewarpCutoff, applyTwoPoleFilter } from '../kernels/filters';
import { createSilence } from '../stereo';
import { getOnePoleCoefficient, type EffectFactory } from './Effect';

// These are insert effects, so each returns its output minus its input.

const getLowPassCutoff = createExponentialCurve(
  zipPoints([0, 0.25, 0.5], [50, 5500, 22000]),
);
const getHighPassCutoff = createExponentialCurve(
  zipPoints([0.5, 0.75, 1], [20, 9000, 16000]),
);
const getResonance = createExponentialCurve(spacePointsEvenly(0.5, 1, 6));
/** The filter is bypassed within this distance of the knob's centre. */
const FLAT_ZONE = 0.02;

export const createFilter: EffectFactory = (x, y, sampleRate) => {
  const low = x < 0.5 - FLAT_ZONE ? 1 : 0;
  const high = x > 0.5 + FLAT_ZONE ? 1 : 0;
  const blend = { low, high, dry: -(low + high) };
  const warpedCutoff = prewarpCutoff(
    low ? getLowPassCutoff(x) : getHighPassCutoff(x),
    sampleRate,
  );
  const q = getResonance(y);
  const states = createSilence(2);
  return {
    tail: 0.5,
    process({ left, right }) {
      applyTwoPoleFilter(
        left,
        0,
        left.length,
        states.left,
        warpedCutoff,
        q,
        blend,
      );
      applyTwoPoleFilter(
        right,
        0,
        right.length,
        states.right,
        warpedCutoff,
        q,
        blend,
      );
    },
  };
};

const getDriveGain = createGainCurve(spacePointsEvenly(0, 32));
const getToneCutoff = createExponentialCurve(spacePointsEvenly(1200, 18000));

export const createDistortion: EffectFactory = (x, y, sampleRate) => {
  const drive = getDriveGain(x);
  // Keeps a moderate signal about as loud as it was, however hard it is driven.
  const level = drive ** -0.35;
  const toneCoefficient = getOnePoleCoefficient(getToneCutoff(y), sampleRate);
  const states = createSilence(1);
  return {
    tail: 0.01,
    process({ left, right }) {
      applyDistortion(left, states.left, drive, level, toneCoefficient);
      applyDistortion(right, states.right, drive, level, toneCoefficient);
    },
  };
};

const getCompressorThreshold = createGainCurve(spacePointsEvenly(0, -30));
const getCompressorAttack = createExponentialCurve(
  spacePointsEvenly(0.02, 0.001),
);
const getCompressorRelease = createExponentialCurve(
  spacePointsEvenly(0.4, 0.04),
);

export const createCompressor: EffectFactory = (drive, speed, sampleRate) => {
  const toCoefficient = (time: Seconds): number => 1 / (time * sampleRate);
  const threshold = getCompressorThreshold(drive);
  const settings = {
    threshold,
    makeUp: threshold ** -0.4,
    attack: toCoefficient(getCompressorAttack(speed)),
    release: toCoefficient(getCompressorRelease(speed)),
  };
  let level = 0;
  return {
    // The envelope follower must decay before processing is skipped.
    tail: 4 * getCompressorRelease(speed),
    process({ left, right }) {
      level = applyCompressor(left, right, level, settings);
    },
  };
};
