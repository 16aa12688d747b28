import { formatSlot } from '../../music/backup';
import {
  getJournalWording,
  type JournalKind,
} from '../../music/restore/journalWording';
import type {
  RestoreJournal,
  RestoreStore,
  RestoreSummary,
} from '../../storage/RestoreStore';
import { AppError } from '../../types/errors';

/** Undoing either before a later one of the other would leave the pads on the wrong version of the sound. */
const BLOCKING_KINDS: Partial<Record<JournalKind, JournalKind>> = {
  move: 'replace',
  replace: 'move',
};

/** Throws `conflict` if a later journal has to be undone before the finished `journal` can run again. */
export async function requireUndoOrder(
  store: RestoreStore,
  summary: RestoreSummary,
  journal: RestoreJournal,
): Promise<void> {
  const slots = journal.sounds.map(({ slot }) => slot);
  const candidates = (await store.readLaterSummaries(summary)).filter(
    ({ kind, direction }) =>
      kind === BLOCKING_KINDS[summary.kind] && direction === 'apply',
  );
  for (const { id, kind } of candidates) {
    const changes = await store.readSoundChanges(id);
    const change = changes.find(
      ({ slot, before }) => before && slots.includes(slot),
    );
    if (change) {
      const { noun, pastTense } = getJournalWording(kind);
      throw new AppError(
        'conflict',
        `You have ${pastTense.toLowerCase()} sound ${formatSlot(change.slot)} since, so nothing was changed. Undo that ${noun} first.`,
      );
    }
  }
}
