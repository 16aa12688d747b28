import { AppError } from '../../types/errors';
import type { ByteCount } from '../../types/units';
import { viewOf } from '../bytes';
import type { RangedBytes } from '../rangedBytes';
import type { AudioFile } from './AudioFile';
import type { SampleEncoding } from './sampleEncodings';

/** Fits a processor's cache. */
export const STREAM_CHUNK_SIZE: ByteCount = 256 * 1024;
/** Shorter ranges, such as a preview's, gain more from the cache behind `read`. */
const MIN_STREAM_LENGTH: ByteCount = 512 * 1024;

/** The byte range of `file` that holds its samples. */
export interface SampleData {
  file: RangedBytes;
  offset: ByteCount;
  size: ByteCount;
  channelCount: number;
}

export type FrameReader = Pick<
  AudioFile,
  'channelCount' | 'frameCount' | 'isStreamed' | 'decodeFrames'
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

function decodeBytes(
  bytes: Uint8Array,
  channels: readonly Float32Array[],
  encoding: SampleEncoding,
): void {
  if (encoding.decodeFrames) {
    encoding.decodeFrames(bytes, channels, encoding.width);
  } else {
    decodeBySample(bytes, channels, encoding);
  }
}

async function readExactRange(
  file: RangedBytes,
  offset: ByteCount,
  length: ByteCount,
): Promise<Uint8Array> {
  const bytes = await file.read(offset, length);
  if (bytes.length < length) {
    throw new AppError(
      'damagedSound',
      'This file changed while Padloft was reading it. Choose it again.',
      `Expected ${length} bytes at offset ${offset}, read ${bytes.length}`,
    );
  }
  return bytes;
}

export function createInterleavedReader(
  { file, offset: dataOffset, size, channelCount }: SampleData,
  encoding: SampleEncoding,
): FrameReader {
  const frameSize = encoding.width * channelCount;
  const chunkSize = Math.ceil(STREAM_CHUNK_SIZE / frameSize) * frameSize;
  return {
    channelCount,
    frameCount: Math.floor(size / frameSize),
    isStreamed: file.streamRange !== undefined,
    async decodeFrames(startFrame, channels) {
      const offset = dataOffset + startFrame * frameSize;
      const length = channels[0].length * frameSize;
      if (file.streamRange && length >= MIN_STREAM_LENGTH) {
        await file.streamRange(
          { offset, length, chunkSize },
          (chunk, chunkOffset) => {
            const from = chunkOffset / frameSize;
            const to = from + chunk.length / frameSize;
            const targets = channels.map(samples => samples.subarray(from, to));
            decodeBytes(chunk, targets, encoding);
          },
        );
      } else {
        const bytes = await readExactRange(file, offset, length);
        decodeBytes(bytes, channels, encoding);
      }
    },
  };
}
