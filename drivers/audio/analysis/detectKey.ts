import type { FloatAudio } from '../../../src/music/floatAudio';
import type { DetectedKey } from '../../../src/music/processing/analysis';
import { stepsBetween } from '../../../src/types/steps';
import type { Hertz } from '../../../src/types/units';
import type { Steps } from '../../../src/types/work';
import { mixToMono } from '../processing/levels';
import { computeChroma } from './chroma';
import { detectPitch } from './detectPitch';
import { getKeyConfidence } from './keyConfidence';
import { rankKeys } from './rankKeys';
import { recognizeChords } from './recognizeChords';
import { decimateAudio } from './spectrum';

const MIN_PITCH_RATE: Hertz = 11000;
const MIN_CHROMA_RATE: Hertz = 5000;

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
  const chroma = yield* stepsBetween(0.8, 0.93, computeChroma(chromaInput));
  const chords = yield* stepsBetween(
    0.93,
    0.99,
    recognizeChords(chroma.windows),
  );
  const candidates = yield* stepsBetween(
    0.99,
    1,
    rankKeys(chroma.overall, chords),
  );

  const [best] = candidates.filter(
    ({ key }) => !pitch || key === pitch.rootNote % 12,
  );
  const confidence = getKeyConfidence(best, chroma);
  return { key: best.key, mode: best.mode, confidence, pitch };
}
