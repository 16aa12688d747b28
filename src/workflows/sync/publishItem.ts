import { strToU8 } from 'fflate';
import {
  includesVersion,
  type SyncRecord,
} from '../../formats/sync/SyncRecord';
import { MAX_SYNC_FILE_SIZE } from '../../services/SyncDirectory';
import { isBaseMissing, type SyncEntry } from '../../storage/SyncIndex';
import { AppError } from '../../types/errors';
import type { ContentId } from '../../types/ids';
import type { IsoTime } from '../../types/units';
import { throwIfCancelled } from '../../types/work';
import type { SyncAdapter } from './adapters/SyncAdapter';
import { createVersion } from './createVersion';
import { computeChecksum, readLocalState } from './localState';
import { mergeVersions } from './mergeVersions';
import { pullValue } from './pullValue';
import type { SyncCycle } from './SyncCycle';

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
  if (!adapter.selectTrackedFields) {
    return false;
  }
  const value = await pullValue(cycle, adapter, version);
  return (
    value !== null &&
    (await computeChecksum(cycle, adapter, version.id, value)) === checksum
  );
}

function isBaseSuperseded({ base, heads }: SyncEntry): boolean {
  return (
    base !== null &&
    heads.some(
      head => includesVersion(head, base) && !includesVersion(base, head),
    )
  );
}

/** A known version that already has the local item's value, whose files must have been uploaded. */
async function findEqualVersion(
  cycle: SyncCycle,
  adapter: SyncAdapter,
  entry: SyncEntry,
  valueId: ContentId | null,
  checksum: ContentId | null,
): Promise<SyncRecord | null> {
  const {
    base,
    baseChecksum,
    heads: [winner],
  } = entry;
  if (base && checksum === baseChecksum) {
    // An applied value cannot always be encoded to its author's bytes again.
    const hasValue =
      base.valueId === null ||
      (await cycle.store.pullContent(base.valueId)) !== null;
    return hasValue ? base : null;
  }
  if (!winner || isBaseMissing(entry)) {
    return null;
  }
  // Applying a conflict copy changes its name, so equal bytes are not an equal item.
  const equalsWinner =
    (winner.valueId === valueId && !winner.isConflictCopy) ||
    (await hasChecksum(cycle, adapter, winner, checksum));
  return equalsWinner ? winner : null;
}

/** Puts a version in the outbox if the store lacks the local item. `changedAt` dates an item without `updatedAt`. */
export async function publishItem(
  cycle: SyncCycle,
  adapter: SyncAdapter,
  entry: SyncEntry,
  changedAt: IsoTime,
): Promise<void> {
  const { item, checksum } = await readLocalState(cycle, adapter, entry);
  const needsBaseUpload = entry.needsUpload && !isBaseSuperseded(entry);
  if (checksum === entry.baseChecksum && !needsBaseUpload) {
    return;
  }
  const contentIds = (item && adapter.listContentIds?.(item.value)) ?? [];
  const newContentIds = contentIds.filter(
    id => entry.needsUpload || !entry.baseContentIds.includes(id),
  );
  const valueId = item && (await uploadValue(cycle, item.value, newContentIds));
  const version =
    (await findEqualVersion(cycle, adapter, entry, valueId, checksum)) ??
    createVersion(cycle, entry, valueId, item?.updatedAt ?? changedAt);

  const updatedEntry = {
    ...entry,
    base: version,
    baseChecksum: checksum,
    baseContentIds: contentIds,
    needsUpload: false,
  };
  const outbox = isBaseMissing(updatedEntry)
    ? [...entry.outbox, version]
    : entry.outbox;
  await cycle.index.saveEntries(
    await mergeVersions(cycle, [version], [{ ...updatedEntry, outbox }]),
  );
}
