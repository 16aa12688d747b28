import type { RangedBytes } from '../zip/rangedBytes';
import type { ByteCount } from '../../types/units';
import { viewOf } from '../bytes';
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
  'channelCount' | 'frameCount' | 'readFrames'
>;

export function createInterleavedReader(
  { file, offset, size, channelCount }: SampleData,
  { width, readSample }: SampleEncoding,
): FrameReader {
  const frameSize = width * channelCount;
  return {
    channelCount,
    frameCount: Math.floor(size / frameSize),
    async readFrames(startFrame, frameCount) {
      const view = viewOf(
        await file.read(
          offset + startFrame * frameSize,
          frameCount * frameSize,
        ),
      );
      return Array.from({ length: channelCount }, (_, channelIndex) => {
        const samples = new Float32Array(frameCount);
        const channelOffset = channelIndex * width;
        for (let frame = 0; frame < frameCount; frame++) {
          samples[frame] = readSample(view, frame * frameSize + channelOffset);
        }
        return samples;
      });
    },
  };
}
