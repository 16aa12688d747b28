import { getFrameCount, type FloatAudio } from '../../../src/music/floatAudio';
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
import { stepsBetween } from '../../../src/types/steps';
import type { Frames, Hertz } from '../../../src/types/units';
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
): Steps<FloatAudio> {
  const format = getOutputFormat(getAudioFormat(input), [effect]);
  const { frameCount } = format;
  const output = allocateAudio(format);
  const processBlock = createProcessor(effect, input.sampleRate);
  const fadeLength = Math.round(
    (frameCount - getFrameCount(input)) * TAIL_FADE_FRACTION,
  );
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

function copyFrames(
  { sampleRate, channels }: FloatAudio,
  from: Frames,
  to: Frames,
): FloatAudio {
  return {
    sampleRate,
    channels: channels.map(samples => samples.slice(from, to)),
  };
}

/** Returns `audio` itself if the operation has no effect on it. */
function* applyOperation(
  audio: FloatAudio,
  operation: AudioOperation,
): Steps<FloatAudio> {
  switch (operation.kind) {
    case 'crop':
      return copyFrames(audio, operation.from, operation.to);
    case 'normalize':
      return yield* normalizeAudio(audio);
    case 'reverse':
      return yield* reverseAudio(audio);
    case 'mono':
      return yield* mixToMono(audio);
    case 'resample':
    case 'repitch':
      return yield* resampleAudio(audio, operation);
    default:
      return yield* applyEffect(audio, operation);
  }
}

export function* applyOperations({
  audio,
  operations,
}: {
  audio: FloatAudio;
  operations: readonly AudioOperation[];
}): Steps<FloatAudio> {
  operations.forEach(validateOperation);
  const hasEffect = operations.some(isEffect);
  const stageCount = operations.length + (hasEffect ? 1 : 0);
  let output = audio;
  for (const [index, operation] of operations.entries()) {
    output = yield* stepsBetween(
      index / stageCount,
      (index + 1) / stageCount,
      applyOperation(output, operation),
    );
  }
  if (hasEffect) {
    output = yield* stepsBetween(
      operations.length / stageCount,
      1,
      normalizeAudio(output, FULL_SCALE),
    );
  }
  yield 1;
  // On phones `audio` holds the caller's own arrays, which the result must not alias.
  return output === audio ? copyFrames(audio, 0, getFrameCount(audio)) : output;
}
