import { AppError } from '../../types/errors';
import type { Slot } from '../../types/ids';
import { isSameSound } from '../compare/isSameSound';
import type { SoundIndex } from '../compare/SoundIndex';
import { LAST_SLOT } from '../limits';
import type { SoundInfo } from '../sound';
import type { Upload } from './plan';

export interface RequiredSound {
  slot: Slot;
  sound: SoundInfo;
  /** Selected explicitly, as opposed to referenced by a restored pad. */
  selected: boolean;
  /** Selected, and every retained pad that references its slot also does so in the backup. */
  expectedByPads: boolean;
}

interface SlotRules {
  /** False if a selected sound must get its own slot even when another slot holds a copy. */
  reusesCopies: boolean;
  /** True if a pad references `slot` after the restore. */
  isReferenced(slot: Slot): boolean;
  /** True if a displaced sound may take `slot` only as a last resort. */
  isReserved(slot: Slot): boolean;
}

/** Searches upwards from `after`, because adjacent slots hold the same category of sound. */
function findNextSlot(
  after: Slot,
  isEligible: (slot: Slot) => boolean,
): Slot | undefined {
  for (let step = 0; step < LAST_SLOT; step++) {
    const slot = ((after + step) % LAST_SLOT) + 1;
    if (isEligible(slot)) {
      return slot;
    }
  }
  return undefined;
}

/** Assigns a unit slot to each sound in `required`, and adds the sounds to upload to `soundIndex`. */
export function assignSlots(
  required: readonly RequiredSound[],
  soundIndex: SoundIndex,
  rules: SlotRules,
): Upload[] {
  const isFree = (slot: Slot): boolean =>
    !soundIndex.at(slot) && !rules.isReferenced(slot);
  const selected = required.filter(each => each.selected);
  const selectedBySlot = new Map(
    selected.map(({ slot, sound }) => [slot, sound]),
  );

  // Duplicates within the backup keep their own slots, names and settings.
  for (const { slot, sound, expectedByPads } of selected) {
    const isElsewhere =
      rules.reusesCopies &&
      soundIndex
        .findMatchingSlots(sound)
        .some(other => !isSameSound(selectedBySlot.get(other), sound));
    if (expectedByPads ? !soundIndex.at(slot) : isFree(slot) && !isElsewhere) {
      soundIndex.put(slot, sound);
    }
  }

  const assignSlot = ({ slot, sound }: RequiredSound): Slot => {
    const copies = soundIndex.findMatchingSlots(sound);
    if (copies.length > 0) {
      return copies.includes(slot) ? slot : copies[0];
    }
    const free = isFree(slot)
      ? slot
      : (findNextSlot(slot, each => isFree(each) && !rules.isReserved(each)) ??
        findNextSlot(slot, isFree));
    if (free === undefined) {
      throw new AppError(
        'limit',
        `The sampler has too few of its ${LAST_SLOT} slots free for these sounds. Delete some sounds, or restore fewer.`,
      );
    }
    soundIndex.put(free, sound);
    return free;
  };
  return required.map(each => ({
    from: each.slot,
    to: assignSlot(each),
    sound: each.sound,
  }));
}
