import type { ByteCount } from '../../src/types/units';
import { BoundedCache } from '../../src/types/BoundedCache';
import type { SharedArrays } from './workerMessages';

/** The page's record of which shared arrays a worker holds. */
export class WorkerLedger {
  private readonly keys = new WeakMap<Uint8Array, number>();
  private readonly held: BoundedCache<number, number>;
  private readonly forgotten = new Set<number>();
  private lastKey = 0;

  constructor(budget: ByteCount) {
    this.held = new BoundedCache(budget, key => this.forgotten.add(key));
  }

  /** What to tell the worker, so that it can give a task these arrays. */
  share(arrays: readonly Uint8Array[]): SharedArrays {
    const keys = arrays.map(array => this.keyOf(array));
    const added: SharedArrays['added'] = new Map();
    keys.forEach((key, index) => {
      if (this.held.get(key) === undefined && !added.has(key)) {
        // Posting a view would copy the whole of the buffer behind it.
        added.set(key, new Uint8Array(arrays[index]));
      }
    });
    this.forgotten.clear();
    added.forEach((array, key) => this.held.set(key, key, array.length));
    return { keys, added, forgotten: [...this.forgotten] };
  }

  private keyOf(array: Uint8Array): number {
    const key = this.keys.get(array) ?? ++this.lastKey;
    this.keys.set(array, key);
    return key;
  }
}
