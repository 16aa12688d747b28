import { clamp } from '../../../src/music/limits';
import { isWhiteKey } from '../../../src/music/scales';
import type { Chroma } from './chroma';
import type { KeyCandidate } from './rankKeys';
import { sumValues } from '../../../src/types/numbers';

type Range = [min: number, max: number];

// The confidence rises from none to full over each of these ranges. Below them, the sound has no key.
const PROFILE_FIT_RANGE: Range = [0.4, 0.8];
const DIATONIC_FRACTION_RANGE: Range = [0.65, 0.85];
const TONAL_FRACTION_RANGE: Range = [0, 0.5];

function normalizeToRange(value: number, [min, max]: Range): number {
  return clamp((value - min) / (max - min), 0, 1);
}

/**
 * The largest fraction of pitch class `weights` in one diatonic scale, which is 7/12 for equal weights.
 * A correlation cannot detect nearly equal weights, because it ignores the size of their differences.
 */
function getDiatonicFraction(weights: number[]): number {
  const totalWeight = sumValues(weights);
  const scaleWeights = weights.map((_, transposition) =>
    sumValues(
      weights.filter((_weight, pitchClass) =>
        isWhiteKey(pitchClass + transposition),
      ),
    ),
  );
  return totalWeight > 0 ? Math.max(...scaleWeights) / totalWeight : 0;
}

/** The probability of `candidate`, reduced for a sound that is noisy, chromatic or unlike the key's profile. */
export function getKeyConfidence(
  candidate: KeyCandidate,
  chroma: Chroma,
): number {
  const diatonicFraction = getDiatonicFraction(chroma.overall);
  return (
    candidate.probability *
    normalizeToRange(candidate.profileFit, PROFILE_FIT_RANGE) *
    normalizeToRange(diatonicFraction, DIATONIC_FRACTION_RANGE) *
    normalizeToRange(chroma.tonalFraction, TONAL_FRACTION_RANGE)
  );
}
