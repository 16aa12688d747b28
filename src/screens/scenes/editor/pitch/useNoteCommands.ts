import { useEditorTools } from '../../../../hooks/useEditorTools';
import { useAppDispatch } from '../../../../hooks/useStore';
import {
  floorToGrid,
  getNextGridTick,
  roundToGrid,
} from '../../../../music/notes/grid';
import {
  convertToSwingPercent,
  quantiseNotes,
} from '../../../../music/notes/quantise';
import { copyNotesTo, getTickBounds } from '../../../../music/notes/transforms';
import type { Note, Project } from '../../../../music/project';
import { showFailure, showToast } from '../../../../state/toast';
import { count } from '../../../../text/quantities';
import type { Ticks } from '../../../../types/units';
import { getCursorCell } from './cursorCommands';
import type { RollEditor } from './RollEditor';
import { stageAndReveal } from './selectionEdits';

export interface NoteCommands {
  canPaste: boolean;
  swingPercent: number;
  selectAll: () => void;
  copySelection: () => void;
  cutSelection: () => void;
  /** Pastes at the cursor, else after the selection, else where the notes were copied from. */
  pasteClipboard: () => void;
  duplicateSelection: () => void;
  removeSelection: () => void;
  /** Quantises all of the pad's notes if none is selected. */
  quantiseSelection: () => void;
}

/** The first grid line at or after the selection's end, ignoring how far it was played off the grid. */
function getTickAfterSelection({ selection, grid }: RollEditor): Ticks {
  const { firstStart, lastStart, lastEnd } = getTickBounds(selection);
  const gridOffset = firstStart - roundToGrid(firstStart, grid);
  return getNextGridTick(Math.max(lastStart, lastEnd - 1) - gridOffset, grid);
}

export function useNoteCommands(
  editor: RollEditor,
  project: Project,
): NoteCommands {
  const { notes, selection, cursor, grid, cellGrid, endTick } = editor;
  const dispatch = useAppDispatch();
  const [tools, setTools] = useEditorTools();
  const { clipboard, strengthPercent } = tools;
  const swingPercent =
    tools.swingPercent ?? convertToSwingPercent(project.swing);

  /** Copies `source` to the grid line `gridTick`, keeping its offset from the grid. */
  function stageCopies(
    verb: string,
    source: readonly Note[],
    gridTick: Ticks | undefined,
  ): void {
    if (source.length === 0) {
      return;
    }
    const { firstStart } = getTickBounds(source);
    const distance =
      gridTick === undefined ? 0 : gridTick - roundToGrid(firstStart, grid);
    try {
      const after = copyNotesTo(
        source,
        editor.padId.pad,
        Math.max(0, firstStart + distance),
        endTick,
      );
      stageAndReveal(editor, { verb, before: [], after });
    } catch (error) {
      dispatch(showFailure(error));
    }
  }

  function copySelection(): void {
    if (selection.length > 0) {
      setTools({ clipboard: [...selection] });
      dispatch(showToast(`Copied ${count(selection.length, 'note')}`));
    }
  }

  function removeSelection(): void {
    editor.stageEdit({ verb: 'Removed', before: selection, after: [] });
    const { tick, pitch } = getCursorCell(editor);
    editor.setCursor({ tick: floorToGrid(tick, grid), pitch });
  }

  return {
    canPaste: clipboard.length > 0,
    swingPercent,
    selectAll: () => editor.selectNotes(notes),
    copySelection,
    cutSelection: () => {
      copySelection();
      editor.stageEdit({ verb: 'Cut', before: selection, after: [] });
    },
    pasteClipboard: () =>
      stageCopies(
        'Pasted',
        clipboard,
        selection.length > 0 ? getTickAfterSelection(editor) : cursor?.tick,
      ),
    duplicateSelection: () =>
      stageCopies('Duplicated', selection, getTickAfterSelection(editor)),
    removeSelection,
    quantiseSelection: () => {
      const before = selection.length > 0 ? selection : notes;
      const after = quantiseNotes(
        before,
        { grid: cellGrid, strengthPercent, swingPercent },
        endTick,
      );
      editor.stageEdit({ verb: 'Quantised', before, after });
    },
  };
}
