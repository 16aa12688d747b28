import type { Slot } from '../../types/ids';
import type { SoundInfo } from '../sound';
import { type KnownSound, isSameSound } from './isSameSound';

/** Sounds by slot, indexed by CRC so that duplicates are found without a scan. */
export class SoundIndex {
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

  delete(slot: Slot): void {
    this.bySlot.delete(slot);
  }

  /** In ascending order. */
  findMatchingSlots(sound: SoundInfo): Slot[] {
    return (this.byCrc.get(sound.crc) ?? [])
      .filter(slot => isSameSound(this.at(slot), sound))
      .sort((a, b) => a - b);
  }
}
