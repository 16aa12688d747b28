import { useNavigation } from '@react-navigation/native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { useEditorTarget } from '../../../hooks/useEditorTarget';
import { useDraft } from '../../../hooks/useProject';
import { useAppSelector } from '../../../hooks/useStore';
import { Screen } from '../../navigation/Screen';
import { ProjectPlaceholder } from '../../projects/ProjectPlaceholder';
import { STAGED_BAR_JOB_KINDS, StagedBar } from '../../staging/StagedBar';
import { SceneEditor } from './SceneEditor';

export function SceneScreen(): ReactElement {
  const navigation = useNavigation();
  const sceneNumber = useAppSelector(state => state.editor.scene);
  const draft = useDraft();
  const target = useEditorTarget();
  if (target) {
    return <SceneEditor target={target} />;
  }
  return (
    <Screen
      title={`Scene ${sceneNumber}`}
      inlineJobKinds={STAGED_BAR_JOB_KINDS}
      footer={<StagedBar passage={{ kind: 'song' }} />}
    >
      {draft ? (
        <EmptyState
          icon={LayoutGrid}
          title={`There is no Scene ${sceneNumber} now`}
          message="It was undone, discarded or removed on the unit."
          actions={[
            { label: 'Choose another scene', onPress: navigation.goBack },
          ]}
        />
      ) : (
        <ProjectPlaceholder />
      )}
    </Screen>
  );
}
