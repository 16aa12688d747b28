import type { KeyMode } from '../../../src/music/processing/analysis';
import type { Steps } from '../../../src/types/work';
import { getTransitionLikelihood } from './chordTransitions';
import type { ChordSegment } from './recognizeChords';
import { computeSoftmax } from './softmax';
import { sumValues } from '../../../src/types/numbers';
import { correlateTemplate, standardizeValues } from './templates';
import { getTriadIndex } from './triads';

const KEY_MODES: KeyMode[] = ['major', 'minor'];

/**
 * The expected weight of each pitch class from the tonic: the tonic triad, then the rest of the scale.
 * Profiles from classical music mistake natural minor, which is common in loops, for its relative major.
 */
const KEY_PROFILES: Record<KeyMode, number[]> = {
  major: standardizeValues([5, 0, 2, 0, 3, 2, 0, 4, 0, 2, 0, 1.5]),
  minor: standardizeValues([5, 0, 2, 3, 0, 2, 0, 4, 2, 0, 2, 0.5]),
};

// The weights of a key's log-likelihood. docs/sample-processing.md says how they were chosen.
const PROFILE_WEIGHT = 5;
const TRANSITION_WEIGHT = 2;
const OPENING_WEIGHT = 0.5;
const TONIC_FRACTION_WEIGHT = 0.5;
const SEVENTH_WEIGHT = 10;
/** Bounds the penalty for a key whose tonic chord is absent. */
const MIN_TONIC_FRACTION = 0.05;
/** Fewer distinct triads reduce `TRANSITION_WEIGHT` and `SEVENTH_WEIGHT` in proportion, because a vamp's chords have no clear harmonic function. */
const FULL_WEIGHT_TRIAD_COUNT = 4;

export interface KeyCandidate {
  key: number;
  mode: KeyMode;
  /** The correlation of the whole sound with the key's profile. */
  profileFit: number;
  /** Sums to 1 over all keys, even for a sound that has no key. */
  probability: number;
}

interface ChordChange {
  from: ChordSegment;
  to: ChordSegment;
  /** That of the weaker chord, so that a drum intro or a noisy tail hardly counts. */
  weight: number;
}

/** Most samples with several chords are loops, so the last chord leads to the first. */
function listChordChanges(chords: ChordSegment[]): ChordChange[] {
  return chords
    .map((from, index) => {
      const to = chords[(index + 1) % chords.length];
      return { from, to, weight: Math.min(from.weight, to.weight) };
    })
    .filter(({ from, to }) => from.triad !== to.triad);
}

/** Rewards a key whose tonic chord opens the sound and has much of its weight. */
function scoreTonicChord(
  chords: ChordSegment[],
  key: number,
  mode: KeyMode,
): number {
  const tonic = getTriadIndex(key, mode);
  const tonicFraction = sumValues(
    chords.map(({ weight, probabilities }) => weight * probabilities[tonic]),
  );
  return (
    OPENING_WEIGHT * chords[0].probabilities[tonic] +
    TONIC_FRACTION_WEIGHT * Math.log(MIN_TONIC_FRACTION + tonicFraction)
  );
}

/** A major chord with a major seventh is often the tonic. With a minor seventh, it is usually a dominant. */
function scoreTonicSeventh(
  chords: ChordSegment[],
  key: number,
  mode: KeyMode,
): number {
  if (mode === 'minor') {
    return 0;
  }
  const tonic = getTriadIndex(key, mode);
  let score = 0;
  for (const { weight, probabilities, levels } of chords) {
    const majorSeventh = levels[(key + 11) % 12];
    const minorSeventh = levels[(key + 10) % 12];
    score += weight * probabilities[tonic] * (majorSeventh - minorSeventh);
  }
  return score;
}

/** All 24 keys, most probable first, by the sound's pitch class `weights`, its tonic chord and its chord changes. */
export function* rankKeys(
  weights: number[],
  chords: ChordSegment[],
): Steps<KeyCandidate[]> {
  const triadCount = new Set(chords.map(({ triad }) => triad)).size;
  const varietyFactor = Math.min(1, triadCount / FULL_WEIGHT_TRIAD_COUNT);
  const chroma = standardizeValues(weights);
  const candidates = KEY_MODES.flatMap(mode =>
    correlateTemplate(chroma, KEY_PROFILES[mode]).map((profileFit, key) => {
      const score =
        PROFILE_WEIGHT * profileFit +
        scoreTonicChord(chords, key, mode) +
        SEVENTH_WEIGHT * varietyFactor * scoreTonicSeventh(chords, key, mode);
      return { key, mode, profileFit, score };
    }),
  );

  // A mean, not a sum, because the repeats of a loop are not independent evidence.
  const changes = listChordChanges(chords);
  const totalWeight = sumValues(changes.map(({ weight }) => weight));
  for (const [index, { from, to, weight }] of changes.entries()) {
    const changeWeight =
      TRANSITION_WEIGHT * varietyFactor * (weight / totalWeight);
    for (const candidate of candidates) {
      const likelihood = getTransitionLikelihood(
        from.probabilities,
        to.probabilities,
        candidate.key,
        candidate.mode,
      );
      candidate.score += changeWeight * Math.log(likelihood);
    }
    yield index / changes.length;
  }

  const probabilities = computeSoftmax(candidates.map(({ score }) => score));
  return candidates
    .map(({ key, mode, profileFit }, index) => ({
      key,
      mode,
      profileFit,
      probability: probabilities[index],
    }))
    .sort((a, b) => b.probability - a.probability);
}
