import type { KeyMode } from '../../../src/music/processing/analysis';
import type { Steps } from '../../../src/types/work';
import type { Chroma } from './chroma';
import { sumValues } from './spectrum';
import { correlateTemplate } from './templates';
import {
  estimateTriads,
  type TriadProbabilities,
  type TriadQuality,
} from './triads';

const KEY_MODES: KeyMode[] = ['major', 'minor'];

/**
 * The expected weight of each pitch class from the tonic: the tonic triad, then the rest of the scale.
 * Profiles from classical music mistake natural minor, which is common in loops, for its relative major.
 */
const KEY_PROFILES: Record<KeyMode, number[]> = {
  major: [5, 0, 2, 0, 3, 2, 0, 4, 0, 2, 0, 1.5],
  minor: [5, 0, 2, 3, 0, 2, 0, 4, 2, 0, 2, 0.5],
};

interface KeyChord {
  /** In semitones above the tonic. */
  root: number;
  quality: TriadQuality;
  /** The expected fraction of the time. */
  share: number;
}

const KEY_CHORDS: Record<KeyMode, KeyChord[]> = {
  major: [
    { root: 0, quality: 'major', share: 0.35 },
    { root: 2, quality: 'minor', share: 0.08 },
    { root: 4, quality: 'minor', share: 0.04 },
    { root: 5, quality: 'major', share: 0.2 },
    { root: 7, quality: 'major', share: 0.2 },
    { root: 9, quality: 'minor', share: 0.1 },
    { root: 10, quality: 'major', share: 0.02 },
    { root: 11, quality: 'diminished', share: 0.01 },
  ],
  minor: [
    { root: 0, quality: 'minor', share: 0.35 },
    { root: 2, quality: 'diminished', share: 0.03 },
    { root: 3, quality: 'major', share: 0.07 },
    { root: 5, quality: 'minor', share: 0.15 },
    { root: 7, quality: 'major', share: 0.12 },
    { root: 7, quality: 'minor', share: 0.06 },
    { root: 8, quality: 'major', share: 0.12 },
    { root: 10, quality: 'major', share: 0.1 },
  ],
};
/** Bounds the penalty for a chord from outside the key. */
const MIN_CHORD_LIKELIHOOD = 0.001;
// The rewards for opening and for ending on the tonic triad, which separate keys that share their chords.
const OPENING_WEIGHT = 0.7;
const ENDING_WEIGHT = 0.4;

interface KeyCandidate {
  key: number;
  mode: KeyMode;
  /** The correlation of the whole sound with the key's profile. */
  profileFit: number;
  /** Only differences between scores are meaningful. */
  score: number;
}

function getChordLikelihood(
  triads: TriadProbabilities,
  { key, mode }: KeyCandidate,
): number {
  let likelihood = MIN_CHORD_LIKELIHOOD;
  for (const { root, quality, share } of KEY_CHORDS[mode]) {
    likelihood += share * triads[quality][(key + root) % 12];
  }
  return likelihood;
}

/** All 24 keys, best first, by their profile, their tonic and the mean log-likelihood of their chords. */
export function* rankKeys(chroma: Chroma): Steps<KeyCandidate[]> {
  const opening = estimateTriads(chroma.opening);
  const ending = estimateTriads(chroma.ending);
  const candidates = KEY_MODES.flatMap(mode =>
    correlateTemplate(chroma.overall, KEY_PROFILES[mode]).map(
      (profileFit, key) => {
        const tonicFit =
          OPENING_WEIGHT * opening[mode][key] +
          ENDING_WEIGHT * ending[mode][key];
        return { key, mode, profileFit, score: profileFit + tonicFit };
      },
    ),
  );

  const totalWeight = sumValues(chroma.overall);
  const tonalWindows = chroma.windows.filter(weights => sumValues(weights) > 0);
  for (const [index, weights] of tonalWindows.entries()) {
    const triads = estimateTriads(weights);
    const windowShare = sumValues(weights) / totalWeight;
    for (const candidate of candidates) {
      candidate.score +=
        windowShare * Math.log(getChordLikelihood(triads, candidate));
    }
    yield index / tonalWindows.length;
  }
  return candidates.sort((a, b) => b.score - a.score);
}
