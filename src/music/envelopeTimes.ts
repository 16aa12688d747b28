import type { Seconds } from '../types/units';
import { createLinearCurve, zipPoints } from './curves';

// The sampler's envelope times, interpolated from owners' measurements.

/** The maximum of `attack` and `release`. This release plays the whole sound. */
export const MAX_ENVELOPE_VALUE = 255;
/** The release that the unit itself gives a pad on switching it to key mode. */
export const KEY_MODE_RELEASE = 15;

/** The sampler's shortest attack and release. Also used to smooth any gain step. */
export const DECLICK_FADE: Seconds = 0.005;

export const getAttackSeconds = createLinearCurve(
  zipPoints(
    [0, 32, 64, 128, 192, 255],
    [DECLICK_FADE, 0.04, 0.18, 0.68, 1.54, 1.88],
  ),
);

// The last point carries on from the measured ones.
export const getReleaseSeconds = createLinearCurve(
  zipPoints(
    [0, 15, 32, 64, 128, 192, 254],
    [DECLICK_FADE, 0.02, 0.055, 0.2, 0.8, 2.8, 6],
  ),
);

export function getOneShotFadeSeconds(release: number): Seconds {
  return Math.max(DECLICK_FADE, (release / 70) ** 2);
}
