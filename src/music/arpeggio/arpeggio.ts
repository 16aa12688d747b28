import type { MidiPitch, Ticks } from '../../types/units';
import { OCTAVE } from '../chords/chords';
import { MAX_PITCH } from '../limits';
import { buildGrid } from '../notes/grid';
import { FOUR_FOUR } from '../time';

export const ARPEGGIO_MODES = [
  'up',
  'down',
  'updown',
  'random',
  'stack',
] as const;
export const ARPEGGIO_RATES = [
  '1/4',
  '1/8',
  '1/8T',
  '1/16',
  '1/16T',
  '1/32',
] as const;
export const MAX_ARPEGGIO_OCTAVES = 3;

export type ArpeggioMode = (typeof ARPEGGIO_MODES)[number];
export type ArpeggioRate = (typeof ARPEGGIO_RATES)[number];

export interface ArpeggioSettings {
  mode: ArpeggioMode;
  rate: ArpeggioRate;
  octaveCount: number;
}

export interface ChordNote {
  pitch: MidiPitch;
  velocity: number;
}

export function getStepTicks(rate: ArpeggioRate): Ticks {
  return buildGrid(rate, FOUR_FOUR).step;
}

function transposeNotes(
  notes: readonly ChordNote[],
  octaves: number,
): ChordNote[] {
  return notes
    .map(note => ({ ...note, pitch: note.pitch + octaves * OCTAVE }))
    .filter(note => note.pitch <= MAX_PITCH);
}

/** `notes` in every octave, ascending, with each pitch once. */
function expandOctaves(
  notes: readonly ChordNote[],
  octaveCount: number,
): ChordNote[] {
  const copies = Array.from({ length: octaveCount }, (_, octave) =>
    transposeNotes(notes, octave),
  );
  const notesByPitch = new Map(copies.flat().map(note => [note.pitch, note]));
  return [...notesByPitch.values()].sort((a, b) => a.pitch - b.pitch);
}

function getNoteIndex(
  mode: Exclude<ArpeggioMode, 'stack'>,
  stepIndex: number,
  noteCount: number,
): number {
  switch (mode) {
    case 'up':
      return stepIndex % noteCount;
    case 'down':
      return noteCount - 1 - (stepIndex % noteCount);
    case 'updown': {
      // The highest and lowest notes are not repeated at the turns.
      const period = Math.max(1, 2 * noteCount - 2);
      return Math.min(stepIndex % period, period - (stepIndex % period));
    }
    case 'random':
      return Math.floor(Math.random() * noteCount);
  }
}

/** The notes of one step. Stack plays the whole chord, one octave higher on each step. `notes` must not be empty. */
export function getStepNotes(
  notes: readonly ChordNote[],
  { mode, octaveCount }: ArpeggioSettings,
  stepIndex: number,
): readonly ChordNote[] {
  if (mode === 'stack') {
    const transposed = transposeNotes(notes, stepIndex % octaveCount);
    return transposed.length === notes.length ? transposed : notes;
  }
  const sequence = expandOctaves(notes, octaveCount);
  return [sequence[getNoteIndex(mode, stepIndex, sequence.length)]];
}
