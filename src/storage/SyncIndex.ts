import {
  getOriginalId,
  includesVersion,
  isCopyId,
  type SyncRecord,
} from '../formats/sync/SyncRecord';
import type { SyncCursor } from '../services/SyncStore';
import type { ContentId } from '../types/ids';
import type { Records, Table } from './Records';
import { isCursorPage, isSyncEntry } from './recordValidators';

export type ItemAddress = Pick<SyncRecord, 'kind' | 'id'>;

/** The sync state of one item on this install. */
export interface SyncEntry extends ItemAddress {
  /** The known versions without a descendant, with the winner first. */
  heads: readonly SyncRecord[];
  /** The version from which the local item derives. */
  base: SyncRecord | null;
  /** The local item's checksum at `base`. Null if it was absent. */
  baseChecksum: ContentId | null;
  /** The content files of `base`. */
  baseContentIds: readonly ContentId[];
  /** The store may lack `base` or its content files, because another directory was picked. */
  needsUpload?: boolean;
  /** Versions that have not been pushed. */
  outbox: readonly SyncRecord[];
}

interface CursorPage {
  id: string;
  checksums: readonly string[];
}

export function getItemKey({ kind, id }: ItemAddress): string {
  return `${kind}/${id}`;
}

function createEmptyEntry({ kind, id }: ItemAddress): SyncEntry {
  return {
    kind,
    id,
    heads: [],
    base: null,
    baseChecksum: null,
    baseContentIds: [],
    outbox: [],
  };
}

export function hasUnappliedWinner({
  heads: [winner],
  base,
}: SyncEntry): boolean {
  return winner !== undefined && !(base && includesVersion(base, winner));
}

/** Whether the store has neither `base` nor a descendant, so that only the local item holds it. */
export function isBaseMissing({ base, heads }: SyncEntry): boolean {
  return base !== null && !heads.some(head => includesVersion(head, base));
}

function getEntryTable(records: Records): Table<SyncEntry> {
  return records.table<SyncEntry>({
    name: 'sync_entries',
    isValid: isSyncEntry,
    idOf: getItemKey,
  });
}

/** Whether any version of the item has been published or received, even if sync is off now. */
export async function hasSyncHistory(
  records: Records,
  address: ItemAddress,
): Promise<boolean> {
  return (await getEntryTable(records).get(getItemKey(address))) !== null;
}

/** The durable sync state, mirrored in memory. The mirror changes only after a durable write. */
export class SyncIndex {
  private readonly entryTable: Table<SyncEntry>;
  private readonly cursorTable: Table<CursorPage>;
  private readonly entries = new Map<string, SyncEntry>();
  /** Kept separately, so that a cycle never visits the entries that need no work. */
  private readonly pendingEntries = new Map<string, SyncEntry>();
  private cursor: SyncCursor = {};

  private constructor(private readonly records: Records) {
    this.entryTable = getEntryTable(records);
    this.cursorTable = records.table<CursorPage>({
      name: 'sync_cursor',
      isValid: isCursorPage,
      isCache: true,
      idOf: page => page.id,
    });
  }

  static async open(records: Records): Promise<SyncIndex> {
    const index = new SyncIndex(records);
    const entries = await index.entryTable.all();
    const pages = await index.cursorTable.all();
    entries.forEach(entry => index.cacheEntry(entry));
    index.cursor = Object.fromEntries(
      pages.map(page => [page.id, page.checksums]),
    );
    return index;
  }

  getCursor(): SyncCursor {
    return this.cursor;
  }

  /** An item that was never synced has an entry without versions. */
  getEntry(address: ItemAddress): SyncEntry {
    return this.entries.get(getItemKey(address)) ?? createEmptyEntry(address);
  }

  listEntries(): SyncEntry[] {
    return [...this.entries.values()];
  }

  /** The entries with a version to push or to apply. */
  listPendingEntries(): SyncEntry[] {
    return [...this.pendingEntries.values()];
  }

  /** Saves `entries` and `cursor` atomically. */
  async saveEntries(
    entries: readonly SyncEntry[],
    cursor: SyncCursor = this.cursor,
  ): Promise<void> {
    const changedPages = Object.entries(cursor).filter(
      ([id, checksums]) => checksums !== this.cursor[id],
    );
    if (entries.length === 0 && changedPages.length === 0) {
      return;
    }
    await this.records.write([
      ...entries.map(entry => this.entryTable.put(entry)),
      ...changedPages.map(([id, checksums]) =>
        this.cursorTable.put({ id, checksums }),
      ),
    ]);
    entries.forEach(entry => this.cacheEntry(entry));
    this.cursor = cursor;
  }

  /** Forgets what the store holds. Each `base` stays, so that its ancestors in another store are no conflicts. */
  async resetStoreState(): Promise<void> {
    // A base can supersede a loser. If its copy has not been applied, the loser must conflict again.
    const idsWithUnappliedCopy = new Set(
      this.listPendingEntries()
        .filter(entry => hasUnappliedWinner(entry) && isCopyId(entry.id))
        .map(entry => getOriginalId(entry.id)),
    );
    const entries = this.listEntries().map(entry =>
      entry.base && !idsWithUnappliedCopy.has(getOriginalId(entry.id))
        ? { ...entry, heads: [], outbox: [], needsUpload: true }
        : createEmptyEntry(entry),
    );
    await this.records.write([
      ...entries.map(entry => this.entryTable.put(entry)),
      ...Object.keys(this.cursor).map(id => this.cursorTable.remove(id)),
    ]);
    entries.forEach(entry => this.cacheEntry(entry));
    this.cursor = {};
  }

  private cacheEntry(entry: SyncEntry): void {
    const key = getItemKey(entry);
    this.entries.set(key, entry);
    if (entry.outbox.length > 0 || hasUnappliedWinner(entry)) {
      this.pendingEntries.set(key, entry);
    } else {
      this.pendingEntries.delete(key);
    }
  }
}
