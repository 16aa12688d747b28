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

/** Temperley's Kostka-Payne profiles: the frequency of each pitch class, counted from the tonic. */
const KEY_PROFILES: Record<KeyMode, number[]> = {
  major: [
    0.748, 0.06, 0.488, 0.082, 0.67, 0.46, 0.096, 0.715, 0.104, 0.366, 0.057,
    0.4,
  ],
  minor: [
    0.712, 0.084, 0.474, 0.618, 0.049, 0.46, 0.105, 0.747, 0.404, 0.067, 0.133,
    0.33,
  ],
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
