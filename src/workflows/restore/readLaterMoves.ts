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
  const changes = await store.readSoundChanges(id);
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
 * Returns the net effect of the moves made after the restore `summary`, whose journals expire after
 * its own. It omits the slots of `journal`, since the restore decides what those hold.
 */
export async function readLaterMoves(
  store: RestoreStore,
  summary: RestoreSummary,
  journal: RestoreJournal,
  unit: UnitSnapshot,
): Promise<SlotMoves> {
  const moves = await Promise.all(
    (await store.readLaterSummaries(summary))
      .filter(({ kind }) => kind === 'move')
      .map(move => readMove(store, move, unit)),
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
