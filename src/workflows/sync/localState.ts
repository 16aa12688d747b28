import { strToU8 } from 'fflate';
import type { SyncEntry } from '../../storage/SyncIndex';
import type { ContentId } from '../../types/ids';
import type { LocalItem, SyncAdapter } from './adapters/SyncAdapter';
import type { SyncCycle } from './SyncCycle';

interface LocalState {
  item: LocalItem | null;
  /** Differs from the entry's `baseChecksum` if the item has an unpublished change. */
  checksum: ContentId | null;
}

export function computeChecksum(
  { context }: SyncCycle,
  adapter: SyncAdapter,
  id: string,
  value: unknown,
): Promise<ContentId> {
  const trackedFields = adapter.selectTrackedFields?.(id, value) ?? value;
  return context.services.files.digest(strToU8(JSON.stringify(trackedFields)));
}

export async function readLocalState(
  cycle: SyncCycle,
  adapter: SyncAdapter,
  { id, base, baseChecksum }: SyncEntry,
): Promise<LocalState> {
  const item = await adapter.readItem(id);
  if (!item || (item.isDefault && !base)) {
    return { item, checksum: null };
  }
  for (const value of item.equivalentValues ?? []) {
    if ((await computeChecksum(cycle, adapter, id, value)) === baseChecksum) {
      return { item, checksum: baseChecksum };
    }
  }
  return {
    item,
    checksum: await computeChecksum(cycle, adapter, id, item.value),
  };
}
