import type { ByteCount } from '../../types/units';

/** Bytes that are read a range at a time, so that a large file never sits in memory. */
export interface RangedBytes {
  size: ByteCount;
  /** Only ever asked for a range that lies inside `size`. */
  read(offset: ByteCount, length: ByteCount): Promise<Uint8Array>;
}

export function rangedBytesOf(bytes: Uint8Array): RangedBytes {
  return {
    size: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}
