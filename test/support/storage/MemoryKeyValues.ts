import type { KeyValueStore } from '../../../src/services/KeyValueStore';

export class MemoryKeyValues implements KeyValueStore {
  readonly stored = new Map<string, string>();

  async getItem(key: string) {
    return this.stored.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    this.stored.set(key, value);
  }
}
