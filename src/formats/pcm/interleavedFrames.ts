import { AppError } from '../../types/errors';
import type { ByteCount } from '../../types/units';
import { viewOf } from '../bytes';
import type { RangedBytes } from '../rangedBytes';
import type { AudioFile } from './AudioFile';
import type { SampleEncoding } from './sampleEncodings';

/** The byte range of `file` that holds its samples. */
export interface SampleData {
  file: RangedBytes;
  offset: ByteCount;
  size: ByteCount;
  channelCount: number;
}

export type FrameReader = Pick<
  AudioFile,
  'channelCount' | 'frameCount' | 'decodeFrames'
>;

function decodeBySample(
  bytes: Uint8Array,
  channels: readonly Float32Array[],
  { width, readSample }: SampleEncoding,
): void {
  const view = viewOf(bytes);
  const channelCount = channels.length;
  for (let channel = 0; channel < channelCount; channel++) {
    const samples = channels[channel];
    for (let frame = 0, count = samples.length; frame < count; frame++) {
      const offset = (frame * channelCount + channel) * width;
      samples[frame] = readSample(view, offset);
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
    async decodeFrames(startFrame, channels) {
      const byteCount = channels[0].length * frameSize;
      const bytes = await file.read(offset + startFrame * frameSize, byteCount);
      if (bytes.length < byteCount) {
        throw new AppError(
          'damagedSound',
          'This file changed while Padloft was reading it. Choose it again.',
          `Expected ${byteCount} bytes at frame ${startFrame}, read ${bytes.length}`,
        );
      }
      if (encoding.decodeFrames) {
        encoding.decodeFrames(bytes, channels, encoding.width);
      } else {
        decodeBySample(bytes, channels, encoding);
      }
    },
  };
}
