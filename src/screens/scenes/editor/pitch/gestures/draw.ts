import type {
  Interaction,
  Pointer,
} from '../../../../../components/timeline/interaction';
import { clamp, LAST_TICK } from '../../../../../music/limits';
import { getNextGridTick } from '../../../../../music/notes/grid';
import {
  formatNoteLength,
  type NoteEdit,
} from '../../../../../music/notes/noteEdit';
import { pitchName } from '../../../../../music/scales';
import type { RollEditor } from '../RollEditor';
import { getPointerCell } from './pointerCell';

/** Adds a note at `origin`. Dragging sets its length. */
export function startDraw(editor: RollEditor, origin: Pointer): Interaction {
  let note = editor.createNote(getPointerCell(editor, origin));
  const buildEdit = (): NoteEdit => ({
    verb: 'Added',
    before: [],
    after: [note],
  });
  const showNote = (): void =>
    editor.overlay.set({
      edit: buildEdit(),
      readout: `${pitchName(note.pitch)} · ${formatNoteLength(note.length)}`,
    });
  const stageNote = (): void => editor.stageEdit(buildEdit());

  editor.auditionNote(note.pitch, note.velocity);
  showNote();
  return {
    onDrag: pointer => {
      const noteEnd = getNextGridTick(
        clamp(pointer.x, note.tick, editor.endTick - 1),
        editor.grid,
      );
      note = { ...note, length: Math.min(noteEnd - note.tick, LAST_TICK) };
      showNote();
    },
    onTap: stageNote,
    onDrop: stageNote,
    onFinalize: editor.overlay.clear,
  };
}
