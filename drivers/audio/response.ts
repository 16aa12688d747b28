import { MAX_ENVELOPE_VALUE } from '../../src/music/envelopeTimes';
import type { Seconds } from '../../src/types/units';
import {
  createGainCurve,
  spacePointsEvenly,
  zipPoints,
  createExponentialCurve,
  SILENT,
  createLinearCurve,
} from '../../src/music/curves';

// The sampler's control curves, interpolated from owners' measurements.

export const getVolumeGain = createGainCurve(
  zipPoints(
    [0, 10, 21, 40, 60, 82, 100, 130, 160, 200],
    [SILENT, -41, -33, -22, -13, -4, 0, 4, 6, 7.5],
  ),
);

export const getVelocityGain = createGainCurve(
  zipPoints(
    [0, 8, 16, 32, 64, 96, 112, 127],
    [SILENT, -21.4, -15.4, -9.9, -4.6, -1.7, -0.8, 0],
  ),
);

/** One channel's gain, for a pan from -1 (opposite channel) to 1 (this channel). */
export const getPanGain = createGainCurve(
  zipPoints([-1, -0.5, 0, 0.5, 1], [SILENT, -4, 0, 1.3, 2.2]),
);

export const FADER_GLIDE: Seconds = 0.2;

export const getLevelFaderGain = createGainCurve(
  spacePointsEvenly(SILENT, -24.9, -11.3, -4.3, 0),
);
export const getPitchFaderSemitones = createLinearCurve(
  spacePointsEvenly(-5, -2.2, 0, 2.2, 5),
);
export const getTimeFaderFactor = createLinearCurve(
  spacePointsEvenly(1, 1, 1, 0.8, 0.55),
);
export const getPanFaderValue = createLinearCurve(
  spacePointsEvenly(-1, -0.29, 0, 0.29, 1),
);
// Each filter is bypassed at one end, where the point only shapes the interpolation.
export const getLowPassCutoff = createExponentialCurve(
  spacePointsEvenly(52, 160, 763, 4490, 22000),
);
export const getHighPassCutoff = createExponentialCurve(
  spacePointsEvenly(3, 30, 318, 2440, 24000),
);

const getTuneSemitones = createLinearCurve(
  spacePointsEvenly(-12, -5, 0, 5, 12),
);

export function getTuneFaderSemitones(position: number): number {
  return Math.round(getTuneSemitones(position));
}

/** Scales a pad's attack or release: 0 at `position` 0, `padValue` at 0.5, the maximum at 1. */
export function applyEnvelopeFader(padValue: number, position: number): number {
  const extent = position < 0.5 ? padValue : MAX_ENVELOPE_VALUE - padValue;
  return Math.round(padValue + extent * (2 * position - 1));
}

// Estimates: there are no vibrato measurements.
const VIBRATO_HERTZ = 5.5;
const VIBRATO_SEMITONES = 1;

export function getVibratoSemitones(depth: number, age: Seconds): number {
  const lfo = Math.sin(2 * Math.PI * VIBRATO_HERTZ * age);
  return depth * VIBRATO_SEMITONES * lfo;
}

export const getDuckSeconds = createLinearCurve(
  spacePointsEvenly(0.02, 0.18, 0.35, 0.52, 0.7),
);
export const getDuckGain = createGainCurve(
  zipPoints([0, 0.25, 0.5], [0, -10, SILENT]),
);
