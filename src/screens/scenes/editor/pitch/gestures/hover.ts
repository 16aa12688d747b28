import type { Pointer } from '../../../../../components/timeline/interaction';
import { formatTickPosition } from '../../../../../music/notes/editScope';
import { pitchName } from '../../../../../music/scales';
import type { MouseCursor } from '../../../../../services/Host';
import type { PitchTool } from '../../../../../state/editorTools';
import type { RollEditor, RollOverlay } from '../RollEditor';
import { findNoteHit, getNoteRegion } from '../rollGeometry';
import { getPointerCell } from './pointerCell';

/** Shows what a click at `pointer` would grab or add. */
export function getHoverOverlay(
  editor: RollEditor,
  tool: PitchTool,
  pointer: Pointer,
): RollOverlay | null {
  const hit = findNoteHit(editor.notes, editor.selection, pointer);
  if (!hit && tool !== 'draw') {
    return null;
  }
  const note = hit?.note ?? editor.createNote(getPointerCell(editor, pointer));
  return {
    region: getNoteRegion(note),
    hoveredEdge:
      hit?.edge && tool !== 'erase' ? { note, edge: hit.edge } : undefined,
    readout: `${pitchName(note.pitch)} · ${formatTickPosition(note.tick, editor.signature)}`,
  };
}

export function getRollCursor(
  editor: RollEditor,
  tool: PitchTool,
  pointer: Pointer,
): MouseCursor {
  const hit = findNoteHit(editor.notes, editor.selection, pointer);
  if (!hit) {
    return tool === 'select' ? 'crosshair' : 'auto';
  }
  if (tool === 'erase') {
    return 'pointer';
  }
  return hit.edge ? 'ew-resize' : 'move';
}
