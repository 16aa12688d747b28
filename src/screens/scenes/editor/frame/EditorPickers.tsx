import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dropdown } from '../../../../components/Dropdown';
import { GroupPicker } from '../../../../components/GroupPicker';
import { Segmented } from '../../../../components/Segmented';
import type { EditorTarget } from '../../../../hooks/useEditorTarget';
import { useLayout } from '../../../../hooks/useLayout';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import { byGroup } from '../../../../music/groups';
import { editorMoved } from '../../../../state/editor';
import { SPACE } from '../../../../theme';
import { GROUPS, type Group } from '../../../../types/ids';
import { EDITOR_TABS } from '../editorTabs';

interface Props {
  target: EditorTarget;
}

/** The tab picker, and the group picker with the scene's pattern numbers. */
export function EditorPickers({ target }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const activeTab = useAppSelector(state => state.editor.tab);
  const { size, short } = useLayout();
  const isRow = short || size !== 'phone';
  const pickerStyle = isRow && !short && styles.half;
  const patternNumbers = byGroup(group =>
    String(target.scene.patterns[group]).padStart(2, '0'),
  );

  function selectGroup(group: Group): void {
    dispatch(editorMoved({ group }));
  }

  return (
    <View style={[styles.pickers, isRow && styles.row]}>
      <Segmented
        label="Editor"
        options={EDITOR_TABS}
        value={activeTab}
        onChange={tab => dispatch(editorMoved({ tab }))}
        style={pickerStyle}
      />
      {short ? (
        <Dropdown
          label="Group"
          options={GROUPS.map(group => ({
            value: group,
            label: `${group} ${patternNumbers[group]}`,
            name: `Group ${group}`,
          }))}
          value={target.group}
          onChange={selectGroup}
        />
      ) : (
        <GroupPicker
          value={target.group}
          details={patternNumbers}
          onChange={selectGroup}
          style={pickerStyle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pickers: { gap: SPACE.s },
  row: { flexDirection: 'row' },
  half: { flex: 1 },
});
