import { readLocalState } from './localState';
import type { SyncCycle } from './SyncCycle';

/**
 * Forgets the base of each item that damage may have changed, so that the loss is not published as
 * the user's edit. An absent item is then downloaded again, and an incomplete one becomes a conflict.
 */
export async function detachDamagedItems(cycle: SyncCycle): Promise<void> {
  for (const entry of cycle.index.listEntries()) {
    const adapter = cycle.adapters.get(entry.kind);
    if (!adapter?.wasDamaged?.(entry.id)) {
      continue;
    }
    // Publishing reports an item that cannot be read. Here it must not end the cycle.
    const state = await readLocalState(cycle, adapter, entry).catch(() => null);
    if (state?.checksum !== entry.baseChecksum) {
      await cycle.index.saveEntries([
        { ...entry, base: null, baseChecksum: null, baseContentIds: [] },
      ]);
    }
  }
}
