import { getCellDistance } from '../../../../music/notes/grid';
import type { NoteEdit } from '../../../../music/notes/noteEdit';
import { getPitchRange } from '../../../../music/notes/patternIndex';
import {
  clampShift,
  offsetVelocities,
  resizeNotes,
  shiftNotes,
  transposeNotes,
  type NoteEdge,
} from '../../../../music/notes/transforms';
import { MAX_PITCH } from '../../../../music/limits';
import type { Ticks } from '../../../../types/units';
import type { RollEditor } from './RollEditor';

// Edits of the selected notes, shared by the keyboard and the inspector.

export const VELOCITY_VERB = 'Set the velocity of';
const SEMITONES_PER_OCTAVE = 12;

export function buildNudgeEdit(
  { selection, endTick }: RollEditor,
  distance: Ticks,
): NoteEdit {
  return {
    verb: 'Nudged',
    before: selection,
    after: shiftNotes(selection, distance, endTick),
  };
}

/** Moves by one grid cell, or not at all if a note would leave the pattern. */
export function buildCellMoveEdit(
  { selection, cellGrid, endTick }: RollEditor,
  direction: number,
): NoteEdit {
  const distance = getCellDistance(selection[0].tick, direction, cellGrid);
  const fits = clampShift(selection, distance, endTick) === distance;
  return {
    verb: 'Moved',
    before: selection,
    after: fits ? shiftNotes(selection, distance, endTick) : selection,
  };
}

export function buildTransposeEdit(
  { selection, allowedPitches }: RollEditor,
  stepCount: number,
): NoteEdit {
  return {
    verb: 'Transposed',
    before: selection,
    after: transposeNotes(selection, stepCount, allowedPitches),
  };
}

/** Transposes by one octave, or not at all if a note would leave the MIDI range. */
export function buildOctaveEdit(
  { selection }: RollEditor,
  direction: number,
): NoteEdit {
  const transposed = selection.map(note => ({
    ...note,
    pitch: note.pitch + direction * SEMITONES_PER_OCTAVE,
  }));
  const { lowest, highest } = getPitchRange(transposed);
  return {
    verb: 'Transposed',
    before: selection,
    after: lowest >= 0 && highest <= MAX_PITCH ? transposed : selection,
  };
}

export function buildResizeEdit(
  { selection, endTick }: RollEditor,
  edge: NoteEdge,
  distance: Ticks,
  minLength: Ticks,
): NoteEdit {
  return {
    verb: 'Resized',
    before: selection,
    after: resizeNotes(selection, edge, distance, minLength, endTick),
  };
}

export function buildVelocityEdit(
  { selection }: RollEditor,
  delta: number,
): NoteEdit {
  return {
    verb: VELOCITY_VERB,
    before: selection,
    after: offsetVelocities(selection, delta),
  };
}

/** Unlike a drag, a command can move notes out of view, so the view follows them. */
export function stageAndReveal(editor: RollEditor, edit: NoteEdit): void {
  editor.stageEdit(edit);
  if (edit.after.length > 0) {
    editor.revealRequests.emit(edit.after[0]);
  }
}

export function stageAndAudition(editor: RollEditor, edit: NoteEdit): void {
  stageAndReveal(editor, edit);
  const [firstNote] = edit.after;
  if (firstNote) {
    editor.auditionNote(firstNote.pitch, firstNote.velocity);
  }
}
