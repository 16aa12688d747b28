import Grid2x2Plus from 'lucide-react-native/icons/grid-2x2-plus';
import type { ReactElement } from 'react';
import { EmptyState } from '../../../../components/EmptyState';
import type { EditorTarget } from '../../../../hooks/useEditorTarget';
import { useStage } from '../../../../hooks/useStage';
import { useAppSelector } from '../../../../hooks/useStore';
import { planAddPattern } from '../../../../music/arrange/sceneSettingEdits';
import { NO_PATTERN } from '../../../../music/patterns';
import { EDITOR_TABS } from '../editorTabs';

interface Props {
  target: EditorTarget;
}

export function ActiveTab({ target }: Props): ReactElement | undefined {
  const { scene, sceneNumber, group } = target;
  const stage = useStage();
  const tab = useAppSelector(state => state.editor.tab);
  // Pattern number 0 cannot be written, so no tab may edit it.
  if (tab !== 'notes' && scene.patterns[group] === NO_PATTERN) {
    return (
      <EmptyState
        icon={Grid2x2Plus}
        title={`Group ${group} has no pattern in this scene`}
        message="Give it an empty one to write notes in."
        actions={[
          {
            label: 'Add a pattern',
            onPress: () =>
              stage(project => planAddPattern(project, sceneNumber, group)),
          },
        ]}
      />
    );
  }
  const Tab = EDITOR_TABS.find(({ value }) => value === tab)?.Component;
  return Tab && <Tab />;
}
