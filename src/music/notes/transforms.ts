import { AppError } from '../../types/errors';
import type { PadNumber } from '../../types/ids';
import type { MidiPitch, Ticks } from '../../types/units';
import { clamp, LAST_TICK, MAX_VELOCITY } from '../limits';
import type { Note } from '../project';

// Each transform returns one note per input note, in the same order.

export type NoteEdge = 'start' | 'end';

interface TickBounds {
  firstStart: Ticks;
  lastStart: Ticks;
  lastEnd: Ticks;
}

export function getTickBounds(notes: readonly Note[]): TickBounds {
  const bounds = { firstStart: LAST_TICK, lastStart: 0, lastEnd: 0 };
  for (const { tick, length } of notes) {
    bounds.firstStart = Math.min(bounds.firstStart, tick);
    bounds.lastStart = Math.max(bounds.lastStart, tick);
    bounds.lastEnd = Math.max(bounds.lastEnd, tick + length);
  }
  return bounds;
}

/** Limits `distance` so that every note still starts at or after 0 and before `endTick`. */
export function clampShift(
  notes: readonly Note[],
  distance: Ticks,
  endTick: Ticks,
): Ticks {
  const { firstStart, lastStart } = getTickBounds(notes);
  return clamp(distance, -firstStart, endTick - 1 - lastStart);
}

/** Shifts all notes by the same distance, stopping at the pattern's edges. */
export function shiftNotes(
  notes: readonly Note[],
  distance: Ticks,
  endTick: Ticks,
): Note[] {
  const shift = clampShift(notes, distance, endTick);
  return notes.map(note => ({ ...note, tick: note.tick + shift }));
}

/** The index of `pitch` in ascending `pitches`. A pitch between two entries gets a half index. */
export function getScaleIndex(
  pitches: readonly MidiPitch[],
  pitch: MidiPitch,
): number {
  const index = pitches.findIndex(candidate => candidate >= pitch);
  if (index < 0) {
    return pitches.length - 0.5;
  }
  return pitches[index] === pitch ? index : index - 0.5;
}

/** Moves all notes `stepCount` entries along ascending `pitches`, stopping at either end. */
export function transposeNotes(
  notes: readonly Note[],
  stepCount: number,
  pitches: readonly MidiPitch[],
): readonly Note[] {
  // A note outside the scale spends its first step entering it.
  const roundIndex = stepCount > 0 ? Math.floor : Math.ceil;
  const indices = notes.map(note =>
    roundIndex(getScaleIndex(pitches, note.pitch)),
  );
  const steps = indices.reduce(
    (limited, index) =>
      stepCount > 0
        ? Math.min(limited, pitches.length - 1 - index)
        : Math.max(limited, -index),
    stepCount,
  );
  if (steps === 0) {
    return notes;
  }
  return notes.map((note, noteIndex) => ({
    ...note,
    pitch: pitches[indices[noteIndex] + steps],
  }));
}

/** Moves one edge of each note. None becomes shorter than `minLength` unless it already was. */
export function resizeNotes(
  notes: readonly Note[],
  edge: NoteEdge,
  distance: Ticks,
  minLength: Ticks,
  endTick: Ticks,
): Note[] {
  return notes.map(note => {
    const shortest = Math.min(minLength, note.length);
    if (edge === 'end') {
      return {
        ...note,
        length: clamp(note.length + distance, shortest, LAST_TICK),
      };
    }
    const noteEnd = note.tick + note.length;
    const earliest = Math.max(0, noteEnd - LAST_TICK);
    const tick = clamp(
      note.tick + distance,
      earliest,
      Math.min(noteEnd - shortest, endTick - 1),
    );
    return { ...note, tick, length: noteEnd - tick };
  });
}

export function offsetVelocities(
  notes: readonly Note[],
  delta: number,
): Note[] {
  return notes.map(note => ({
    ...note,
    velocity: clamp(note.velocity + delta, 1, MAX_VELOCITY),
  }));
}

/** Copies notes to `pad` so that the first starts at `tick`. Throws if any would start at or after `endTick`. */
export function copyNotesTo(
  notes: readonly Note[],
  pad: PadNumber,
  tick: Ticks,
  endTick: Ticks,
): Note[] {
  const { firstStart, lastStart } = getTickBounds(notes);
  if (tick + lastStart - firstStart >= endTick) {
    throw new AppError(
      'limit',
      'Those notes would run past the end of the pattern. Add bars to it, or choose an earlier spot.',
    );
  }
  return notes.map(note => ({
    ...note,
    pad,
    tick: note.tick - firstStart + tick,
    spare: 0,
  }));
}
