import { parseJsonObject } from '../../formats/jsonObject';
import { isBaseMissing, type SyncEntry } from '../../storage/SyncIndex';
import type { ContentId } from '../../types/ids';
import { throwIfCancelled } from '../../types/work';
import type { SyncAdapter } from './adapters/SyncAdapter';
import { computeChecksum, readLocalState } from './localState';
import type { SyncCycle } from './SyncCycle';

/** `deferred`: a file has not arrived, a job is running, or the local item has an unpublished change. */
type ApplyResult = 'applied' | 'deferred' | 'invalid';

/** Resolves false if a file has not arrived. */
async function downloadContents(
  { context: { content }, store, signal }: SyncCycle,
  contentIds: readonly ContentId[],
): Promise<boolean> {
  for (const contentId of contentIds) {
    throwIfCancelled(signal);
    if (!(await content.has(contentId))) {
      const bytes = await store.pullContent(contentId);
      if (!bytes) {
        return false;
      }
      await content.put(bytes);
    }
  }
  return true;
}

/** A null `value` deletes the item. */
async function replaceLocalItem(
  cycle: SyncCycle,
  adapter: SyncAdapter,
  entry: SyncEntry,
  value: unknown,
  contentIds: readonly ContentId[],
): Promise<ApplyResult> {
  const [winner] = entry.heads;
  const baseChecksum =
    value === null
      ? null
      : await computeChecksum(cycle, adapter, entry.id, value);
  const { item, checksum } = await readLocalState(cycle, adapter, entry);
  throwIfCancelled(cycle.signal);
  const isUnpublished = checksum !== entry.baseChecksum || isBaseMissing(entry);
  if (isUnpublished || cycle.context.jobs.isBusy()) {
    return 'deferred';
  }
  const isReplaced = await adapter.replaceItem(
    winner,
    item?.value ?? null,
    value,
    entry,
  );
  if (!isReplaced) {
    return 'deferred';
  }
  await cycle.index.saveEntries([
    {
      ...entry,
      base: winner,
      baseChecksum,
      baseContentIds: contentIds,
      needsUpload: false,
    },
  ]);
  return 'applied';
}

/** Downloads and validates the winning version of `entry`, and makes it the local item. */
export async function applyWinner(
  cycle: SyncCycle,
  entry: SyncEntry,
): Promise<ApplyResult> {
  const [winner] = entry.heads;
  const adapter = cycle.adapters.get(entry.kind);
  if (!adapter) {
    return 'invalid';
  }
  if (winner.valueId === null) {
    return replaceLocalItem(cycle, adapter, entry, null, []);
  }

  const bytes = await cycle.store.pullContent(winner.valueId);
  if (!bytes) {
    return 'deferred';
  }
  const json = parseJsonObject(bytes);
  const value = json && adapter.parseValue(winner, json);
  if (value === null) {
    return 'invalid';
  }
  const contentIds = adapter.listContentIds?.(value) ?? [];
  // No record refers to these files yet, and sync is not a job, so a sweep can start meanwhile.
  const releaseFiles = cycle.context.content.retainFiles(id =>
    contentIds.includes(id),
  );
  try {
    if (!(await downloadContents(cycle, contentIds))) {
      return 'deferred';
    }
    if (adapter.hasValidContents && !(await adapter.hasValidContents(value))) {
      return 'invalid';
    }
    return await replaceLocalItem(cycle, adapter, entry, value, contentIds);
  } finally {
    releaseFiles();
  }
}
