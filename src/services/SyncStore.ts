import type { Resolution, SyncRecord } from '../formats/sync/SyncRecord';
import type { ContentId } from '../types/ids';

/** The changes that have been pulled or pushed, by page. Only the store interprets it; `{}` is the beginning. */
export type SyncCursor = Readonly<Record<string, readonly string[]>>;

export interface PullResult {
  /** In any order, and possibly repeated or this install's own. */
  records: SyncRecord[];
  /** Shares the unchanged pages of `since`. */
  cursor: SyncCursor;
  /** Intact files that this version of the app cannot parse. They stay ahead of the cursor. */
  unsupportedFileCount: number;
}

/** Append-only storage that a user's installs share. Failures have the code `sync`. */
export interface SyncStore {
  /** Resolves with `since` advanced past `records`. Push their content files first. Repeating a push is harmless. */
  push(records: readonly SyncRecord[], since?: SyncCursor): Promise<SyncCursor>;
  pull(since: SyncCursor): Promise<PullResult>;
  resolve(local: SyncRecord, remote: SyncRecord): Resolution;
  pushContent(id: ContentId, bytes: Uint8Array): Promise<void>;
  /** Null until an intact copy has arrived. */
  pullContent(id: ContentId): Promise<Uint8Array | null>;
  /** Whether `cursor` is past the beginning, and the store holds every change that it covers. */
  hasHistory(cursor: SyncCursor): Promise<boolean>;
}
