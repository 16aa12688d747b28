import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Section } from '../../../../components/Section';
import { useAppDispatch } from '../../../../hooks/useStore';
import { isSceneStaged } from '../../../../music/arrange/describeScene';
import { scenesOf } from '../../../../music/blankProject';
import type { Draft } from '../../../../music/edits/draft';
import { numbersUpTo } from '../../../../music/limits';
import { editorMoved } from '../../../../state/editor';
import { SPACE } from '../../../../theme';
import type { SceneNumber } from '../../../../types/ids';
import { SceneCard } from '../../grid/SceneCard';

interface Props {
  draft: Draft;
  selectedScene: SceneNumber;
}

/** The desktop editor's left column. */
export function SceneList({ draft, selectedScene }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const listRef = useRef<FlashListRef<SceneNumber>>(null);

  useEffect(
    () => scrollToScene(listRef.current, selectedScene),
    [selectedScene],
  );

  return (
    <Section title="Scenes" style={styles.column}>
      <FlashList
        ref={listRef}
        data={numbersUpTo(scenesOf(draft.staged).length)}
        keyExtractor={String}
        onLoad={() => scrollToScene(listRef.current, selectedScene)}
        renderItem={({ item: scene }) => (
          <View style={styles.item}>
            <SceneCard
              project={draft.staged}
              sceneNumber={scene}
              thumbnailHeight={52}
              selected={scene === selectedScene}
              isStaged={isSceneStaged(draft, scene)}
              onPress={() => dispatch(editorMoved({ scene }))}
            />
          </View>
        )}
      />
    </Section>
  );
}

/** Leaves the list where it is if the scene's card is already visible. */
function scrollToScene(
  list: FlashListRef<SceneNumber> | null,
  scene: SceneNumber,
): void {
  const index = scene - 1;
  if (!list?.getLayout(index)) {
    return;
  }
  const { startIndex, endIndex } = list.computeVisibleIndices();
  if (index < startIndex || index > endIndex) {
    list.scrollToIndex({ index, viewPosition: 0.5 });
  }
}

const styles = StyleSheet.create({
  column: { width: 200 },
  item: { paddingBottom: SPACE.s },
});
