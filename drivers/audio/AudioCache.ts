import type { FrameRange } from '../../src/music/frameRange';
import type { StereoAudio } from '../../src/services/AudioEngine';
import type { ByteCount, Frames } from '../../src/types/units';
import { isMonoMix, mixLayers, type Layer } from './layers';
import {
  acquireSlabArray,
  releaseSlabArray,
  SLAB_SAMPLE_COUNT,
} from './slabPool';

interface CacheEntry {
  key: string;
  audio: StereoAudio;
  /** The frames of `audio` that have been written. The others are undefined. */
  filledCount: Frames;
}

interface Slab {
  samples: Float32Array;
  usedCount: number;
  entries: CacheEntry[];
}

/**
 * Audio by key. It is stored in large slabs that are evicted oldest first and then reused,
 * because allocating fresh memory costs as much as mixing into it.
 */
export class AudioCache {
  private readonly entriesByKey = new Map<string, CacheEntry>();
  private readonly slabs: Slab[] = [];
  private size: ByteCount = 0;

  constructor(private readonly budget: ByteCount) {}

  getEntry(key: string): CacheEntry | undefined {
    return this.entriesByKey.get(key);
  }

  /** Adds an unfilled entry, which replaces any other with that key. */
  addEntry(key: string, frameCount: Frames, channelCount: number): CacheEntry {
    const sampleCount = frameCount * channelCount;
    if (sampleCount > SLAB_SAMPLE_COUNT) {
      throw new RangeError(
        `An entry of ${sampleCount} samples exceeds SLAB_SAMPLE_COUNT (${SLAB_SAMPLE_COUNT})`,
      );
    }
    const slab = this.getSlabWithSpace(sampleCount);
    const start = slab.usedCount;
    const samples = slab.samples.subarray(start, start + sampleCount);
    const left = samples.subarray(0, frameCount);
    const right = channelCount === 1 ? left : samples.subarray(frameCount);
    const entry = { key, audio: { left, right }, filledCount: 0 };
    slab.usedCount += sampleCount;
    slab.entries.push(entry);
    this.entriesByKey.set(key, entry);
    this.size += key.length;
    return entry;
  }

  /** Adds the sum of `layers`. */
  addMix(
    key: string,
    layers: readonly Layer[],
    range: FrameRange,
  ): StereoAudio {
    const frameCount = range.to - range.from;
    const entry = this.addEntry(key, frameCount, isMonoMix(layers) ? 1 : 2);
    mixLayers(entry.audio, range.from, layers);
    entry.filledCount = frameCount;
    return entry.audio;
  }

  /** Shrinks the cache to `maxSize`. Audio returned before this call may be overwritten after it. */
  evictExcess(maxSize: ByteCount = this.budget): void {
    while (this.size > maxSize) {
      const [{ samples, entries }] = this.slabs.splice(0, 1);
      entries.forEach(entry => this.removeEntry(entry));
      this.size -= samples.byteLength;
      releaseSlabArray(samples);
    }
  }

  private removeEntry(entry: CacheEntry): void {
    this.size -= entry.key.length;
    if (this.entriesByKey.get(entry.key) === entry) {
      this.entriesByKey.delete(entry.key);
    }
  }

  private getSlabWithSpace(sampleCount: number): Slab {
    const lastSlab = this.slabs[this.slabs.length - 1];
    if (lastSlab && lastSlab.usedCount + sampleCount <= SLAB_SAMPLE_COUNT) {
      return lastSlab;
    }
    const slab: Slab = {
      samples: acquireSlabArray(),
      usedCount: 0,
      entries: [],
    };
    this.slabs.push(slab);
    this.size += slab.samples.byteLength;
    return slab;
  }
}
