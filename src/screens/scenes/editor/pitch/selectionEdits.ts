import { OCTAVE } from '../../../../music/chords/chords';
import { getCellDistance } from '../../../../music/notes/grid';
import { getNoteKey, type NoteEdit } from '../../../../music/notes/noteEdit';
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
import type { Note } from '../../../../music/project';
import type { Ticks } from '../../../../types/units';
import type { RollEditor } from './RollEditor';

// Edits of the selected notes, shared by the keyboard and the inspector.

export const VELOCITY_VERB = 'Set the velocity of';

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

/**
 * Repeats `moveOnce` until no selected note lands on an unselected one, which it would replace.
 * `moveOnce` returns its input when it cannot move; the selection then stays where it is.
 */
function buildSkippingEdit(
  { notes, selection }: RollEditor,
  verb: string,
  moveOnce: (notes: readonly Note[]) => readonly Note[],
): NoteEdit {
  const occupiedKeys = new Set(notes.map(getNoteKey));
  selection.forEach(note => occupiedKeys.delete(getNoteKey(note)));
  let previous = selection;
  let moved = moveOnce(selection);
  while (
    moved !== previous &&
    moved.some(note => occupiedKeys.has(getNoteKey(note)))
  ) {
    previous = moved;
    moved = moveOnce(moved);
  }
  return {
    verb,
    before: selection,
    after: moved === previous ? selection : moved,
  };
}

function shiftIfInRange(
  notes: readonly Note[],
  distance: Ticks,
  endTick: Ticks,
): readonly Note[] {
  return clampShift(notes, distance, endTick) === distance
    ? shiftNotes(notes, distance, endTick)
    : notes;
}

export function buildTickMoveEdit(
  editor: RollEditor,
  direction: number,
): NoteEdit {
  return buildSkippingEdit(editor, 'Nudged', notes =>
    shiftIfInRange(notes, direction, editor.endTick),
  );
}

/** Requires a selection. */
export function buildCellMoveEdit(
  editor: RollEditor,
  direction: number,
): NoteEdit {
  const { cellGrid, endTick } = editor;
  return buildSkippingEdit(editor, 'Moved', notes =>
    shiftIfInRange(
      notes,
      getCellDistance(notes[0].tick, direction, cellGrid),
      endTick,
    ),
  );
}

export function buildTransposeEdit(
  editor: RollEditor,
  direction: number,
): NoteEdit {
  return buildSkippingEdit(editor, 'Transposed', notes =>
    transposeNotes(notes, direction, editor.allowedPitches),
  );
}

export function buildOctaveEdit(
  editor: RollEditor,
  direction: number,
): NoteEdit {
  return buildSkippingEdit(editor, 'Transposed', notes => {
    const transposed = notes.map(note => ({
      ...note,
      pitch: note.pitch + direction * OCTAVE,
    }));
    const { lowest, highest } = getPitchRange(transposed);
    return lowest >= 0 && highest <= MAX_PITCH ? transposed : notes;
  });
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
