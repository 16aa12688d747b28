import type { ByteCount } from '../../src/types/units';

/** Holds values up to a budget, and forgets first what was used longest ago. */
export class BoundedCache<Key, Value> {
  private readonly entries = new Map<Key, { value: Value; size: ByteCount }>();
  private size: ByteCount = 0;

  constructor(
    private readonly budget: ByteCount,
    private readonly onForget?: (value: Value) => void,
  ) {}

  get(key: Key): Value | undefined {
    const entry = this.entries.get(key);
    if (entry) {
      // A Map keeps the order of insertion, so this makes the entry the newest.
      this.entries.delete(key);
      this.entries.set(key, entry);
    }
    return entry?.value;
  }

  set(key: Key, value: Value, size: ByteCount): void {
    this.remove(key);
    this.entries.set(key, { value, size });
    this.size += size;
    while (this.size > this.budget) {
      const [[oldestKey, oldest]] = this.entries;
      this.remove(oldestKey);
      this.onForget?.(oldest.value);
    }
  }

  private remove(key: Key): void {
    this.size -= this.entries.get(key)?.size ?? 0;
    this.entries.delete(key);
  }
}
