import { sortDistinct } from '../../types/numbers';
import type { MidiPitch } from '../../types/units';
import { MAX_PITCH } from '../limits';

export const OCTAVE = 12;
/** The range of a custom interval: the root's octave, and two on each side. */
export const MIN_INTERVAL = -2 * OCTAVE;
export const MAX_INTERVAL = 3 * OCTAVE - 1;
export const TRIADS = ['major', 'minor', 'suspended', 'diminished'] as const;
export const EXTENSIONS = ['sixth', 'seventh', 'ninth'] as const;

export type Triad = (typeof TRIADS)[number];
export type Extension = (typeof EXTENSIONS)[number];
export type ChordButton = Triad | Extension;
/** Semitones from the root, ascending and distinct. Negative ones lie below it. */
export type Intervals = readonly number[];
export type ButtonIntervals = Record<ChordButton, Intervals>;

export interface ChordChoice {
  /** Null plays single notes, and ignores `extension`. */
  triad: Triad | null;
  extension: Extension | null;
}

export const DEFAULT_INTERVALS: ButtonIntervals = {
  major: [0, 4, 7],
  minor: [0, 3, 7],
  suspended: [0, 5, 7],
  diminished: [0, 3, 6],
  sixth: [9],
  seventh: [10],
  ninth: [14],
};

export function isChordButton(id: string): id is ChordButton {
  return Object.keys(DEFAULT_INTERVALS).includes(id);
}

/** From 0 to 11, also for a negative `interval`. */
export function getPitchClass(interval: number): number {
  return ((interval % OCTAVE) + OCTAVE) % OCTAVE;
}

/** Adds or removes `interval`. The last one is never removed, since a button must play something. */
export function toggleInterval(
  intervals: Intervals,
  interval: number,
): Intervals {
  const others = intervals.filter(other => other !== interval);
  const isRemovable = intervals.includes(interval) && others.length > 0;
  return isRemovable ? others : sortDistinct([...others, interval]);
}

export function getChordIntervals(
  { triad, extension }: ChordChoice,
  buttons: ButtonIntervals,
): Intervals {
  if (!triad) {
    return [0];
  }
  return sortDistinct([
    ...buttons[triad],
    ...(extension ? buttons[extension] : []),
  ]);
}

/** Raises the lowest pitch by as many octaves as it takes not to duplicate another. */
function invertChord([lowest, ...others]: MidiPitch[]): MidiPitch[] {
  let raised = lowest + OCTAVE;
  while (others.includes(raised)) {
    raised += OCTAVE;
  }
  return sortDistinct([...others, raised]);
}

/** The chord's pitches, ascending. Those outside the MIDI range are omitted. `intervals` must not be empty. */
export function buildChord(
  root: MidiPitch,
  intervals: Intervals,
  inversion: number,
): MidiPitch[] {
  let pitches = intervals.map(interval => root + interval);
  for (let index = 0; index < inversion; index++) {
    pitches = invertChord(pitches);
  }
  return pitches.filter(pitch => pitch >= 0 && pitch <= MAX_PITCH);
}

export function getOctaveRoot(octave: number): MidiPitch {
  return (octave + 1) * OCTAVE;
}
