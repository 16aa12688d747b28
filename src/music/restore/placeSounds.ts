import { AppError } from '../../types/errors';
import type { Slot } from '../../types/ids';
import { sameSound } from '../compare/sameSound';
import type { SoundShelf } from '../compare/SoundShelf';
import { LAST_SLOT } from '../limits';
import type { SoundInfo } from '../sound';
import type { Upload } from './plan';

export interface WantedSound {
  slot: Slot;
  sound: SoundInfo;
  /** Asked for in its own right, not just for a pad's sake. */
  chosen: boolean;
  /** Chosen, and the only pads that name its slot are ones that played it before. */
  awaited: boolean;
}

export interface SlotRules {
  /** A pad will name it afterwards, and would play whatever was put there. */
  isNamed(slot: Slot): boolean;
  /** Not to be given to a displaced sound while there are others. */
  isBetterLeft(slot: Slot): boolean;
}

/** The nearest above, since people keep sounds of a kind together. */
function nextSlot(
  after: Slot,
  suits: (slot: Slot) => boolean,
): Slot | undefined {
  for (let step = 0; step < LAST_SLOT; step++) {
    const slot = ((after + step) % LAST_SLOT) + 1;
    if (suits(slot)) {
      return slot;
    }
  }
  return undefined;
}

/** The unit's slot for each of the backup's. It puts the sounds that must be sent on `shelf`. */
export function placeSounds(
  wanted: readonly WantedSound[],
  shelf: SoundShelf,
  rules: SlotRules,
): Upload[] {
  const isFree = (slot: Slot): boolean =>
    !shelf.at(slot) && !rules.isNamed(slot);
  const chosen = wanted.filter(each => each.chosen);
  const chosenAt = new Map(chosen.map(({ slot, sound }) => [slot, sound]));

  // Copies that the backup holds side by side come back side by side, each with its own name.
  for (const { slot, sound, awaited } of chosen) {
    const isElsewhere = shelf
      .slotsHolding(sound)
      .some(other => !sameSound(chosenAt.get(other), sound));
    if (awaited ? !shelf.at(slot) : isFree(slot) && !isElsewhere) {
      shelf.put(slot, sound);
    }
  }

  const place = ({ slot, sound }: WantedSound): Slot => {
    const copies = shelf.slotsHolding(sound);
    if (copies.length > 0) {
      return copies.includes(slot) ? slot : copies[0];
    }
    const free = isFree(slot)
      ? slot
      : (nextSlot(slot, each => isFree(each) && !rules.isBetterLeft(each)) ??
        nextSlot(slot, isFree));
    if (free === undefined) {
      throw new AppError(
        'limit',
        `The sampler has too few of its ${LAST_SLOT} slots free for these sounds. Delete some sounds, or restore fewer.`,
      );
    }
    shelf.put(free, sound);
    return free;
  };
  return wanted.map(each => ({
    from: each.slot,
    to: place(each),
    sound: each.sound,
  }));
}
