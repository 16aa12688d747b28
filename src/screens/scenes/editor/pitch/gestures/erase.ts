import type {
  Interaction,
  Pointer,
} from '../../../../../components/timeline/interaction';
import type { NoteEdit } from '../../../../../music/notes/noteEdit';
import type { RollEditor } from '../RollEditor';
import { findNoteHit, intersectsSegment } from '../rollGeometry';

/** Removes every note that the pointer touches or crosses, as one edit. */
export function startErase(editor: RollEditor, origin: Pointer): Interaction {
  const hit = findNoteHit(editor.notes, [], origin);
  const erased = new Set(hit ? [hit.note] : []);
  let previous = origin;
  const buildEdit = (): NoteEdit => ({
    verb: 'Removed',
    before: [...erased],
    after: [],
  });
  const stageRemoval = (): void => editor.stageEdit(buildEdit());

  editor.overlay.set({ edit: buildEdit() });
  return {
    onDrag: pointer => {
      for (const note of editor.notes) {
        if (intersectsSegment(note, previous, pointer)) {
          erased.add(note);
        }
      }
      previous = pointer;
      editor.overlay.set({ edit: buildEdit() });
    },
    onTap: stageRemoval,
    onDrop: stageRemoval,
    onFinalize: editor.overlay.clear,
  };
}
