import {
  resolveVersions,
  type SyncRecord,
} from '../../../src/formats/sync/SyncRecord';
import type { SyncCursor, SyncStore } from '../../../src/services/SyncStore';
import { AppError } from '../../../src/types/errors';
import { newId } from '../../../src/workflows/stamps';

/** Installs share one instance. */
export class MemorySyncStore implements SyncStore {
  /** The JSON of each push, by batch id. */
  readonly batches = new Map<string, string>();
  readonly contents = new Map<string, Uint8Array>();
  readonly resolve = resolveVersions;
  isReachable = true;

  async push(records: readonly SyncRecord[], since: SyncCursor = {}) {
    if (records.length === 0) {
      return since;
    }
    this.assertReachable();
    const batchId = newId();
    this.batches.set(batchId, JSON.stringify(records));
    return { batches: [...(since.batches ?? []), batchId] };
  }

  async pull(since: SyncCursor) {
    this.assertReachable();
    const pulledIds = new Set(since.batches);
    const records = [...this.batches]
      .filter(([id]) => !pulledIds.has(id))
      .flatMap(([, json]): SyncRecord[] => JSON.parse(json));
    const cursor =
      records.length > 0 ? { batches: [...this.batches.keys()] } : since;
    return { records, cursor, unsupportedFileCount: 0 };
  }

  async pushContent(id: string, bytes: Uint8Array) {
    this.assertReachable();
    this.contents.set(id, bytes);
  }

  async pullContent(id: string) {
    this.assertReachable();
    return this.contents.get(id) ?? null;
  }

  async hasHistory(cursor: SyncCursor) {
    this.assertReachable();
    return cursor.batches?.every(id => this.batches.has(id)) ?? false;
  }

  /** Delivers the files of `source`, as a drive does between the replicas of a directory. */
  receiveFiles(source: MemorySyncStore) {
    source.batches.forEach((json, id) => this.batches.set(id, json));
    source.contents.forEach((bytes, id) => this.contents.set(id, bytes));
  }

  private assertReachable() {
    if (!this.isReachable) {
      throw new AppError('sync', 'The store is unreachable.');
    }
  }
}
