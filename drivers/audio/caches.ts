import type { StereoAudio } from '../../src/services/AudioEngine';
import { BoundedCache } from '../../src/types/BoundedCache';
import type { Hit } from './voices/hits';
import type { Tape } from './voices/tape';

const MEGABYTE = 1024 * 1024;

/** All that one render keeps to save work. None of it changes the sound. */
export interface Caches {
  /** Sounds stretched to the tempo. */
  stretches: BoundedCache<string, Tape>;
  /** Sounds resampled to a pitch. */
  hits: BoundedCache<string, Hit>;
  /** Slices of a group's voices, by which voices they hold and how old each is. */
  repeats: BoundedCache<string, StereoAudio>;
}

export function createCaches(): Caches {
  return {
    stretches: new BoundedCache(16 * MEGABYTE),
    hits: new BoundedCache(16 * MEGABYTE),
    repeats: new BoundedCache(40 * MEGABYTE),
  };
}
