import type { StereoAudio } from '../../src/services/AudioEngine';
import type { ByteCount } from '../../src/types/units';
import { isMonoMix, mixLayers, type Layer } from './layers';
import type { FrameRange } from './RampedValue';

/** 2 MB, which is four stereo slices at the highest sample rate. */
const SLAB_SAMPLE_COUNT = 2 ** 19;

interface Slab {
  samples: Float32Array;
  usedCount: number;
  keys: string[];
  /** The size of its entries, keys included. */
  size: ByteCount;
}

/**
 * Mixed slices by key. They are stored in large slabs that are evicted oldest first and then
 * reused, because allocating an array for each slice costs as much as mixing it.
 */
export class SliceCache {
  private readonly entries = new Map<string, StereoAudio>();
  private readonly slabs: Slab[] = [];
  private readonly freeArrays: Float32Array[] = [];
  private size: ByteCount = 0;

  constructor(private readonly budget: ByteCount) {}

  getMix(key: string): StereoAudio | undefined {
    return this.entries.get(key);
  }

  /** Stores the sum of `layers` under `key`, which must not be cached yet. */
  addMix(
    key: string,
    layers: readonly Layer[],
    range: FrameRange,
  ): StereoAudio {
    const frameCount = range.to - range.from;
    const isMono = isMonoMix(layers);
    const samples = this.allocateSamples(key, (isMono ? 1 : 2) * frameCount);
    const left = samples.subarray(0, frameCount);
    const audio = { left, right: isMono ? left : samples.subarray(frameCount) };
    mixLayers(audio, range.from, layers);
    this.entries.set(key, audio);
    return audio;
  }

  /** Shrinks the cache to its budget. Audio returned before this call may be overwritten after it. */
  evictExcess(): void {
    while (this.size > this.budget) {
      const [{ samples, keys, size }] = this.slabs.splice(0, 1);
      keys.forEach(key => this.entries.delete(key));
      this.freeArrays.push(samples);
      this.size -= size;
    }
  }

  private allocateSamples(key: string, sampleCount: number): Float32Array {
    const slab = this.getSlabWithSpace(sampleCount);
    const start = slab.usedCount;
    const samples = slab.samples.subarray(start, start + sampleCount);
    const entrySize = samples.byteLength + key.length;
    slab.usedCount += sampleCount;
    slab.keys.push(key);
    slab.size += entrySize;
    this.size += entrySize;
    return samples;
  }

  private getSlabWithSpace(sampleCount: number): Slab {
    const lastSlab = this.slabs[this.slabs.length - 1];
    if (lastSlab && lastSlab.usedCount + sampleCount <= SLAB_SAMPLE_COUNT) {
      return lastSlab;
    }
    const samples =
      this.freeArrays.pop() ?? new Float32Array(SLAB_SAMPLE_COUNT);
    const slab: Slab = { samples, usedCount: 0, keys: [], size: 0 };
    this.slabs.push(slab);
    return slab;
  }
}
