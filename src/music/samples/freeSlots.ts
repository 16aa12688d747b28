import type { Slot } from '../../types/ids';
import type { Contents } from '../backup';
import { LAST_SLOT, numbersUpTo } from '../limits';
import { slotsUsed } from '../pads';

/** A pad that references an empty slot would play whatever is put there, so that slot is not free. */
export function listFreeSlots({
  projects,
  sounds,
}: Pick<Contents<unknown>, 'projects' | 'sounds'>): Slot[] {
  const referencedSlots = new Set(
    Object.values(projects).flatMap(project =>
      project ? slotsUsed(project) : [],
    ),
  );
  return numbersUpTo(LAST_SLOT).filter(
    slot => sounds[slot] === undefined && !referencedSlots.has(slot),
  );
}

/** Up to `slotCount` of `freeSlots`, from `firstSlot` upwards and then from the lowest. */
export function selectFreeSlots(
  freeSlots: readonly Slot[],
  firstSlot: Slot,
  slotCount: number,
): Slot[] {
  return [
    ...freeSlots.filter(slot => slot >= firstSlot),
    ...freeSlots.filter(slot => slot < firstSlot),
  ].slice(0, slotCount);
}
