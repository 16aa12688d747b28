import { padName } from '../../music/pads';
import type { PlayedNote } from '../../music/recording/take';
import { TICKS_PER_STEP } from '../../music/time';
import type { PadId } from '../../types/ids';
import type { Milliseconds, Ticks } from '../../types/units';
import { LoopClock } from './LoopClock';

/** A hit this far ahead of the first downbeat is meant for it. Earlier ones belong to the count-in. */
const MAX_ANTICIPATION: Ticks = TICKS_PER_STEP / 2;

interface HeldPad {
  pad: PadId;
  velocity: number;
  position: Ticks;
}

/** Pairs pad presses and releases into notes. */
export class PlayedNotes {
  /** Replaced, never mutated, when a note ends. */
  notes: readonly PlayedNote[] = [];
  private readonly heldPads = new Map<string, HeldPad>();

  constructor(readonly loopClock: LoopClock) {}

  pressPad(pad: PadId, velocity: number, time: Milliseconds): void {
    this.releasePad(pad, time);
    const position = Math.round(this.loopClock.getPosition(time));
    if (position > -MAX_ANTICIPATION) {
      this.heldPads.set(padName(pad), { pad, velocity, position });
    }
  }

  releasePad(pad: PadId, time: Milliseconds): void {
    const heldPad = this.heldPads.get(padName(pad));
    if (!heldPad) {
      return;
    }
    this.heldPads.delete(padName(pad));
    const { position, velocity } = heldPad;
    const tick = this.loopClock.wrapPosition(position);
    const length = Math.round(this.loopClock.getPosition(time)) - position;
    this.notes = [...this.notes, { pad, tick, length, velocity }];
  }

  releaseAllPads(time: Milliseconds): void {
    this.heldPads.forEach(({ pad }) => this.releasePad(pad, time));
  }
}
