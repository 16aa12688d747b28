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

/** A longer list is virtualised, in a sheet of fixed height. */
const MAX_PLAIN_CARD_COUNT = 12;

export function ReplaceSheet({ project, range, onClose }: Props): ReactElement {
  const stage = useStage();

  function handleChoose(sceneNumber: SceneNumber): void {
    onClose();
    stage(current => planReplacePositions(current, range, sceneNumber));
  }

  function renderCard(sceneNumber: SceneNumber): ReactElement {
    return (
      <SceneCard
        project={project}
        sceneNumber={sceneNumber}
        thumbnailHeight={48}
        onPress={() => handleChoose(sceneNumber)}
        style={styles.card}
      />
    );
  }

  const sceneNumbers = numbersUpTo(scenesOf(project).length);
  const isVirtualised = sceneNumbers.length > MAX_PLAIN_CARD_COUNT;
  return (
    <Sheet
      visible
      scrolls={!isVirtualised}
      title={`Replace ${formatPositionRange(range).toLowerCase()}`}
      subtitle="Choose the scene to play instead."
      onClose={onClose}
    >
      {isVirtualised ? (
        <View style={styles.list}>
          <FlashList
            numColumns={3}
            data={sceneNumbers}
            renderItem={({ item }) => renderCard(item)}
          />
        </View>
      ) : (
        <View style={styles.grid}>
          {sceneNumbers.map(sceneNumber => (
            <View key={sceneNumber} style={styles.cell}>
              {renderCard(sceneNumber)}
            </View>
          ))}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, margin: -SPACE.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  cell: { width: '33.33%' },
  card: { margin: SPACE.xs },
});
