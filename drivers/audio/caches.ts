import { BoundedCache } from '../../src/types/BoundedCache';
import type { ByteCount } from '../../src/types/units';
import { AudioCache } from './AudioCache';
import type { PcmSource } from './voices/pcmSource';

const MEGABYTE = 1024 * 1024;

/** The caches of one render. They never affect its output. */
export interface Caches {
  /** Sounds stretched to the tempo. */
  stretches: BoundedCache<string, PcmSource>;
  /** The first frames of sounds, resampled to a pitch. */
  prefixes: AudioCache;
  /** A group's mixed slices, keyed by their voices and the age of each. */
  slices: AudioCache;
  /** Sums of the groups' slices, keyed by those slices and their gains. */
  groupSums: AudioCache;
}

export function createCaches(): Caches {
  return {
    stretches: new BoundedCache(16 * MEGABYTE),
    prefixes: new AudioCache(28 * MEGABYTE),
    slices: new AudioCache(32 * MEGABYTE),
    groupSums: new AudioCache(32 * MEGABYTE),
  };
}

/** Shrinks each audio cache to `maxSize`, by default its budget. Call it only between slices. */
export function trimCaches(caches: Caches, maxSize?: ByteCount): void {
  caches.prefixes.evictExcess(maxSize);
  caches.slices.evictExcess(maxSize);
  caches.groupSums.evictExcess(maxSize);
}
