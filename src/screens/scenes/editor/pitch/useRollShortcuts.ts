import type { RefObject } from 'react';
import type { View } from 'react-native';
import { useShortcuts, type Shortcut } from '../../../../hooks/useShortcuts';
import type { NoteEdge } from '../../../../music/notes/transforms';
import type { KeyPress } from '../../../../services/Host';
import { getKeyDirection } from '../tools/keyDirection';
import {
  activateCursor,
  getCursorCell,
  moveCursorInPitch,
  moveCursorInTime,
  selectAdjacentNote,
} from './cursorCommands';
import type { RollEditor } from './RollEditor';
import {
  buildCellMoveEdit,
  buildTickMoveEdit,
  buildOctaveEdit,
  buildResizeEdit,
  buildTransposeEdit,
  buildVelocityEdit,
  stageAndAudition,
  stageAndReveal,
} from './selectionEdits';
import type { NoteCommands } from './useNoteCommands';

const VELOCITY_STEP = 8;

export function useRollShortcuts(
  editor: RollEditor,
  commands: NoteCommands,
  surfaceRef: RefObject<View | null>,
): void {
  const hasSelection = editor.selection.length > 0;

  function moveInTime(press: KeyPress): void {
    if (hasSelection) {
      stageAndReveal(editor, buildCellMoveEdit(editor, getKeyDirection(press)));
    } else {
      moveCursorInTime(editor, getKeyDirection(press));
    }
  }

  function moveInPitch(press: KeyPress): void {
    if (hasSelection) {
      stageAndAudition(
        editor,
        buildTransposeEdit(editor, getKeyDirection(press)),
      );
    } else {
      moveCursorInPitch(editor, getKeyDirection(press));
    }
  }

  function moveEdge(edge: NoteEdge, press: KeyPress): void {
    const { step } = editor.cellGrid;
    editor.stageEdit(
      buildResizeEdit(editor, edge, getKeyDirection(press) * step, step),
    );
  }

  const shortcuts: Omit<Shortcut, 'section'>[] = [
    {
      keys: ['ArrowLeft', 'ArrowRight'],
      label: 'Move the notes, or the cursor',
      run: moveInTime,
    },
    {
      keys: ['ArrowUp', 'ArrowDown'],
      label: 'Transpose the notes, or move the cursor',
      run: moveInPitch,
    },
    {
      keys: ['Shift+ArrowUp', 'Shift+ArrowDown'],
      label: 'Transpose by an octave',
      run: press =>
        stageAndAudition(
          editor,
          buildOctaveEdit(editor, getKeyDirection(press)),
        ),
    },
    {
      keys: ['Alt+ArrowLeft', 'Alt+ArrowRight'],
      label: 'Nudge by a tick',
      run: press =>
        editor.stageEdit(buildTickMoveEdit(editor, getKeyDirection(press))),
    },
    {
      keys: [',', '.'],
      label: 'Shorter or longer',
      run: press => moveEdge('end', press),
    },
    {
      keys: ['<', '>'],
      label: 'Start earlier or later',
      run: press => moveEdge('start', press),
    },
    {
      keys: ['[', ']'],
      label: 'Softer or louder',
      run: press =>
        stageAndAudition(
          editor,
          buildVelocityEdit(editor, getKeyDirection(press) * VELOCITY_STEP),
        ),
    },
    {
      keys: 'Enter',
      label: 'Add or select a note at the cursor',
      run: () => activateCursor(editor),
    },
    {
      keys: ['N', 'Shift+N'],
      label: 'Select the next or previous note',
      run: ({ shift }) => selectAdjacentNote(editor, shift ? -1 : 1, false),
    },
    {
      keys: ['Shift+ArrowLeft', 'Shift+ArrowRight'],
      label: 'Extend the selection',
      run: press => selectAdjacentNote(editor, getKeyDirection(press), true),
    },
    { keys: 'Mod+A', label: 'Select all', run: commands.selectAll },
    {
      keys: 'Escape',
      label: 'Select none',
      run: () => editor.setCursor(getCursorCell(editor)),
    },
    { keys: 'Mod+C', label: 'Copy', run: commands.copySelection },
    { keys: 'Mod+X', label: 'Cut', run: commands.cutSelection },
    { keys: 'Mod+V', label: 'Paste', run: commands.pasteClipboard },
    { keys: 'Mod+D', label: 'Duplicate', run: commands.duplicateSelection },
    {
      keys: ['Delete', 'Backspace'],
      label: 'Delete',
      run: commands.removeSelection,
    },
    { keys: 'Q', label: 'Quantise', run: commands.quantiseSelection },
  ];
  useShortcuts(
    shortcuts.map(shortcut => ({
      ...shortcut,
      section: 'Pitch',
      run: press => {
        // Otherwise the next arrow key would go to the control that was last clicked.
        surfaceRef.current?.focus();
        shortcut.run(press);
      },
    })),
  );
}
