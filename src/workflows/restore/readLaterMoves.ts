import type {
  RestoreJournal,
  RestoreStore,
  RestoreSummary,
} from '../../storage/RestoreStore';
import type { Slot } from '../../types/ids';
import type { UnitSnapshot } from '../backups/readUnitContents';

/** Maps a sound's earlier slot to its current one. */
export type SlotMoves = ReadonlyMap<Slot, Slot>;

/** The part of a `move` journal that is in effect on `unit`. */
async function readMove(
  store: RestoreStore,
  { id, status, direction }: RestoreSummary,
  unit: UnitSnapshot,
): Promise<SlotMoves> {
  const record = await store.readRecord(id);
  const changes = record ? (await store.readJournal(record)).sounds : [];
  const sources = changes.filter(({ before }) => before !== null);
  const destinations = changes.filter(({ after }) => after !== null);
  const moves = new Map<Slot, Slot>();
  for (const [index, { slot }] of sources.entries()) {
    const isMoved =
      status === 'finished' ? direction === 'apply' : !unit.sounds[slot];
    if (isMoved) {
      moves.set(slot, destinations[index].slot);
    }
  }
  return moves;
}

/**
 * Returns the net effect of the moves made after the restore `restoreId`, whose journals expire after
 * its own. It omits the slots of `journal`, since the restore decides what those hold.
 */
export async function readLaterMoves(
  store: RestoreStore,
  restoreId: string,
  journal: RestoreJournal,
  unit: UnitSnapshot,
): Promise<SlotMoves> {
  const oldestFirst = (await store.readSummaries()).reverse();
  const moves = await Promise.all(
    oldestFirst
      .slice(oldestFirst.findIndex(({ id }) => id === restoreId) + 1)
      .filter(({ kind, serial }) => kind === 'move' && serial === unit.serial)
      .map(summary => readMove(store, summary, unit)),
  );
  const journalSlots = new Set(journal.sounds.map(({ slot }) => slot));
  const netMoves = new Map<Slot, Slot>();
  for (const from of moves.flatMap(move => [...move.keys()])) {
    const to = moves.reduce((slot, move) => move.get(slot) ?? slot, from);
    if (!journalSlots.has(from) && !journalSlots.has(to)) {
      netMoves.set(from, to);
    }
  }
  return netMoves;
}
