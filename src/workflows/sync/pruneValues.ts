import { subDays } from 'date-fns/subDays';
import type { SyncRecord } from '../../formats/sync/SyncRecord';
import type { SupersededValue, SyncEntry } from '../../storage/SyncIndex';
import { throwIfCancelled } from '../../types/work';
import { timeNow } from '../stamps';
import type { SyncCycle } from './SyncCycle';

/** Long enough for another install's conflict copy of the value to arrive, which then keeps it. */
const RETENTION_DAYS = 7;
/** Bounds the delay of the next cycle on a slow drive. */
const BATCH_SIZE = 50;

/** The pruning state of `entry` once `version`, published by this install, is its base. */
export function trackSupersededValue(
  { base, isBaseErasable, supersededValues = [] }: SyncEntry,
  version: SyncRecord,
  isNewOwnFile: boolean,
): Pick<SyncEntry, 'isBaseErasable' | 'supersededValues'> {
  const otherValues = supersededValues.filter(
    ({ valueId }) => valueId !== version.valueId,
  );
  const wasSuperseded = otherValues.length < supersededValues.length;
  if (
    isBaseErasable &&
    base?.valueId &&
    base.valueId !== version.valueId &&
    base.branch === version.branch
  ) {
    otherValues.push({ valueId: base.valueId, supersededAt: timeNow() });
  }
  return {
    isBaseErasable: isNewOwnFile || wasSuperseded,
    supersededValues: otherValues,
  };
}

/**
 * Erases a batch of the expired superseded values that no head refers to, and resolves true if
 * more may remain. The outbox must be empty.
 */
export async function pruneValues({
  store,
  index,
  signal,
}: SyncCycle): Promise<boolean> {
  const cutoffTime = subDays(Date.now(), RETENTION_DAYS).toISOString();
  const entries = index.listEntries();
  const headValueIds = new Set(
    entries.flatMap(({ heads }) => heads.map(head => head.valueId)),
  );
  const isErasable = ({ valueId, supersededAt }: SupersededValue): boolean =>
    supersededAt < cutoffTime && !headValueIds.has(valueId);

  let erasedCount = 0;
  for (const entry of entries) {
    const values = entry.supersededValues ?? [];
    const batch = values.filter(isErasable).slice(0, BATCH_SIZE - erasedCount);
    if (batch.length === 0) {
      continue;
    }
    for (const { valueId } of batch) {
      throwIfCancelled(signal);
      await store.eraseOwnContent(valueId);
    }
    const supersededValues = values.filter(value => !batch.includes(value));
    await index.saveEntries([{ ...entry, supersededValues }]);
    erasedCount += batch.length;
  }
  return erasedCount === BATCH_SIZE;
}
