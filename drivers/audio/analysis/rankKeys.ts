import type { KeyMode } from '../../../src/music/processing/analysis';
import type { Steps } from '../../../src/types/work';
import { getTransitionLikelihood } from './chordTransitions';
import type { ChordSegment } from './recognizeChords';
import { computeSoftmax } from './softmax';
import { sumValues } from './spectrum';
import { correlateTemplate } from './templates';
import { getTriadIndex } from './triads';

const KEY_MODES: KeyMode[] = ['major', 'minor'];

/**
 * The expected weight of each pitch class from the tonic: the tonic triad, then the rest of the scale.
 * Profiles from classical music mistake natural minor, which is common in loops, for its relative major.
 */
const KEY_PROFILES: Record<KeyMode, number[]> = {
  major: [5, 0, 2, 0, 3, 2, 0, 4, 0, 2, 0, 1.5],
  minor: [5, 0, 2, 3, 0, 2, 0, 4, 2, 0, 2, 0.5],
};

// The weights of a key's log-likelihood, from logistic regression on tuning material.
const PROFILE_WEIGHT = 6;
const TRANSITION_WEIGHT = 2;
const OPENING_WEIGHT = 1;

interface KeyCandidate {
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

/** All 24 keys, most probable first, by the sound's pitch class `weights`, its first chord and its chord changes. */
export function* rankKeys(
  weights: number[],
  chords: ChordSegment[],
): Steps<KeyCandidate[]> {
  const candidates = KEY_MODES.flatMap(mode =>
    correlateTemplate(weights, KEY_PROFILES[mode]).map((profileFit, key) => {
      const openingFit = chords[0].probabilities[getTriadIndex(key, mode)];
      const score = PROFILE_WEIGHT * profileFit + OPENING_WEIGHT * openingFit;
      return { key, mode, profileFit, score };
    }),
  );

  // A mean, not a sum, because the repeats of a loop are not independent evidence.
  const changes = listChordChanges(chords);
  const totalWeight = sumValues(changes.map(({ weight }) => weight));
  for (const [index, { from, to, weight }] of changes.entries()) {
    for (const candidate of candidates) {
      const likelihood = getTransitionLikelihood(
        from.probabilities,
        to.probabilities,
        candidate.key,
        candidate.mode,
      );
      candidate.score +=
        TRANSITION_WEIGHT * (weight / totalWeight) * Math.log(likelihood);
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
