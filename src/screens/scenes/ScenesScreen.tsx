import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Section } from '../../components/Section';
import { useDraft } from '../../hooks/useProject';
import { useAppDispatch } from '../../hooks/useStore';
import { isSceneStaged } from '../../music/arrange/describeScene';
import { scenesOf } from '../../music/blankProject';
import { numbersUpTo } from '../../music/limits';
import { editorMoved } from '../../state/editor';
import { SPACE } from '../../theme';
import type { SceneNumber } from '../../types/ids';
import { Screen } from '../navigation/Screen';
import { SceneCard } from './grid/SceneCard';
import { ProjectChooser } from './projects/ProjectChooser';
import { ProjectPlaceholder } from './projects/ProjectPlaceholder';
import type { ScenesRoutes } from './routes';
import { StagedBar } from './staging/StagedBar';

export function ScenesScreen({
  navigation,
}: NativeStackScreenProps<ScenesRoutes, 'Scenes'>): ReactElement {
  const dispatch = useAppDispatch();
  const draft = useDraft();

  function openScene(scene: SceneNumber): void {
    dispatch(editorMoved({ scene }));
    navigation.navigate('Scene');
  }

  return (
    <Screen
      title="Scenes"
      footer={draft && <StagedBar passage={{ kind: 'song' }} />}
    >
      <ProjectChooser />
      {draft ? (
        <Section title="Scenes">
          <View style={styles.grid}>
            {numbersUpTo(scenesOf(draft.staged).length).map(sceneNumber => (
              <SceneCard
                key={sceneNumber}
                project={draft.staged}
                sceneNumber={sceneNumber}
                thumbnailHeight={48}
                isStaged={isSceneStaged(draft, sceneNumber)}
                onPress={() => openScene(sceneNumber)}
                style={styles.card}
              />
            ))}
          </View>
        </Section>
      ) : (
        <ProjectPlaceholder />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  card: { width: 114 },
});
