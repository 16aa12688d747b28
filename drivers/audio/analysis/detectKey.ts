import type { FloatAudio } from '../../../src/music/floatAudio';
import type {
  DetectedKey,
  KeyMode,
} from '../../../src/music/processing/analysis';
import { stepsBetween } from '../../../src/types/steps';
import type { Hertz } from '../../../src/types/units';
import type { Steps } from '../../../src/types/work';
import { mixToMono } from '../processing/levels';
import { computeChroma, type Chroma } from './chroma';
import { detectPitch } from './detectPitch';
import { decimateAudio, sumValues } from './spectrum';

const MIN_PITCH_RATE: Hertz = 11000;
const MIN_CHROMA_RATE: Hertz = 5000;

/**
 * The expected weight of each pitch class from the tonic: the tonic triad, then the rest of the scale.
 * Profiles from classical music mistake natural minor, which is common in loops, for its relative major.
 */
const KEY_PROFILES: Record<KeyMode, number[]> = {
  major: [5, 0, 2, 0, 3, 2, 0, 4, 0, 2, 0, 1.5],
  minor: [5, 0, 2, 3, 0, 2, 0, 4, 2, 0, 2, 0.5],
};
const TONIC_TRIADS: Record<KeyMode, number[]> = {
  major: [3, 0, 0, 0, 2, 0, 0, 2, 0, 0, 0, 0],
  minor: [3, 0, 0, 2, 0, 0, 0, 2, 0, 0, 0, 0],
};
/** The score's share for opening or ending on the tonic triad, which separates relative keys. */
const TONIC_WEIGHT = 0.35;
const KEY_MODES: KeyMode[] = ['major', 'minor'];

// The confidence is reduced in proportion below each of these values.
const CONFIDENT_MARGIN = 0.1;
const CONFIDENT_TONAL_FRACTION = 0.5;

interface KeyCandidate {
  key: number;
  mode: KeyMode;
  /** From -1 to 1. */
  score: number;
}

/** Gives `values` zero mean and unit length, so that a dot product is Pearson's correlation. */
function standardizeValues(values: number[]): number[] {
  const mean = sumValues(values) / values.length;
  const deviations = values.map(value => value - mean);
  const norm = Math.hypot(...deviations);
  return deviations.map(deviation => (norm > 0 ? deviation / norm : 0));
}

/** Correlates `weights` with `template` transposed to `key`. */
function correlateTemplate(
  weights: number[],
  template: number[],
  key: number,
): number {
  const chroma = standardizeValues(weights);
  return sumValues(
    standardizeValues(template).map(
      (value, degree) => value * chroma[(key + degree) % 12],
    ),
  );
}

function scoreKey(
  { overall, opening, ending }: Chroma,
  key: number,
  mode: KeyMode,
): number {
  const profileFit = correlateTemplate(overall, KEY_PROFILES[mode], key);
  const tonicFit = Math.max(
    correlateTemplate(opening, TONIC_TRIADS[mode], key),
    correlateTemplate(ending, TONIC_TRIADS[mode], key),
  );
  return (1 - TONIC_WEIGHT) * profileFit + TONIC_WEIGHT * tonicFit;
}

function rankKeys(chroma: Chroma): KeyCandidate[] {
  const candidates = KEY_MODES.flatMap(mode =>
    chroma.overall.map((_, key) => ({
      key,
      mode,
      score: scoreKey(chroma, key, mode),
    })),
  );
  return candidates.sort((a, b) => b.score - a.score);
}

export function* detectKey(audio: FloatAudio): Steps<DetectedKey> {
  const mono = yield* stepsBetween(0, 0.1, mixToMono(audio));
  const pitchInput = yield* stepsBetween(
    0.1,
    0.5,
    decimateAudio(mono, MIN_PITCH_RATE),
  );
  const pitch = yield* stepsBetween(0.5, 0.7, detectPitch(pitchInput));
  const chromaInput = yield* stepsBetween(
    0.7,
    0.8,
    decimateAudio(pitchInput, MIN_CHROMA_RATE),
  );
  const chroma = yield* stepsBetween(0.8, 1, computeChroma(chromaInput));

  const [best, second] = rankKeys(chroma).filter(
    ({ key }) => !pitch || key === pitch.rootNote % 12,
  );
  // Two keys that fit equally are each right half of the time.
  const marginFactor =
    0.5 + 0.5 * Math.min(1, (best.score - second.score) / CONFIDENT_MARGIN);
  const tonalFactor = Math.min(
    1,
    chroma.tonalFraction / CONFIDENT_TONAL_FRACTION,
  );
  const confidence = Math.max(0, best.score) * marginFactor * tonalFactor;
  return { key: best.key, mode: best.mode, confidence, pitch };
}
