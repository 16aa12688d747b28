import { strToU8 } from 'fflate';
import { parseJsonObject } from '../../formats/jsonObject';
import {
  buildNextVector,
  type BranchId,
  type SyncRecord,
} from '../../formats/sync/SyncRecord';
import { MAX_SYNC_FILE_SIZE } from '../../services/SyncDirectory';
import type { SyncEntry } from '../../storage/SyncIndex';
import { AppError } from '../../types/errors';
import type { ContentId } from '../../types/ids';
import type { IsoTime } from '../../types/units';
import { throwIfCancelled } from '../../types/work';
import { newId } from '../stamps';
import type { SyncAdapter } from './adapters/SyncAdapter';
import { computeChecksum, readLocalState } from './localState';
import { mergeVersions } from './mergeVersions';
import type { SyncCycle } from './SyncCycle';

/**
 * The versions created since the app started. Only these continue their branch, so two installs
 * restored from one device backup never give different versions the same number.
 */
const createdVersions = new WeakSet<SyncRecord>();

function createBranchId(): BranchId {
  return newId().replace(/-/g, '').slice(-16);
}

function createVersion(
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

/** Uploads `contentIds` and then the JSON of `value`, whose id is the result. */
async function uploadValue(
  { context, store, signal }: SyncCycle,
  value: unknown,
  contentIds: readonly ContentId[],
): Promise<ContentId> {
  const bytes = strToU8(JSON.stringify(value));
  if (bytes.length > MAX_SYNC_FILE_SIZE) {
    throw new AppError(
      'limit',
      'A project has too many staged edits to sync. Commit it first.',
    );
  }
  for (const contentId of contentIds) {
    throwIfCancelled(signal);
    await store.pushContent(contentId, await context.content.get(contentId));
  }
  const valueId = await context.services.files.digest(bytes);
  await store.pushContent(valueId, bytes);
  return valueId;
}

/** Detects values that differ only in untracked fields. */
async function hasChecksum(
  cycle: SyncCycle,
  adapter: SyncAdapter,
  version: SyncRecord,
  checksum: ContentId | null,
): Promise<boolean> {
  if (!adapter.selectTrackedFields || version.valueId === null) {
    return false;
  }
  const bytes = await cycle.store.pullContent(version.valueId);
  const json = bytes && parseJsonObject(bytes);
  const value = json && adapter.parseValue(version, json);
  return (
    value !== null &&
    (await computeChecksum(cycle, adapter, version.id, value)) === checksum
  );
}

/** Puts a new version in the outbox if the local item has changed. `changedAt` dates an item without `updatedAt`. */
export async function publishItem(
  cycle: SyncCycle,
  adapter: SyncAdapter,
  entry: SyncEntry,
  changedAt: IsoTime,
): Promise<void> {
  const { item, checksum } = await readLocalState(cycle, adapter, entry);
  if (checksum === entry.baseChecksum) {
    return;
  }
  const contentIds = (item && adapter.listContentIds?.(item.value)) ?? [];
  const newContentIds = contentIds.filter(
    id => !entry.baseContentIds.includes(id),
  );
  const valueId = item && (await uploadValue(cycle, item.value, newContentIds));
  const updatedEntry = {
    ...entry,
    baseChecksum: checksum,
    baseContentIds: contentIds,
  };

  const [winner] = entry.heads;
  const equalsWinner =
    winner &&
    (winner.valueId === valueId ||
      (await hasChecksum(cycle, adapter, winner, checksum)));
  if (equalsWinner) {
    await cycle.index.saveEntries([{ ...updatedEntry, base: winner }]);
    return;
  }
  const version = createVersion(
    cycle,
    entry,
    valueId,
    item?.updatedAt ?? changedAt,
  );
  const outbox = [...entry.outbox, version];
  await cycle.index.saveEntries(
    mergeVersions(
      cycle,
      [version],
      [{ ...updatedEntry, base: version, outbox }],
    ),
  );
}
