import {
  copyAudio,
  getFrameCount,
  type FloatAudio,
} from '../../../src/music/floatAudio';
import type {
  EffectKind,
  EffectOperation,
} from '../../../src/music/processing/effects';
import {
  getAudioFormat,
  getOutputFormat,
  isEffect,
  type AudioOperation,
} from '../../../src/music/processing/operations';
import { sliceAudio } from '../../../src/music/sampleEdit/clip';
import { stepsBetween } from '../../../src/types/steps';
import type { Hertz } from '../../../src/types/units';
import type { Steps } from '../../../src/types/work';
import { mixInputs } from '../kernels/mix';
import {
  createCompressorProcessor,
  createTremoloProcessor,
} from './gainProcessors';
import { allocateAudio, mixToMono, normalizeAudio } from './levels';
import { createOctaverProcessor } from './octaverProcessor';
import type { Processor, ProcessorFactory } from './Processor';
import { resampleAudio } from './resampleAudio';
import {
  createChorusProcessor,
  createDelayProcessor,
  createPhaserProcessor,
  createReverbProcessor,
} from './sendProcessors';
import { forEachBlock } from './forEachBlock';
import { createDistortionProcessor, createEqProcessor } from './toneProcessors';
import { validateOperation } from './validateOperation';

const FULL_SCALE = 1;
/** The fraction of an effect's tail that fades out, so that a truncated decay does not click. */
const TAIL_FADE_FRACTION = 0.25;

const PROCESSOR_FACTORIES: { [Kind in EffectKind]: ProcessorFactory<Kind> } = {
  eq: createEqProcessor,
  compressor: createCompressorProcessor,
  distortion: createDistortionProcessor,
  octaver: createOctaverProcessor,
  phaser: createPhaserProcessor,
  chorus: createChorusProcessor,
  tremolo: createTremoloProcessor,
  delay: createDelayProcessor,
  reverb: createReverbProcessor,
};

function createProcessor<Kind extends EffectKind>(
  { kind, values }: EffectOperation<Kind>,
  sampleRate: Hertz,
): Processor {
  return PROCESSOR_FACTORIES[kind](values, sampleRate);
}

function* applyEffect(
  input: FloatAudio,
  effect: EffectOperation,
  isWritable: boolean,
): Steps<FloatAudio> {
  const format = getOutputFormat(getAudioFormat(input), [effect]);
  const { frameCount } = format;
  const tailLength = frameCount - getFrameCount(input);
  const output = isWritable && tailLength === 0 ? input : allocateAudio(format);
  const processBlock = createProcessor(effect, input.sampleRate);
  const fadeLength = Math.round(tailLength * TAIL_FADE_FRACTION);
  const fadeStart = frameCount - fadeLength;
  yield* forEachBlock(frameCount, (from, to) => {
    const blocks = output.channels.map(samples => samples.subarray(from, to));
    blocks.forEach((block, channel) =>
      block.set(input.channels[channel].subarray(from, to)),
    );
    processBlock(blocks, from);
    if (to > fadeStart) {
      const fade = {
        offset: 0,
        gain: (frameCount - 1) / fadeLength,
        slope: -1 / fadeLength,
      };
      output.channels.forEach(samples =>
        mixInputs(samples, Math.max(from, fadeStart), to, [
          { samples, ...fade },
        ]),
      );
    }
  });
  return output;
}

function* reverseAudio(input: FloatAudio): Steps<FloatAudio> {
  const format = getAudioFormat(input);
  const output = allocateAudio(format);
  yield* forEachBlock(format.frameCount, (from, to) =>
    input.channels.forEach((samples, channel) =>
      output.channels[channel].set(
        samples.slice(from, to).reverse(),
        format.frameCount - to,
      ),
    ),
  );
  return output;
}

/** Returns `audio` itself if the operation has no effect on it, or if it `isWritable` and was overwritten. */
function* applyOperation(
  audio: FloatAudio,
  operation: AudioOperation,
  isWritable: boolean,
): Steps<FloatAudio> {
  switch (operation.kind) {
    case 'crop':
      return sliceAudio(audio, operation);
    case 'normalize':
      return yield* normalizeAudio(audio, { isInPlace: isWritable });
    case 'reverse':
      return yield* reverseAudio(audio);
    case 'mono':
      return yield* mixToMono(audio);
    case 'resample':
    case 'repitch':
      return yield* resampleAudio(audio, operation);
    default:
      return yield* applyEffect(audio, operation, isWritable);
  }
}

export function* applyOperations({
  audio,
  operations,
  isWritable = false,
}: {
  audio: FloatAudio;
  operations: readonly AudioOperation[];
  /** True if `audio` is a copy that the task may overwrite or return. */
  isWritable?: boolean;
}): Steps<FloatAudio> {
  operations.forEach(validateOperation);
  const hasEffect = operations.some(isEffect);
  const stageCount = operations.length + (hasEffect ? 1 : 0);
  let output = audio;
  for (const [index, operation] of operations.entries()) {
    output = yield* stepsBetween(
      index / stageCount,
      (index + 1) / stageCount,
      applyOperation(output, operation, isWritable || output !== audio),
    );
  }
  if (hasEffect) {
    output = yield* stepsBetween(
      operations.length / stageCount,
      1,
      normalizeAudio(output, { isInPlace: true, minPeak: FULL_SCALE }),
    );
  }
  yield 1;
  const aliasesCaller = output === audio && !isWritable;
  return aliasesCaller ? copyAudio(audio) : output;
}
