import type { FloatAudio } from '../../../src/music/floatAudio';
import type {
  DetectedKey,
  KeyMode,
} from '../../../src/music/processing/analysis';
import type { Hertz } from '../../../src/types/units';
import type { Steps } from '../../../src/types/work';
import { mixToMono } from '../processing/levels';
import { scaleProgress } from '../processing/steps';
import { computeChroma } from './chroma';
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
  minor: [5, 0, 2, 3, 0, 2, 0, 4, 2, 0, 1.5, 0.5],
};
const KEY_MODES: KeyMode[] = ['major', 'minor'];

// The confidence is reduced in proportion below each of these values.
const CONFIDENT_MARGIN = 0.1;
const CONFIDENT_TONAL_FRACTION = 0.5;

interface KeyCandidate {
  key: number;
  mode: KeyMode;
  correlation: number;
}

/** Gives `values` zero mean and unit length, so that a dot product is Pearson's correlation. */
function standardizeValues(values: number[]): number[] {
  const mean = sumValues(values) / values.length;
  const deviations = values.map(value => value - mean);
  const norm = Math.hypot(...deviations);
  return deviations.map(deviation => (norm > 0 ? deviation / norm : 0));
}

function rankKeys(chromaWeights: number[]): KeyCandidate[] {
  const chroma = standardizeValues(chromaWeights);
  const candidates = KEY_MODES.flatMap(mode => {
    const profile = standardizeValues(KEY_PROFILES[mode]);
    return chroma.map((_, key) => {
      const products = profile.map(
        (weight, degree) => weight * chroma[(key + degree) % 12],
      );
      return { key, mode, correlation: sumValues(products) };
    });
  });
  return candidates.sort((a, b) => b.correlation - a.correlation);
}

export function* detectKey(audio: FloatAudio): Steps<DetectedKey> {
  const mono = yield* scaleProgress(mixToMono(audio), 0, 0.1);
  const pitchInput = yield* scaleProgress(
    decimateAudio(mono, MIN_PITCH_RATE),
    0.1,
    0.5,
  );
  const pitch = yield* scaleProgress(detectPitch(pitchInput), 0.5, 0.7);
  const chromaInput = yield* scaleProgress(
    decimateAudio(pitchInput, MIN_CHROMA_RATE),
    0.7,
    0.8,
  );
  const { weights, tonalFraction } = yield* scaleProgress(
    computeChroma(chromaInput),
    0.8,
    1,
  );

  const [best, second] = rankKeys(weights).filter(
    ({ key }) => !pitch || key === pitch.rootNote % 12,
  );
  // Two keys that fit equally are each right half of the time.
  const marginFactor =
    0.5 +
    0.5 *
      Math.min(1, (best.correlation - second.correlation) / CONFIDENT_MARGIN);
  const tonalFactor = Math.min(1, tonalFraction / CONFIDENT_TONAL_FRACTION);
  const confidence = Math.max(0, best.correlation) * marginFactor * tonalFactor;
  return { key: best.key, mode: best.mode, confidence, pitch };
}
