import { UNKNOWN_TIME, type SyncRecord } from '../../formats/sync/SyncRecord';
import {
  getItemKey,
  hasUnappliedWinner,
  type ItemAddress,
} from '../../storage/SyncIndex';
import { hasCode, toFailure, type Failure } from '../../types/errors';
import type { IsoTime } from '../../types/units';
import { throwIfCancelled } from '../../types/work';
import { timeNow } from '../stamps';
import { applyWinner } from './applyWinner';
import { detachDamagedItems } from './detachDamagedItems';
import { mergeVersions } from './mergeVersions';
import { publishItem } from './publishItem';
import type { SyncCycle } from './SyncCycle';

export interface CycleReport {
  /** Incoming versions that could not be applied yet. */
  deferredCount: number;
  /** Incoming versions and files that failed validation. */
  invalidCount: number;
  /** The last local failure. It affected one item, which the next cycle retries. */
  itemFailure: Failure | null;
}

interface DirtyItem extends ItemAddress {
  changedAt: IsoTime;
}

/** Rethrows the errors that end a whole cycle. */
function convertToItemFailure(error: unknown): Failure {
  if (hasCode(error, 'sync') || hasCode(error, 'cancelled')) {
    throw error;
  }
  return toFailure(error);
}

async function pushOutbox({ store, index, signal }: SyncCycle): Promise<void> {
  const entries = index
    .listPendingEntries()
    .filter(entry => entry.outbox.length > 0);
  const cursor = await store.push(
    entries.flatMap(entry => entry.outbox),
    index.getCursor(),
  );
  // Another directory may have been picked since the content files were uploaded.
  throwIfCancelled(signal);
  await index.saveEntries(
    entries.map(entry => ({ ...entry, outbox: [] })),
    cursor,
  );
}

/** Reconciles the local items with the store. A cycle visits only the items that changed on either side. */
export class Reconciler {
  private readonly dirtyItems = new Map<string, DirtyItem>();
  /** Validated again at the next start, when the app may have been updated. */
  private readonly invalidVersions = new WeakSet<SyncRecord>();
  private needsFullScan = true;

  markDirty({ kind, id }: ItemAddress, changedAt: IsoTime = timeNow()): void {
    this.dirtyItems.set(getItemKey({ kind, id }), {
      kind,
      id,
      changedAt,
    });
  }

  /** Makes the next cycle compare every item with the index. */
  requestFullScan(): void {
    this.needsFullScan = true;
  }

  async runCycle(cycle: SyncCycle): Promise<CycleReport> {
    const { store, index, signal } = cycle;
    const { records, cursor, unsupportedFileCount } = await store.pull(
      index.getCursor(),
    );
    throwIfCancelled(signal);
    await index.saveEntries(await mergeVersions(cycle, records), cursor);
    if (this.needsFullScan) {
      await detachDamagedItems(cycle);
      this.needsFullScan = false;
      this.markAllDirty(cycle);
    }
    const publishFailure = await this.publishDirtyItems(cycle);
    throwIfCancelled(signal);
    await pushOutbox(cycle);
    const report = await this.applyWinners(cycle);
    return {
      deferredCount: report.deferredCount,
      invalidCount: report.invalidCount + unsupportedFileCount,
      itemFailure: report.itemFailure ?? publishFailure,
    };
  }

  private markAllDirty({ adapters, index }: SyncCycle): void {
    const localItems = [...adapters].flatMap(([kind, adapter]) =>
      adapter.listIds().map(id => ({ kind, id })),
    );
    for (const address of [...localItems, ...index.listEntries()]) {
      if (!this.dirtyItems.has(getItemKey(address))) {
        // The time of a change found this way is unknown. The current time would beat every later edit.
        const { base } = index.getEntry(address);
        this.markDirty(address, base?.updatedAt ?? UNKNOWN_TIME);
      }
    }
  }

  private async publishDirtyItems(cycle: SyncCycle): Promise<Failure | null> {
    let failure: Failure | null = null;
    for (const [key, item] of [...this.dirtyItems]) {
      throwIfCancelled(cycle.signal);
      const adapter = cycle.adapters.get(item.kind);
      if (!adapter || adapter.isLocked?.(item.id)) {
        continue;
      }
      try {
        await publishItem(
          cycle,
          adapter,
          cycle.index.getEntry(item),
          item.changedAt,
        );
        // An item that changed during its upload stays dirty.
        if (this.dirtyItems.get(key) === item) {
          this.dirtyItems.delete(key);
        }
      } catch (error) {
        failure = convertToItemFailure(error);
      }
    }
    return failure;
  }

  private async applyWinners(cycle: SyncCycle): Promise<CycleReport> {
    const report: CycleReport = {
      deferredCount: 0,
      invalidCount: 0,
      itemFailure: null,
    };
    const entries = cycle.index.listPendingEntries().filter(hasUnappliedWinner);
    for (const entry of entries) {
      throwIfCancelled(cycle.signal);
      const [winner] = entry.heads;
      try {
        const result = this.invalidVersions.has(winner)
          ? 'invalid'
          : await applyWinner(cycle, entry);
        if (result === 'invalid') {
          this.invalidVersions.add(winner);
          report.invalidCount += 1;
        } else if (result === 'deferred') {
          report.deferredCount += 1;
        }
      } catch (error) {
        report.itemFailure = convertToItemFailure(error);
      }
    }
    return report;
  }
}
