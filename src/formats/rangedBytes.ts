import type { ByteCount } from '../types/units';

/** Bytes that are read a range at a time, so that a large file is never held in memory. */
export interface RangedBytes {
  size: ByteCount;
  /** `offset + length` must not exceed `size`. */
  read(offset: ByteCount, length: ByteCount): Promise<Uint8Array>;
}
