import type { ByteCount } from './units';

/** A least-recently-used cache whose entries total at most `budget` bytes. */
export class BoundedCache<Key, Value> {
  private readonly entries = new Map<Key, { value: Value; size: ByteCount }>();
  private size: ByteCount = 0;

  constructor(
    private readonly budget: ByteCount,
    private readonly onEvict?: (value: Value) => void,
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
      this.onEvict?.(oldest.value);
    }
  }

  private remove(key: Key): void {
    this.size -= this.entries.get(key)?.size ?? 0;
    this.entries.delete(key);
  }
}
