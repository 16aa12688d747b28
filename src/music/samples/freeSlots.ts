import { formatNames } from '../../text/sentences';
import type { Slot } from '../../types/ids';
import { formatSlot, type Contents } from '../backup';
import { LAST_SLOT, numbersUpTo } from '../limits';
import { slotsUsed } from '../pads';
import { hasRegions, hasTempo, type SoundSettings } from '../sound';

const MAX_LISTED_SLOTS = 4;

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

/** No known request clears a tempo or zones, so a sound without its own may inherit a deleted sound's. */
export function inheritsStaleSettings(
  settings: SoundSettings,
  staleSettings: SoundSettings,
): boolean {
  return (
    (hasTempo(staleSettings) && !hasTempo(settings)) ||
    (hasRegions(staleSettings) && !hasRegions(settings))
  );
}

export function formatDestinationSlots(slots: readonly Slot[]): string {
  const labels = slots.map(formatSlot);
  if (labels.length <= MAX_LISTED_SLOTS) {
    return formatNames('slot', labels);
  }
  const wrapIndex = slots.findIndex(slot => slot < slots[0]);
  if (wrapIndex > 0) {
    const runs = [slots.slice(0, wrapIndex), slots.slice(wrapIndex)];
    return runs.map(formatDestinationSlots).join(', then ');
  }
  return `the free slots from ${labels[0]} to ${labels[labels.length - 1]}`;
}
