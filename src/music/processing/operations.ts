import type { ByteCount, Frames, Hertz } from '../../types/units';
import { getFrameCount, type FloatAudio } from '../floatAudio';
import type { EffectOperation } from './effects';

export const NORMALIZED_PEAK_DECIBELS = -0.1;

export type AudioOperation =
  /** `to` is excluded. Both count frames of this operation's input, and are clamped to its length. */
  | { kind: 'crop'; from: Frames; to: Frames }
  | { kind: 'normalize' }
  | { kind: 'reverse' }
  | { kind: 'mono' }
  | { kind: 'resample'; sampleRate: Hertz }
  /** Each octave halves the sample rate and the frame count. Pitch and duration are unchanged. */
  | { kind: 'repitch'; octaves: number }
  | EffectOperation;

export interface AudioFormat {
  sampleRate: Hertz;
  channelCount: number;
  frameCount: Frames;
}

export function isEffect(
  operation: AudioOperation,
): operation is EffectOperation {
  return 'values' in operation;
}

export function getAudioFormat(audio: FloatAudio): AudioFormat {
  return {
    sampleRate: audio.sampleRate,
    channelCount: audio.channels.length,
    frameCount: getFrameCount(audio),
  };
}

/** The size as 16-bit PCM. */
export function getPcmSize({
  channelCount,
  frameCount,
}: AudioFormat): ByteCount {
  return 2 * channelCount * frameCount;
}

function getOperationFormat(
  input: AudioFormat,
  operation: AudioOperation,
): AudioFormat {
  const { sampleRate, frameCount } = input;
  switch (operation.kind) {
    case 'crop': {
      const endFrame = Math.min(operation.to, frameCount);
      return { ...input, frameCount: Math.max(0, endFrame - operation.from) };
    }
    case 'mono':
      return { ...input, channelCount: 1 };
    case 'resample':
      return {
        ...input,
        sampleRate: operation.sampleRate,
        frameCount: Math.ceil((frameCount * operation.sampleRate) / sampleRate),
      };
    case 'repitch':
      return {
        ...input,
        sampleRate: Math.ceil(sampleRate / 2 ** operation.octaves),
        frameCount: Math.ceil(frameCount / 2 ** operation.octaves),
      };
    case 'delay':
    case 'reverb': {
      const tailLength = Math.round(operation.values.tail * sampleRate);
      return { ...input, frameCount: frameCount + tailLength };
    }
    default:
      return input;
  }
}

/** The exact format that `AudioEngine.applyEffect` returns, computed without processing. */
export function getOutputFormat(
  input: AudioFormat,
  operations: readonly AudioOperation[],
): AudioFormat {
  return operations.reduce(getOperationFormat, input);
}
