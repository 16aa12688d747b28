import type { Seconds } from '../../src/types/units';
import {
  gainCurve,
  overTravel,
  pointsAt,
  ratioCurve,
  SILENT,
  straightCurve,
} from './curves';

// How the sampler answers its controls, as owners have measured it.

export const volumeGain = gainCurve(
  pointsAt(
    [0, 10, 21, 40, 60, 82, 100, 130, 160, 200],
    [SILENT, -41, -33, -22, -13, -4, 0, 4, 6, 7.5],
  ),
);

export const velocityGain = gainCurve(
  pointsAt(
    [0, 8, 16, 32, 64, 96, 112, 127],
    [SILENT, -21.4, -15.4, -9.9, -4.6, -1.7, -0.8, 0],
  ),
);

/** One side's gain, from -1 (panned away from it) to 1 (panned to it). */
export const sideGain = gainCurve(
  pointsAt([-1, -0.5, 0, 0.5, 1], [SILENT, -4, 0, 1.3, 2.2]),
);

/** The top of attack and release. As a release, it plays the sound to its end. */
export const LONGEST_ENVELOPE = 255;
/** The sampler's fastest attack and release, and our fade wherever a step would click. */
export const QUICK_FADE: Seconds = 0.005;
export const FADER_GLIDE: Seconds = 0.2;

export const attackSeconds = straightCurve(
  pointsAt(
    [0, 32, 64, 128, 192, 255],
    [QUICK_FADE, 0.04, 0.18, 0.68, 1.54, 1.88],
  ),
);

// The last point carries on from the measured ones.
export const releaseSeconds = straightCurve(
  pointsAt(
    [0, 15, 32, 64, 128, 192, 254],
    [QUICK_FADE, 0.02, 0.055, 0.2, 0.8, 2.8, 6],
  ),
);

export function oneShotFadeSeconds(release: number): Seconds {
  return Math.max(QUICK_FADE, (release / 70) ** 2);
}

export const levelFaderGain = gainCurve(
  overTravel(SILENT, -24.9, -11.3, -4.3, 0),
);
export const pitchFaderSemitones = straightCurve(
  overTravel(-5, -2.2, 0, 2.2, 5),
);
export const timeFaderFactor = straightCurve(overTravel(1, 1, 1, 0.8, 0.55));
export const panFaderPlace = straightCurve(overTravel(-1, -0.29, 0, 0.29, 1));
// Each filter is open at one end, where its figure only sets how the curve gets there.
export const lowPassHertz = ratioCurve(overTravel(52, 160, 763, 4490, 22000));
export const highPassHertz = ratioCurve(overTravel(3, 30, 318, 2440, 24000));

const tuneCurve = straightCurve(overTravel(-12, -5, 0, 5, 12));

export function tuneFaderSemitones(position: number): number {
  return Math.round(tuneCurve(position));
}

/** A pad's attack or release under its fader: none at 0, its own at ½, the longest at 1. */
export function envelopeUnderFader(own: number, position: number): number {
  const room = position < 0.5 ? own : LONGEST_ENVELOPE - own;
  return Math.round(own + room * (2 * position - 1));
}

// Nobody has measured the vibrato.
const VIBRATO_HERTZ = 5.5;
const VIBRATO_SEMITONES = 1;

export function vibratoSemitones(depth: number, age: Seconds): number {
  const swing = Math.sin(2 * Math.PI * VIBRATO_HERTZ * age);
  return depth * VIBRATO_SEMITONES * swing;
}

export const duckSeconds = straightCurve(
  overTravel(0.02, 0.18, 0.35, 0.52, 0.7),
);
export const duckGain = gainCurve(pointsAt([0, 0.25, 0.5], [0, -10, SILENT]));
