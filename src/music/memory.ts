import type { ByteCount } from '../types/units';
import { memoryCost } from './sound';

/** The unit memory that sounds of the given PCM `sizes` take. */
export function getTotalMemoryCost(sizes: readonly ByteCount[]): ByteCount {
  return sizes.reduce((total, size) => total + memoryCost(size), 0);
}

export function getMemoryShortfall(
  sizes: readonly ByteCount[],
  freeBytes: ByteCount,
): ByteCount {
  return Math.max(0, getTotalMemoryCost(sizes) - freeBytes);
}
