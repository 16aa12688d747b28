import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Copy from 'lucide-react-native/icons/copy';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Magnet from 'lucide-react-native/icons/magnet';
import Scissors from 'lucide-react-native/icons/scissors';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import Trash from 'lucide-react-native/icons/trash';
import type { MenuAction } from '../../../../components/ActionMenu';
import type { RollEditor } from './RollEditor';
import type { NoteCommands } from './useNoteCommands';

export function listNoteActions(
  editor: RollEditor,
  commands: NoteCommands,
  openQuantise: () => void,
): MenuAction[] {
  const isSelectionEmpty = editor.selection.length === 0;
  const isPadEmpty = editor.notes.length === 0;
  return [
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
  ];
}
