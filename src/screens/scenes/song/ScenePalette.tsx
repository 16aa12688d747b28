import { FlashList } from '@shopify/flash-list';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DragSource } from '../../../components/drag/DragSource';
import type { RevealRequest } from '../../../components/drag/useRevealFocus';
import { Section } from '../../../components/Section';
import { spokenName } from '../../../components/spokenName';
import { useStage } from '../../../hooks/useStage';
import {
  getPositions,
  planAddAllScenes,
  planInsertPosition,
} from '../../../music/arrange/songEdits';
import { scenesOf } from '../../../music/blankProject';
import { MAX_SONG_POSITIONS, numbersUpTo } from '../../../music/limits';
import type { Project } from '../../../music/project';
import { SPACE } from '../../../theme';
import type { SceneNumber } from '../../../types/ids';
import { NewSceneCard } from '../grid/NewSceneCard';
import { SceneCard, useSceneCardHeight } from '../grid/SceneCard';
import type { SongDragSession } from './useSongDrag';

interface Props {
  project: Project;
  horizontal: boolean;
  session: SongDragSession;
  /** Receives the position that a tap appended. */
  onAdd: (request: RevealRequest) => void;
}

/** The project's scenes. A tap appends one to the song, and a drag inserts it anywhere. */
export const ScenePalette = memo(function SceneList({
  project,
  horizontal,
  session,
  onAdd,
}: Props): ReactElement {
  const stage = useStage();
  const positionCount = getPositions(project).length;
  const thumbnailHeight = horizontal ? 32 : 48;
  const cardHeight = useSceneCardHeight(thumbnailHeight);
  const cellStyle = horizontal ? styles.horizontalCell : styles.verticalCell;

  function handlePress(sceneNumber: SceneNumber): void {
    if (session.shouldIgnorePress()) {
      return;
    }
    if (
      stage(current =>
        planInsertPosition(current, getPositions(current).length, sceneNumber),
      )
    ) {
      onAdd({ index: positionCount });
    }
  }

  function renderScene({
    item: sceneNumber,
  }: {
    item: SceneNumber;
  }): ReactElement {
    return (
      <DragSource
        session={session}
        getPayload={() => ({
          item: { sceneNumber, positionIndex: null },
          sourceIndex: null,
        })}
        activation={horizontal ? 'vertical' : 'horizontal'}
        style={cellStyle}
      >
        <SceneCard
          project={project}
          sceneNumber={sceneNumber}
          thumbnailHeight={thumbnailHeight}
          label={spokenName(
            'Add to song',
            `scene ${sceneNumber}`,
            project.sceneLabels[sceneNumber]?.name,
          )}
          onPress={() => handlePress(sceneNumber)}
        />
      </DragSource>
    );
  }

  return (
    <Section
      title={positionCount < MAX_SONG_POSITIONS ? 'Add scenes' : 'Song is full'}
      action={{ label: 'All in order', onPress: () => stage(planAddAllScenes) }}
      style={horizontal ? styles.horizontalSection : styles.fill}
    >
      <View style={horizontal ? { height: cardHeight } : styles.fill}>
        <FlashList
          horizontal={horizontal}
          style={styles.fill}
          data={numbersUpTo(scenesOf(project).length)}
          renderItem={renderScene}
          showsHorizontalScrollIndicator={false}
          ListFooterComponent={
            <NewSceneCard
              project={project}
              style={horizontal && styles.horizontalFooter}
            />
          }
        />
      </View>
    </Section>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  horizontalSection: { marginTop: SPACE.s },
  horizontalCell: { width: 112, paddingRight: SPACE.s },
  verticalCell: { paddingBottom: SPACE.s },
  horizontalFooter: { flex: 1, width: 104 },
});
