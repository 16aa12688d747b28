import {
  activateCursor,
  moveCursorInTime,
  selectAdjacentNote,
} from './cursorCommands';
import type { RollEditor } from './RollEditor';

/** A screen reader cannot aim at the grid. These reach every note, and the inspector edits it. */
const COMMANDS: Record<string, (editor: RollEditor) => void> = {
  'Next note': editor => selectAdjacentNote(editor, 1, false),
  'Previous note': editor => selectAdjacentNote(editor, -1, false),
  'Next step': editor => moveCursorInTime(editor, 1),
  'Previous step': editor => moveCursorInTime(editor, -1),
  'Add a note on this step': activateCursor,
};

export const SCREEN_READER_ACTIONS = Object.keys(COMMANDS).map(name => ({
  name,
  label: name,
}));

export function runScreenReaderAction(
  editor: RollEditor,
  actionName: string,
): void {
  COMMANDS[actionName]?.(editor);
}
