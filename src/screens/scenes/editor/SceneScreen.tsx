import type { ReactElement } from 'react';
import { GroupPicker } from '../../../components/GroupPicker';
import { Segmented } from '../../../components/Segmented';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { editorMoved } from '../../../state/editor';
import { Screen } from '../../navigation/Screen';
import { STAGED_BAR_JOB_KINDS, StagedBar } from '../staging/StagedBar';
import { EDITOR_TABS } from './editorTabs';
import { useEditorTarget } from './useEditorTarget';

export function SceneScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { scene, tab, group } = useAppSelector(state => state.editor);
  const target = useEditorTarget();
  const Tab = EDITOR_TABS.find(({ value }) => value === tab)?.Component;
  return (
    <Screen
      title={`Scene ${scene}`}
      scrolls={false}
      inlineJobKinds={STAGED_BAR_JOB_KINDS}
      footer={<StagedBar passage={{ kind: 'scene', scene }} />}
    >
      <Segmented
        label="Editor"
        options={EDITOR_TABS}
        value={tab}
        onChange={value => dispatch(editorMoved({ tab: value }))}
      />
      <GroupPicker
        value={group}
        onChange={value => dispatch(editorMoved({ group: value }))}
      />
      {target && Tab && <Tab />}
    </Screen>
  );
}
