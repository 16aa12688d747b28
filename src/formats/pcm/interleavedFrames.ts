import type { RangedBytes } from '../zip/rangedBytes';
import { AppError } from '../../types/errors';
import type { ByteCount } from '../../types/units';
import { getInt16Samples, viewOf } from '../bytes';
import type { AudioFile } from './AudioFile';
import { FULL_SCALE_16, type SampleEncoding } from './sampleEncodings';

/** The byte range of `file` that holds its samples. */
export interface SampleData {
  file: RangedBytes;
  offset: ByteCount;
  size: ByteCount;
  channelCount: number;
}

export type FrameReader = Pick<
  AudioFile,
  'channelCount' | 'frameCount' | 'readFrames'
>;

/** Avoids a call per sample, which dominates the cost on Hermes. */
function decodeInt16Channels(
  bytes: Uint8Array,
  channels: readonly Float32Array[],
): void {
  const source = getInt16Samples(bytes);
  const channelCount = channels.length;
  const scale = 1 / FULL_SCALE_16;
  for (const [channelIndex, samples] of channels.entries()) {
    const frameCount = samples.length;
    for (let frame = 0; frame < frameCount; frame++) {
      samples[frame] = source[frame * channelCount + channelIndex] * scale;
    }
  }
}

function decodeChannels(
  bytes: Uint8Array,
  channels: readonly Float32Array[],
  { width, readSample }: SampleEncoding,
): void {
  const view = viewOf(bytes);
  const frameSize = width * channels.length;
  for (const [channelIndex, samples] of channels.entries()) {
    const channelOffset = channelIndex * width;
    for (let frame = 0; frame < samples.length; frame++) {
      samples[frame] = readSample(view, frame * frameSize + channelOffset);
    }
  }
}

export function createInterleavedReader(
  { file, offset, size, channelCount }: SampleData,
  encoding: SampleEncoding,
): FrameReader {
  const frameSize = encoding.width * channelCount;
  return {
    channelCount,
    frameCount: Math.floor(size / frameSize),
    async readFrames(startFrame, frameCount) {
      const byteCount = frameCount * frameSize;
      const bytes = await file.read(offset + startFrame * frameSize, byteCount);
      if (bytes.length < byteCount) {
        throw new AppError(
          'damagedSound',
          'This file changed while Padloft was reading it. Choose it again.',
          `Expected ${byteCount} bytes at frame ${startFrame}, read ${bytes.length}`,
        );
      }
      const channels = Array.from(
        { length: channelCount },
        () => new Float32Array(frameCount),
      );
      if (encoding.isNativeInt16) {
        decodeInt16Channels(bytes, channels);
      } else {
        decodeChannels(bytes, channels, encoding);
      }
      return channels;
    },
  };
}
