import Ellipsis from 'lucide-react-native/icons/ellipsis';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { ActionMenu } from '../../../../components/ActionMenu';
import { ContextMenu } from '../../../../components/ContextMenu';
import { IconButton } from '../../../../components/IconButton';
import { Sheet } from '../../../../components/Sheet';
import type { Position } from '../../../../components/timeline/pressTracker';
import { useLayout } from '../../../../hooks/useLayout';
import { useShortcuts } from '../../../../hooks/useShortcuts';
import { count } from '../../../../text/quantities';
import { listNoteActions } from './listNoteActions';
import { NoteInspector } from './NoteInspector';
import { QuantiseSheet } from './QuantiseSheet';
import type { RollEditor } from './RollEditor';
import type { NoteCommands } from './useNoteCommands';

interface Props {
  editor: RollEditor;
  commands: NoteCommands;
  /** Null while the context menu is closed. */
  contextMenuPosition: Position | null;
  onCloseContextMenu: () => void;
}

/** The toolbar buttons that act on the selection, and their sheets. */
export function NoteActions({
  editor,
  commands,
  contextMenuPosition,
  onCloseContextMenu,
}: Props): ReactElement {
  const { size } = useLayout();
  const [sheet, setSheet] = useState<'menu' | 'inspector' | 'quantise' | null>(
    null,
  );
  const closeSheet = (): void => setSheet(null);
  const openQuantise = (): void => setSheet('quantise');
  const isSelectionEmpty = editor.selection.length === 0;
  const actions = listNoteActions(editor, commands, openQuantise);
  useShortcuts([
    {
      section: 'Pitch',
      keys: 'Shift+Q',
      label: 'Quantise with strength and swing',
      run: openQuantise,
    },
  ]);

  return (
    <>
      {size !== 'desktop' && (
        <IconButton
          label="Edit selected notes"
          icon={SlidersHorizontal}
          tone="text"
          disabled={isSelectionEmpty}
          onPress={() => setSheet('inspector')}
        />
      )}
      <IconButton
        label="Note actions"
        icon={Ellipsis}
        onPress={() => setSheet('menu')}
      />
      <ActionMenu
        title="Notes"
        subtitle={`${editor.selection.length} of ${count(editor.notes.length, 'note')} selected`}
        visible={sheet === 'menu'}
        onClose={closeSheet}
        actions={actions}
      />
      {contextMenuPosition && (
        <ContextMenu
          label="Notes"
          position={contextMenuPosition}
          actions={actions}
          onClose={onCloseContextMenu}
        />
      )}
      <QuantiseSheet
        visible={sheet === 'quantise'}
        onClose={closeSheet}
        editor={editor}
        commands={commands}
      />
      <Sheet
        title={editor.selection.length > 1 ? 'Selected notes' : 'Note'}
        visible={sheet === 'inspector' && !isSelectionEmpty}
        onClose={closeSheet}
      >
        <NoteInspector editor={editor} />
      </Sheet>
    </>
  );
}
