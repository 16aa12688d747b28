import equal from 'fast-deep-equal';
import { LAST_SLOT, numbersUpTo } from '../../music/limits';
import { slotsUsed } from '../../music/pads';
import type { ProjectId } from '../../storage/ProjectStore';
import type { StoredSound } from '../../storage/SoundStore';
import { AppError } from '../../types/errors';
import type { Slot } from '../../types/ids';
import type { Context } from '../Context';
import { timeNow } from '../stamps';

/** Adds `sound` to app-only project `id` unless it is there already, and resolves with its slot. */
export async function addProjectSound(
  { drafts }: Context,
  id: ProjectId,
  sound: StoredSound,
): Promise<Slot> {
  const { record, draft } = drafts.current(id);
  const { info, content } = sound;
  const duplicate = record.sounds.find(
    other => other.content === content && equal(other.info, info),
  );
  if (duplicate) {
    return duplicate.slot;
  }
  // A pad may reference the slot of a missing sound, and must not start playing this one.
  const usedSlots = new Set([
    ...record.sounds.map(other => other.slot),
    ...slotsUsed(draft.stored),
  ]);
  const slot = [sound.slot, ...numbersUpTo(LAST_SLOT)].find(
    candidate => candidate > 0 && !usedSlots.has(candidate),
  );
  if (slot === undefined) {
    throw new AppError(
      'limit',
      `A project holds up to ${LAST_SLOT} sounds. Commit it to drop those that no pad plays.`,
    );
  }
  await drafts.saveRecord(id, {
    sounds: [...record.sounds, { slot, info, content }],
    updatedAt: timeNow(),
  });
  return slot;
}
