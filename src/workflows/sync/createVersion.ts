import {
  buildNextVector,
  type BranchId,
  type SyncRecord,
} from '../../formats/sync/SyncRecord';
import type { SyncEntry } from '../../storage/SyncIndex';
import type { ContentId } from '../../types/ids';
import type { IsoTime } from '../../types/units';
import { newId } from '../stamps';
import type { SyncCycle } from './SyncCycle';

/**
 * The versions created since the app started. Only these continue their branch, so two installs
 * restored from one device backup never give different versions the same number.
 */
const createdVersions = new WeakSet<SyncRecord>();

function createBranchId(): BranchId {
  return newId().replace(/-/g, '').slice(-16);
}

export function createVersion(
  { store }: SyncCycle,
  { kind, id, base, heads }: SyncEntry,
  valueId: ContentId | null,
  updatedAt: IsoTime,
): SyncRecord {
  // Only losers have conflict copies. The winner has none, so it stays concurrent unless it is `base`.
  const losers = heads.slice(1);
  const parents = base
    ? [
        base,
        ...losers.filter(head => store.resolve(base, head).winner === base),
      ]
    : [];
  const branch =
    base && createdVersions.has(base) ? base.branch : createBranchId();
  const vector = buildNextVector(parents, branch);
  const version = {
    kind,
    id,
    branch,
    vector,
    updatedAt,
    valueId,
    isConflictCopy: false,
  };
  createdVersions.add(version);
  return version;
}
