import type { PadNumber } from '../../types/ids';
import type { MidiPitch, Ticks } from '../../types/units';
import { PADS_PER_GROUP } from '../limits';
import { eventsBetween, isNote } from '../patterns';
import type { Note, Pattern, TimeSignature } from '../project';
import { TICKS_PER_STEP, ticksPerBar } from '../time';
import { groupIntoVoices, type Voice } from './ratchets';
import { countSteps, findNearestStep } from './stepGrid';

export interface StepAddress {
  pad: PadNumber;
  /** Zero-based index into the pattern. */
  step: number;
}

/** The editable values of a step. For a chord they are those of its first note. */
export interface StepValues {
  velocity: number;
  pitch: MidiPitch;
  length: Ticks;
  /** The number of hits, from 1 to `MAX_RATCHET`. */
  ratchet: number;
  /** The distance from the grid. Negative is early. */
  offset: Ticks;
}

/** The notes that one pad plays on one step. */
export interface StepCell extends StepAddress, StepValues {
  voices: readonly Voice[];
}

export function isSameAddress(a: StepAddress, b: StepAddress): boolean {
  return a.pad === b.pad && a.step === b.step;
}

/** A pattern viewed as pads by steps. A lookup reads only the events near its step. */
export class StepMatrix {
  readonly stepCount: number;
  /** Notes from this tick on are silent, and belong to no cell. */
  readonly endTick: Ticks;

  constructor(
    private readonly pattern: Pattern,
    signature: TimeSignature,
  ) {
    this.stepCount = countSteps(pattern.bars, signature);
    this.endTick = Math.min(
      Math.ceil(pattern.bars * ticksPerBar(signature)),
      this.stepCount * TICKS_PER_STEP,
    );
  }

  hasAddress({ pad, step }: StepAddress): boolean {
    return (
      pad >= 1 && pad <= PADS_PER_GROUP && step >= 0 && step < this.stepCount
    );
  }

  /** Null for an empty step. */
  getCell({ pad, step }: StepAddress): StepCell | null {
    // A note played early starts within the previous step's ticks.
    const voices = [step - 1, step]
      .flatMap(index => groupIntoVoices(this.getNotesWithinStep(pad, index)))
      .filter(([firstHit]) => this.findStep(firstHit.tick) === step);
    if (voices.length === 0) {
      return null;
    }
    const { tick, velocity, pitch, length } = voices[0][0];
    const ratchet = Math.max(...voices.map(voice => voice.length));
    const offset = tick - step * TICKS_PER_STEP;
    return { pad, step, voices, velocity, pitch, length, ratchet, offset };
  }

  /** The step that shows a note starting at `tick`. */
  findStep(tick: Ticks): number {
    return Math.min(findNearestStep(tick), this.stepCount - 1);
  }

  /** The first empty cell reached from `start` by repeatedly adding `delta`. */
  findEmptyAddress(start: StepAddress, delta: StepAddress): StepAddress | null {
    let address = start;
    do {
      address = {
        pad: address.pad + delta.pad,
        step: address.step + delta.step,
      };
    } while (this.getCell(address));
    return this.hasAddress(address) ? address : null;
  }

  private getNotesWithinStep(pad: PadNumber, step: number): Note[] {
    const from = step * TICKS_PER_STEP;
    const to = Math.min(from + TICKS_PER_STEP, this.endTick);
    return eventsBetween(this.pattern.events, from, to)
      .filter(isNote)
      .filter(note => note.pad === pad);
  }
}
