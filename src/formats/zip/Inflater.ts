import { Inflate } from 'fflate';
import { clamp } from '../../music/limits';
import type { ByteCount } from '../../types/units';
import { METHOD, type ZipEntry, ZipError } from './records';

const OUTPUT_PER_STEP: ByteCount = 16384;
const MIN_CHUNK_SIZE: ByteCount = 64;

/** Inflates one entry chunk by chunk, and throws as soon as the output exceeds its declared size. */
export class Inflater {
  /** The number of compressed bytes that produces about `OUTPUT_PER_STEP` bytes. */
  readonly chunkSize: ByteCount;
  inputOffset: ByteCount = 0;
  outputOffset: ByteCount = 0;
  private readonly entry: ZipEntry;
  private readonly stream: Pick<Inflate, 'push'>;

  constructor(
    entry: ZipEntry,
    onOutput: (chunk: Uint8Array, offset: ByteCount) => void,
  ) {
    const handleOutput = (chunk: Uint8Array): void => {
      if (this.outputOffset + chunk.length > entry.size) {
        throw new ZipError('damaged');
      }
      onOutput(chunk, this.outputOffset);
      this.outputOffset += chunk.length;
    };
    const ratio = entry.compressedSize / Math.max(1, entry.size);
    this.entry = entry;
    this.chunkSize = clamp(
      Math.ceil(OUTPUT_PER_STEP * ratio),
      MIN_CHUNK_SIZE,
      OUTPUT_PER_STEP,
    );
    this.stream =
      entry.method === METHOD.stored
        ? { push: handleOutput }
        : new Inflate(handleOutput);
  }

  pushChunk(chunk: Uint8Array): void {
    this.inputOffset += chunk.length;
    try {
      this.stream.push(chunk, this.inputOffset === this.entry.compressedSize);
    } catch {
      throw new ZipError('damaged');
    }
  }
}
