import {
  buildConflictCopy,
  type SyncRecord,
} from '../../formats/sync/SyncRecord';
import type { SyncStore } from '../../services/SyncStore';
import { getItemKey, type SyncEntry } from '../../storage/SyncIndex';
import { createVersion } from './createVersion';
import { findDuplicateCopies } from './findDuplicateCopies';
import { pullValue } from './pullValue';
import type { SyncCycle } from './SyncCycle';

/** Returns the new heads with the winner first, or null if `heads` already include `record`. */
function insertHead(
  store: SyncStore,
  heads: readonly SyncRecord[],
  record: SyncRecord,
): SyncRecord[] | null {
  const concurrentHeads: SyncRecord[] = [];
  for (const head of heads) {
    const { winner, isConflict } = store.resolve(head, record);
    if (isConflict) {
      concurrentHeads.push(head);
    } else if (winner === head) {
      return null;
    }
  }
  return [...concurrentHeads, record].sort((a, b) =>
    store.resolve(a, b).winner === a ? -1 : 1,
  );
}

/** A deletion, or a version with the winner's value, needs no copy. */
function listConflictLosers([
  winner,
  ...losers
]: readonly SyncRecord[]): SyncRecord[] {
  return losers.filter(
    ({ valueId }) => valueId !== null && valueId !== winner.valueId,
  );
}

/** False if a value has not arrived, so that the loser is copied. */
async function includesLoser(
  cycle: SyncCycle,
  winner: SyncRecord,
  loser: SyncRecord,
): Promise<boolean> {
  const adapter = cycle.adapters.get(winner.kind);
  if (!adapter?.includesValue) {
    return false;
  }
  const winnerValue = await pullValue(cycle, adapter, winner);
  const loserValue = await pullValue(cycle, adapter, loser);
  return (
    winnerValue !== null &&
    loserValue !== null &&
    adapter.includesValue(winner.id, winnerValue, loserValue)
  );
}

/**
 * Returns the entries that `records` change, including those of new conflict copies. Nothing is saved.
 * `unsavedEntries` take precedence over the index.
 */
export async function mergeVersions(
  cycle: SyncCycle,
  records: readonly SyncRecord[],
  unsavedEntries: readonly SyncEntry[] = [],
): Promise<SyncEntry[]> {
  const { store, index, adapters } = cycle;
  const changedEntries = new Map(
    unsavedEntries.map(entry => [getItemKey(entry), entry]),
  );
  const uncheckedKeys = new Set<string>();

  function getEntry(record: SyncRecord): SyncEntry {
    return changedEntries.get(getItemKey(record)) ?? index.getEntry(record);
  }

  function buildCopy(loser: SyncRecord): SyncRecord {
    const copyKind = adapters.get(loser.kind)?.copyKind ?? loser.kind;
    return buildConflictCopy(loser, copyKind);
  }

  /** Also true if the copy has since been edited or deleted. */
  function hasCopy(loser: SyncRecord): boolean {
    const copy = buildCopy(loser);
    return insertHead(store, getEntry(copy).heads, copy) === null;
  }

  function addVersion(
    record: SyncRecord,
    { needsPush }: { needsPush: boolean },
  ): void {
    const key = getItemKey(record);
    const entry = getEntry(record);
    const heads = insertHead(store, entry.heads, record);
    if (heads) {
      const outbox = needsPush ? [...entry.outbox, record] : entry.outbox;
      changedEntries.set(key, { ...entry, heads, outbox });
      uncheckedKeys.add(key);
    }
  }

  records.forEach(record => addVersion(record, { needsPush: false }));
  // A copy can itself conflict with an edit of an earlier copy. The iteration also visits keys added meanwhile.
  for (const key of uncheckedKeys) {
    uncheckedKeys.delete(key);
    const heads = changedEntries.get(key)?.heads ?? [];
    const losers = listConflictLosers(heads);
    for (const loser of losers) {
      const isValueCopied = losers.some(
        other => other.valueId === loser.valueId && hasCopy(other),
      );
      if (!isValueCopied && !(await includesLoser(cycle, heads[0], loser))) {
        addVersion(buildCopy(loser), { needsPush: true });
      }
    }
  }
  for (const copy of findDuplicateCopies(cycle, changedEntries)) {
    const entry = { ...getEntry(copy), base: copy };
    addVersion(createVersion(cycle, entry, null, copy.updatedAt), {
      needsPush: true,
    });
  }
  return [...changedEntries.values()];
}
