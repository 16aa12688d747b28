import type { Slot } from '../../types/ids';
import type { SoundInfo } from '../sound';
import { type KnownSound, sameSound } from './sameSound';

/** Sounds by slot, whose copies can be found without going through them all. */
export class SoundShelf {
  private readonly bySlot = new Map<Slot, KnownSound>();
  private readonly byCrc = new Map<number | undefined, Slot[]>();

  constructor(sounds: readonly [Slot, KnownSound][]) {
    sounds.forEach(([slot, sound]) => this.put(slot, sound));
  }

  at(slot: Slot): KnownSound | undefined {
    return this.bySlot.get(slot);
  }

  put(slot: Slot, sound: KnownSound): void {
    const slots = this.byCrc.get(sound.crc) ?? [];
    slots.push(slot);
    this.byCrc.set(sound.crc, slots);
    this.bySlot.set(slot, sound);
  }

  take(slot: Slot): void {
    this.bySlot.delete(slot);
  }

  /** Lowest first. */
  slotsHolding(sound: SoundInfo): Slot[] {
    return (this.byCrc.get(sound.crc) ?? [])
      .filter(slot => sameSound(this.at(slot), sound))
      .sort((a, b) => a - b);
  }
}
