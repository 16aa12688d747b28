import type { ByteCount } from '../types/units';

export interface ChunkedRange {
  offset: ByteCount;
  length: ByteCount;
  /** Only the last chunk may be shorter. */
  chunkSize: ByteCount;
}

/** `chunk` is valid only during the call. `chunkOffset` counts from the start of the range. */
export type ChunkHandler = (chunk: Uint8Array, chunkOffset: ByteCount) => void;

/** Bytes that are read a range at a time, so that a large file is never held in memory. */
export interface RangedBytes {
  size: ByteCount;
  /** `offset + length` must not exceed `size`. */
  read(offset: ByteCount, length: ByteCount): Promise<Uint8Array>;
  /** Reads a range through one reused buffer, or throws. Set where that is faster than `read`. */
  streamRange?(range: ChunkedRange, onChunk: ChunkHandler): Promise<void>;
}
