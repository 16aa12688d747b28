import type {
  Interaction,
  Pointer,
} from '../../../../../components/timeline/interaction';
import { roundToGrid } from '../../../../../music/notes/grid';
import {
  formatNoteLength,
  type NoteEdit,
} from '../../../../../music/notes/noteEdit';
import {
  resizeNotes,
  type NoteEdge,
} from '../../../../../music/notes/transforms';
import type { Note } from '../../../../../music/project';
import type { RollEditor } from '../RollEditor';

/** Drags `edge` of `grabbed` to the grid, and that edge of the other `notes` by the same distance. */
export function startResize(
  editor: RollEditor,
  notes: readonly Note[],
  grabbed: Note,
  edge: NoteEdge,
  origin: Pointer,
): Interaction {
  const { grid, endTick } = editor;
  const edgeTick =
    edge === 'start' ? grabbed.tick : grabbed.tick + grabbed.length;
  let edit: NoteEdit = { verb: 'Resized', before: notes, after: notes };
  return {
    onDrag: pointer => {
      const distance =
        roundToGrid(edgeTick + pointer.x - origin.x, grid) - edgeTick;
      edit = {
        ...edit,
        after: resizeNotes(notes, edge, distance, grid.step, endTick),
      };
      editor.overlay.set({
        edit,
        readout: formatNoteLength(edit.after[notes.indexOf(grabbed)].length),
      });
    },
    onDrop: () => editor.stageEdit(edit),
    onFinalize: editor.overlay.clear,
  };
}
