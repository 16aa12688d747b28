import type { ByteCount } from '../../src/types/units';
import { BoundedCache } from '../../src/types/BoundedCache';
import type { SharedArrays } from './workerMessages';

/** Tracks, on the page, which shared arrays the worker has cached. */
export class SharedArrayRegistry {
  private readonly keys = new WeakMap<Uint8Array, number>();
  private readonly cachedKeys: BoundedCache<number, number>;
  private readonly evicted = new Set<number>();
  private lastKey = 0;

  constructor(budget: ByteCount) {
    this.cachedKeys = new BoundedCache(budget, key => this.evicted.add(key));
  }

  /** Builds the cache update that makes `arrays` available to a task. */
  share(arrays: readonly Uint8Array[]): SharedArrays {
    const keys = arrays.map(array => this.getKey(array));
    const added: SharedArrays['added'] = new Map();
    keys.forEach((key, index) => {
      if (this.cachedKeys.get(key) === undefined && !added.has(key)) {
        // Posting a view would copy the whole of the buffer behind it.
        added.set(key, new Uint8Array(arrays[index]));
      }
    });
    this.evicted.clear();
    added.forEach((array, key) => this.cachedKeys.set(key, key, array.length));
    return { keys, added, evicted: [...this.evicted] };
  }

  private getKey(array: Uint8Array): number {
    const key = this.keys.get(array) ?? ++this.lastKey;
    this.keys.set(array, key);
    return key;
  }
}
