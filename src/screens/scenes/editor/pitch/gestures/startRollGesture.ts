import type {
  Interaction,
  Pointer,
} from '../../../../../components/timeline/interaction';
import { buildGrid } from '../../../../../music/notes/grid';
import type { Note } from '../../../../../music/project';
import type { Host } from '../../../../../services/Host';
import type { PitchTool } from '../../../../../state/editorTools';
import { toggleItem } from '../../../../../types/toggleItem';
import { addNote } from '../cursorCommands';
import type { RollEditor } from '../RollEditor';
import { findNoteHit, type NoteHit } from '../rollGeometry';
import { startDraw } from './draw';
import { startErase } from './erase';
import { startMarquee } from './marquee';
import { startMove } from './move';
import { getPointerCell } from './pointerCell';
import { startResize } from './resize';

type GestureHost = Pick<Host, 'modifiers' | 'haptic'>;

function toggleNote({ selection, selectNotes }: RollEditor, note: Note): void {
  selectNotes(toggleItem(selection, note));
}

function startNoteDrag(
  editor: RollEditor,
  { note, edge }: NoteHit,
  origin: Pointer,
  isCopy: boolean,
): Interaction {
  const notes = editor.selection.includes(note) ? editor.selection : [note];
  return edge
    ? startResize(editor, notes, note, edge, origin)
    : startMove(editor, notes, note, origin, isCopy);
}

function startBackgroundGesture(
  editor: RollEditor,
  tool: PitchTool,
  host: GestureHost,
  origin: Pointer,
): Interaction {
  const { shift, command } = host.modifiers();
  if (tool === 'select' || shift || command) {
    return startMarquee(editor, origin, shift ? editor.selection : []);
  }
  if (!origin.isTouch) {
    return startDraw(editor, origin);
  }
  // There is no `onDrag`, so one finger scrolls.
  return {
    onTap: () => addNote(editor, getPointerCell(editor, origin)),
    onLongPress: () => {
      host.haptic();
      return startDraw(editor, origin);
    },
  };
}

/** Chooses the gesture for a press on the roll. Alt turns snap off, and Command or Control drags a copy. */
export function startRollGesture(
  snappedEditor: RollEditor,
  tool: PitchTool,
  host: GestureHost,
  origin: Pointer,
): Interaction {
  const { shift, command, alt } = host.modifiers();
  const editor = alt
    ? { ...snappedEditor, grid: buildGrid('off', snappedEditor.signature) }
    : snappedEditor;
  if (tool === 'erase') {
    return startErase(editor, origin);
  }
  const hit = findNoteHit(editor.notes, editor.selection, origin);
  if (!hit) {
    return startBackgroundGesture(editor, tool, host, origin);
  }
  const drag = startNoteDrag(editor, hit, origin, command);
  if (hit.isHandle) {
    // A handle covers the neighbouring cells, which must still take taps.
    return {
      ...drag,
      onTap: startBackgroundGesture(editor, tool, host, origin).onTap,
    };
  }

  const { note } = hit;
  editor.auditionNote(note.pitch, note.velocity);
  if (shift || command || (origin.isTouch && tool === 'select')) {
    return { ...drag, onTap: () => toggleNote(editor, note) };
  }
  return {
    ...drag,
    onTap: () => editor.selectNotes([note]),
    onDoubleTap: () =>
      editor.stageEdit({ verb: 'Removed', before: [note], after: [] }),
  };
}
