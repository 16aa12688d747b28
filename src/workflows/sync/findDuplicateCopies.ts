import { getOriginalId, type SyncRecord } from '../../formats/sync/SyncRecord';
import { getItemKey, type SyncEntry } from '../../storage/SyncIndex';
import type { SyncCycle } from './SyncCycle';

function isUneditedCopy({ heads }: SyncEntry): boolean {
  return heads.length === 1 && heads[0].isConflictCopy;
}

function isEqualCopy(a: SyncRecord, b: SyncRecord): boolean {
  return (
    a.valueId === b.valueId &&
    a.kind === b.kind &&
    getOriginalId(a.id) === getOriginalId(b.id)
  );
}

/** A total order, so that every install keeps the same copy. */
function isNewerCopy(a: SyncRecord, b: SyncRecord): boolean {
  return a.updatedAt === b.updatedAt ? a.id > b.id : a.updatedAt > b.updatedAt;
}

/**
 * The unedited conflict copies that equal a newer one. Installs that have not seen each other
 * make them from losers with one value. `changedEntries` take precedence over the index.
 */
export function findDuplicateCopies(
  { index }: SyncCycle,
  changedEntries: ReadonlyMap<string, SyncEntry>,
): SyncRecord[] {
  const changedCopies = [...changedEntries.values()].filter(isUneditedCopy);
  if (changedCopies.length === 0) {
    return [];
  }
  const otherCopies = index
    .listEntries()
    .filter(
      entry => isUneditedCopy(entry) && !changedEntries.has(getItemKey(entry)),
    );
  const copies = [...changedCopies, ...otherCopies].map(
    ({ heads }) => heads[0],
  );
  return copies.filter(copy =>
    copies.some(other => isEqualCopy(other, copy) && isNewerCopy(other, copy)),
  );
}
