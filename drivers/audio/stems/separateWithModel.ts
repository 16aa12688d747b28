import { getFrameCount, type FloatAudio } from '../../../src/music/floatAudio';
import type { Stems } from '../../../src/music/processing/analysis';
import {
  getAudioFormat,
  type AudioOperation,
} from '../../../src/music/processing/operations';
import { finishSteps } from '../../../src/types/steps';
import type { Frames, Hertz } from '../../../src/types/units';
import { applyOperations } from '../processing/applyOperations';
import {
  addRemainderStem,
  allocateInstrumentStems,
  INSTRUMENT_NAMES,
  type InstrumentStems,
} from './remainder';

const MODEL_SAMPLE_RATE: Hertz = 44100;
const MODEL_STEM_NAMES = [
  'drums',
  'bass',
  'other',
  'vocals',
  'guitar',
  'piano',
];
const CHANNEL_COUNT = 2;
const WINDOW_LENGTH: Frames = 343980;
const OVERLAP_LENGTH: Frames = WINDOW_LENGTH / 4;
const HOP_LENGTH: Frames = WINDOW_LENGTH - OVERLAP_LENGTH;

export const MODEL_INPUT_SHAPE = [1, CHANNEL_COUNT, WINDOW_LENGTH];
export const MODEL_OUTPUT_SHAPE = [
  1,
  MODEL_STEM_NAMES.length,
  CHANNEL_COUNT,
  WINDOW_LENGTH,
];

/** Maps the data of a tensor of `MODEL_INPUT_SHAPE` to that of one of `MODEL_OUTPUT_SHAPE`. */
export type RunInference = (mix: Float32Array) => Promise<Float32Array>;

function readWindow(
  { channels: [left, right = left] }: FloatAudio,
  start: Frames,
): Float32Array {
  const tensorData = new Float32Array(CHANNEL_COUNT * WINDOW_LENGTH);
  tensorData.set(left.subarray(start, start + WINDOW_LENGTH));
  tensorData.set(right.subarray(start, start + WINDOW_LENGTH), WINDOW_LENGTH);
  return tensorData;
}

/** Writes one window's output at `start`, with a linear crossfade from the previous window. */
function writeWindow(
  stems: InstrumentStems,
  start: Frames,
  tensorData: Float32Array,
): void {
  for (const name of INSTRUMENT_NAMES) {
    stems[name].channels.forEach((samples, channel) => {
      const offset =
        (MODEL_STEM_NAMES.indexOf(name) * CHANNEL_COUNT + channel) *
        WINDOW_LENGTH;
      const target = samples.subarray(start, start + WINDOW_LENGTH);
      for (let i = 0; i < target.length; i++) {
        const weight = start === 0 ? 1 : Math.min(1, i / OVERLAP_LENGTH);
        target[i] += (tensorData[offset + i] - target[i]) * weight;
      }
    });
  }
}

/** Blocks its thread, so it must run in a worker. The model's `other` and `piano` become the remainder stem. */
export async function separateWithModel(
  source: FloatAudio,
  runInference: RunInference,
  onProgress: (progress: number) => void,
): Promise<Stems> {
  const mix = finishSteps(
    applyOperations({
      audio: source,
      operations: [{ kind: 'resample', sampleRate: MODEL_SAMPLE_RATE }],
    }),
  );
  const stems = allocateInstrumentStems({
    ...getAudioFormat(mix),
    channelCount: CHANNEL_COUNT,
  });
  const windowCount = Math.max(
    1,
    Math.ceil((getFrameCount(mix) - OVERLAP_LENGTH) / HOP_LENGTH),
  );
  for (let index = 0; index < windowCount; index++) {
    const start = index * HOP_LENGTH;
    writeWindow(stems, start, await runInference(readWindow(mix, start)));
    onProgress((index + 1) / windowCount);
  }

  const operations: AudioOperation[] = [
    { kind: 'resample', sampleRate: source.sampleRate },
    { kind: 'crop', from: 0, to: getFrameCount(source) },
  ];
  if (source.channels.length === 1) {
    operations.push({ kind: 'mono' });
  }
  for (const name of INSTRUMENT_NAMES) {
    stems[name] = finishSteps(
      applyOperations({ audio: stems[name], operations }),
    );
  }
  return finishSteps(addRemainderStem(source, stems));
}
