import { clamp } from '../../../../music/limits';
import { floorToGrid, getCellDistance } from '../../../../music/notes/grid';
import { transposeNotes } from '../../../../music/notes/transforms';
import { indexAtTick } from '../../../../music/patterns';
import type { Cell, RollEditor } from './RollEditor';

/** The cursor, or where it would appear: on the selection, the first note or the pad's root. */
export function getCursorCell({
  cursor,
  selection,
  notes,
  rootPitch,
}: RollEditor): Cell {
  const { tick, pitch } = cursor ??
    selection[0] ??
    notes[0] ?? { tick: 0, pitch: rootPitch };
  return { tick, pitch };
}

export function addNote(editor: RollEditor, cell: Cell): void {
  const note = editor.createNote(cell);
  editor.stageEdit({ verb: 'Added', before: [], after: [note] });
  editor.auditionNote(note.pitch, note.velocity);
}

export function moveCursorInTime(editor: RollEditor, direction: number): void {
  const { cellGrid, endTick } = editor;
  const cell = getCursorCell(editor);
  const tick = clamp(
    cell.tick + getCellDistance(cell.tick, direction, cellGrid),
    0,
    endTick - 1,
  );
  editor.setCursor({ ...cell, tick: floorToGrid(tick, cellGrid) });
}

export function moveCursorInPitch(editor: RollEditor, direction: number): void {
  const note = editor.createNote(getCursorCell(editor));
  const [{ tick, pitch }] = transposeNotes(
    [note],
    direction,
    editor.allowedPitches,
  );
  editor.setCursor({ tick, pitch });
}

/** Selects the note under the cursor, or adds one there and keeps the cursor. */
export function activateCursor(editor: RollEditor): void {
  const cell = getCursorCell(editor);
  const note = editor.notes.find(
    ({ tick, length, pitch }) =>
      pitch === cell.pitch &&
      tick <= cell.tick &&
      cell.tick < tick + Math.max(length, 1),
  );
  if (note) {
    editor.selectNotes([note]);
  } else {
    addNote(editor, cell);
    editor.setCursor(cell);
  }
}

function findAdjacentIndex(
  { notes, selection, cursor }: RollEditor,
  direction: number,
): number {
  if (selection.length === 0) {
    return indexAtTick(notes, cursor?.tick ?? 0) - (direction > 0 ? 0 : 1);
  }
  return (
    notes.indexOf(selection[direction > 0 ? selection.length - 1 : 0]) +
    direction
  );
}

export function selectAdjacentNote(
  editor: RollEditor,
  direction: number,
  extendsSelection: boolean,
): void {
  const note = editor.notes[findAdjacentIndex(editor, direction)];
  if (note) {
    editor.selectNotes(extendsSelection ? [...editor.selection, note] : [note]);
    editor.revealRequests.emit(note);
    editor.auditionNote(note.pitch, note.velocity);
  }
}
