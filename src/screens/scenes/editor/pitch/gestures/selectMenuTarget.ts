import type { Pointer } from '../../../../../components/timeline/interaction';
import type { RollEditor } from '../RollEditor';
import { findNoteHit } from '../rollGeometry';
import { getPointerCell } from './pointerCell';

/** Makes the note at `pointer`, or the selection that contains it, the menu's target. An empty cell becomes the paste position. */
export function selectMenuTarget(editor: RollEditor, pointer: Pointer): void {
  const hit = findNoteHit(editor.notes, editor.selection, pointer);
  if (!hit) {
    editor.setCursor(getPointerCell(editor, pointer));
  } else if (!editor.selection.includes(hit.note)) {
    editor.selectNotes([hit.note]);
  }
}
