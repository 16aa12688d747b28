import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Copy from 'lucide-react-native/icons/copy';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Magnet from 'lucide-react-native/icons/magnet';
import Scissors from 'lucide-react-native/icons/scissors';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { ActionMenu } from '../../../../components/ActionMenu';
import { IconButton } from '../../../../components/IconButton';
import { Sheet } from '../../../../components/Sheet';
import { useLayout } from '../../../../hooks/useLayout';
import { useShortcuts } from '../../../../hooks/useShortcuts';
import { count } from '../../../../text/quantities';
import { NoteInspector } from './NoteInspector';
import { QuantiseSheet } from './QuantiseSheet';
import type { RollEditor } from './RollEditor';
import type { NoteCommands } from './useNoteCommands';

interface Props {
  editor: RollEditor;
  commands: NoteCommands;
}

/** The toolbar buttons that act on the selection, and their sheets. */
export function NoteActions({ editor, commands }: Props): ReactElement {
  const { size } = useLayout();
  const [sheet, setSheet] = useState<'menu' | 'inspector' | 'quantise' | null>(
    null,
  );
  const closeSheet = (): void => setSheet(null);
  const openQuantise = (): void => setSheet('quantise');
  const isSelectionEmpty = editor.selection.length === 0;
  const isPadEmpty = editor.notes.length === 0;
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
        actions={[
          {
            label: 'Select all',
            icon: SquareDashed,
            disabled: isPadEmpty,
            onPress: commands.selectAll,
          },
          {
            label: 'Duplicate',
            icon: CopyPlus,
            disabled: isSelectionEmpty,
            onPress: commands.duplicateSelection,
          },
          {
            label: 'Copy',
            icon: Copy,
            disabled: isSelectionEmpty,
            onPress: commands.copySelection,
          },
          {
            label: 'Cut',
            icon: Scissors,
            disabled: isSelectionEmpty,
            onPress: commands.cutSelection,
          },
          {
            label: 'Paste',
            icon: ClipboardPaste,
            detail: 'To choose where, tap a spot with the Select tool.',
            disabled: !commands.canPaste,
            onPress: commands.pasteClipboard,
          },
          {
            label: 'Quantise',
            icon: Magnet,
            disabled: isPadEmpty,
            onPress: openQuantise,
          },
          {
            label: 'Delete',
            icon: Trash,
            danger: true,
            disabled: isSelectionEmpty,
            onPress: commands.removeSelection,
          },
        ]}
      />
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
