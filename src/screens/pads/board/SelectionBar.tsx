import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { useLayout } from '../../../hooks/useLayout';
import { useShortcuts } from '../../../hooks/useShortcuts';
import { useAppDispatch } from '../../../hooks/useStore';
import { listAssignedPads } from '../../../music/pads';
import { undoFromToast } from '../../../state/toast';
import type { PadEditor } from '../usePadEditor';

export function SelectionBar({ editor }: { editor: PadEditor }): ReactElement {
  const dispatch = useAppDispatch();
  const { narrow } = useLayout();
  const { bank, selection } = editor;
  const selectedCount = selection.pads.length;
  const assignedPads = listAssignedPads(bank.project);
  const selectAll = (): void => selection.selectPads(assignedPads);
  const selectNone = (): void => selection.selectPads([]);

  const section = 'Pads';
  useShortcuts([
    { section, keys: 'Mod+A', label: 'Select All', run: selectAll },
    { section, keys: 'Escape', label: 'Select none', run: selectNone },
    {
      section,
      keys: 'Mod+Z',
      label: 'Undo the change just made',
      run: () => dispatch(undoFromToast()),
    },
  ]);

  return (
    <View style={styles.row}>
      <Chip
        role="switch"
        icon={narrow ? undefined : CheckCheck}
        label={
          selectedCount > 1 || selection.isMultiSelect
            ? `${selectedCount} selected`
            : 'Select several'
        }
        selected={selection.isMultiSelect}
        onPress={selection.toggleMultiSelect}
        style={styles.mode}
      />
      <Button
        variant="link"
        label="Select All"
        disabled={assignedPads.length === 0}
        onPress={selectAll}
      />
      <Button
        variant="link"
        label="None"
        disabled={selectedCount === 0}
        onPress={selectNone}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  mode: { flexShrink: 1, marginRight: 'auto' },
});
