import type { RangedBytes } from '../zip/rangedBytes';
import { AppError } from '../../types/errors';
import type { ByteCount, Frames } from '../../types/units';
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

interface ChannelLayout {
  channelIndex: number;
  channelCount: number;
  frameCount: Frames;
}

/** Avoids a call per sample, which dominates the cost on Hermes. */
function decodeInt16Channel(
  source: Int16Array,
  { channelIndex, channelCount, frameCount }: ChannelLayout,
): Float32Array {
  const samples = new Float32Array(frameCount);
  const scale = 1 / FULL_SCALE_16;
  for (let frame = 0; frame < frameCount; frame++) {
    samples[frame] = source[frame * channelCount + channelIndex] * scale;
  }
  return samples;
}

function decodeChannel(
  view: DataView,
  { channelIndex, channelCount, frameCount }: ChannelLayout,
  { width, readSample }: SampleEncoding,
): Float32Array {
  const samples = new Float32Array(frameCount);
  for (let frame = 0; frame < frameCount; frame++) {
    const offset = (frame * channelCount + channelIndex) * width;
    samples[frame] = readSample(view, offset);
  }
  return samples;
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
      return Array.from({ length: channelCount }, (_, channelIndex) => {
        const layout = { channelIndex, channelCount, frameCount };
        return encoding.isNativeInt16
          ? decodeInt16Channel(getInt16Samples(bytes), layout)
          : decodeChannel(viewOf(bytes), layout, encoding);
      });
    },
  };
}
