import { BoundedCache } from '../../src/types/BoundedCache';
import { SliceCache } from './SliceCache';
import type { ResampledPrefix } from './voices/resampling';
import type { PcmSource } from './voices/pcmSource';

const MEGABYTE = 1024 * 1024;

/** The caches of one render. They never affect its output. */
export interface Caches {
  /** Sounds stretched to the tempo. */
  stretches: BoundedCache<string, PcmSource>;
  /** Sounds resampled to a pitch. */
  prefixes: BoundedCache<string, ResampledPrefix>;
  /** A group's mixed slices, keyed by their voices and the age of each. */
  slices: SliceCache;
  /** Sums of the groups' slices, keyed by those slices and their gains. */
  groupSums: SliceCache;
}

export function createCaches(): Caches {
  return {
    stretches: new BoundedCache(16 * MEGABYTE),
    prefixes: new BoundedCache(24 * MEGABYTE),
    slices: new SliceCache(36 * MEGABYTE),
    groupSums: new SliceCache(32 * MEGABYTE),
  };
}
