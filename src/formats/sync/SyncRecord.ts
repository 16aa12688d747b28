import { compareAsc } from 'date-fns/compareAsc';
import type { ContentId } from '../../types/ids';
import type { IsoTime } from '../../types/units';

/** Identifies consecutive versions of one item that one run of the app created. */
export type BranchId = string;

/** For each branch in a version's ancestry, the number of its versions that are included. */
export type VersionVector = Readonly<Record<BranchId, number>>;

/** One immutable version of a synced item. */
export interface SyncRecord {
  kind: string;
  id: string;
  branch: BranchId;
  vector: VersionVector;
  updatedAt: IsoTime;
  /** The content file with the item's JSON. Null records a deletion. */
  valueId: ContentId | null;
  /** The value is that of another item's version, which lost a conflict. */
  isConflictCopy: boolean;
}

export interface Resolution {
  winner: SyncRecord;
  /** Neither version descends from the other. */
  isConflict: boolean;
}

/** The `updatedAt` of a first version whose time is unknown. It loses to every dated change. */
export const UNKNOWN_TIME: IsoTime = new Date(0).toISOString();

export const PROJECT_KIND = 'project';

const COPY_ID_SEPARATOR = '~';

/** Whether `record` is `ancestor` or descends from it. */
export function includesVersion(
  record: SyncRecord,
  ancestor: SyncRecord,
): boolean {
  return (
    (record.vector[ancestor.branch] ?? 0) >= ancestor.vector[ancestor.branch]
  );
}

/** A descendant wins regardless of clocks. In a conflict the newest `updatedAt` wins, and then the greater `branch`. */
export function resolveVersions(
  local: SyncRecord,
  remote: SyncRecord,
): Resolution {
  if (includesVersion(local, remote)) {
    return { winner: local, isConflict: false };
  }
  if (includesVersion(remote, local)) {
    return { winner: remote, isConflict: false };
  }
  const order = compareAsc(local.updatedAt, remote.updatedAt);
  const isLocalNewer = order === 0 ? local.branch > remote.branch : order > 0;
  return { winner: isLocalNewer ? local : remote, isConflict: true };
}

/** The vector of the next version on `branch`, which descends from all of `parents`. */
export function buildNextVector(
  parents: readonly SyncRecord[],
  branch: BranchId,
): VersionVector {
  const vector: Record<BranchId, number> = {};
  for (const parent of parents) {
    for (const [branchId, count] of Object.entries(parent.vector)) {
      vector[branchId] = Math.max(vector[branchId] ?? 0, count);
    }
  }
  vector[branch] = (vector[branch] ?? 0) + 1;
  return vector;
}

/** Every install derives the same copy, and a later loser on the same branch supersedes it. */
export function buildConflictCopy(loser: SyncRecord, kind: string): SyncRecord {
  const { id, branch, vector } = loser;
  return {
    ...loser,
    kind,
    id: `${id}${COPY_ID_SEPARATOR}${branch}`,
    vector: { [branch]: vector[branch] },
    isConflictCopy: true,
  };
}

export function isCopyId(id: string): boolean {
  return id.includes(COPY_ID_SEPARATOR);
}

export function getOriginalId(copyId: string): string {
  return copyId.split(COPY_ID_SEPARATOR)[0];
}
