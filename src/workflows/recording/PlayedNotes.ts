import { padName } from '../../music/pads';
import type { PlayedNote } from '../../music/recording/take';
import { TICKS_PER_STEP } from '../../music/time';
import type { PadId } from '../../types/ids';
import type { MidiPitch, Milliseconds, Ticks } from '../../types/units';
import { LoopClock } from './LoopClock';

/** A hit this far ahead of the first downbeat is meant for it. Earlier ones belong to the count-in. */
const MAX_ANTICIPATION: Ticks = TICKS_PER_STEP / 2;

interface HeldPad {
  pad: PadId;
  pitch?: MidiPitch;
  velocity: number;
  position: Ticks;
}

function getNoteKey(pad: PadId, pitch?: MidiPitch): string {
  return `${padName(pad)} ${pitch ?? 'root'}`;
}

/** Pairs pad presses and releases into notes. */
export class PlayedNotes {
  /** Replaced, never mutated, when a note ends. */
  notes: readonly PlayedNote[] = [];
  private readonly heldPads = new Map<string, HeldPad>();

  constructor(readonly loopClock: LoopClock) {}

  pressPad(
    pad: PadId,
    velocity: number,
    time: Milliseconds,
    pitch?: MidiPitch,
  ): void {
    this.releasePad(pad, time, pitch);
    const position = Math.round(this.loopClock.getPosition(time));
    if (position > -MAX_ANTICIPATION) {
      this.heldPads.set(getNoteKey(pad, pitch), {
        pad,
        pitch,
        velocity,
        position,
      });
    }
  }

  releasePad(pad: PadId, time: Milliseconds, pitch?: MidiPitch): void {
    const heldPad = this.heldPads.get(getNoteKey(pad, pitch));
    if (!heldPad) {
      return;
    }
    this.heldPads.delete(getNoteKey(pad, pitch));
    const { position, velocity } = heldPad;
    const tick = this.loopClock.wrapPosition(position);
    const length = Math.round(this.loopClock.getPosition(time)) - position;
    this.notes = [...this.notes, { pad, pitch, tick, length, velocity }];
  }

  releaseAllPads(time: Milliseconds): void {
    this.heldPads.forEach(({ pad, pitch }) =>
      this.releasePad(pad, time, pitch),
    );
  }
}
