import type { Resolution, SyncRecord } from '../formats/sync/SyncRecord';
import type { ContentId } from '../types/ids';

/** The changes that have been pulled, by page. Only the store interprets it; `{}` is the beginning. */
export type SyncCursor = Readonly<Record<string, readonly string[]>>;

export interface PullResult {
  /** In any order, possibly repeated, and including this install's own. */
  records: SyncRecord[];
  /** Shares the unchanged pages of `since`. */
  cursor: SyncCursor;
  /** Intact files that this version of the app cannot parse. They stay ahead of the cursor. */
  unsupportedFileCount: number;
}

/** Append-only storage that a user's installs share. Failures have the code `sync`. */
export interface SyncStore {
  /** Push the content files that `records` refer to first. Repeating a push is harmless. */
  push(records: readonly SyncRecord[]): Promise<void>;
  pull(since: SyncCursor): Promise<PullResult>;
  resolve(local: SyncRecord, remote: SyncRecord): Resolution;
  pushContent(id: ContentId, bytes: Uint8Array): Promise<void>;
  /** Null until an intact copy has arrived. */
  pullContent(id: ContentId): Promise<Uint8Array | null>;
  /** Whether `cursor` is past the beginning, and the store holds every change that it covers. */
  hasHistory(cursor: SyncCursor): Promise<boolean>;
}
