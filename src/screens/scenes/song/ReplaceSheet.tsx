import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '../../../components/Sheet';
import { useStage } from '../../../hooks/useStage';
import type { IndexRange } from '../../../music/arrange/indexRange';
import {
  formatPositionRange,
  planReplacePositions,
} from '../../../music/arrange/songEdits';
import { scenesOf } from '../../../music/blankProject';
import { numbersUpTo } from '../../../music/limits';
import type { Project } from '../../../music/project';
import { SPACE } from '../../../theme';
import type { SceneNumber } from '../../../types/ids';
import { SceneCard } from '../grid/SceneCard';

interface Props {
  project: Project;
  range: IndexRange;
  onClose: () => void;
}

export function ReplaceSheet({ project, range, onClose }: Props): ReactElement {
  const stage = useStage();

  function handleChoose(sceneNumber: SceneNumber): void {
    onClose();
    stage(current => planReplacePositions(current, range, sceneNumber));
  }

  return (
    <Sheet
      visible
      scrolls={false}
      title={`Replace ${formatPositionRange(range).toLowerCase()}`}
      subtitle="Choose the scene to play instead."
      onClose={onClose}
    >
      <View style={styles.grid}>
        <FlashList
          numColumns={3}
          data={numbersUpTo(scenesOf(project).length)}
          renderItem={({ item: sceneNumber }) => (
            <SceneCard
              project={project}
              sceneNumber={sceneNumber}
              thumbnailHeight={48}
              onPress={() => handleChoose(sceneNumber)}
              style={styles.card}
            />
          )}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, margin: -SPACE.xs },
  card: { margin: SPACE.xs },
});
