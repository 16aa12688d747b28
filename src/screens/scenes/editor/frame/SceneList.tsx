import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Section } from '../../../../components/Section';
import { numbersUpTo } from '../../../../music/limits';
import type { SceneNumber } from '../../../../types/ids';
import { SceneListItem } from './SceneListItem';

interface Props {
  sceneCount: number;
  selectedScene: SceneNumber;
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

/** The desktop editor's left column. Its items read the draft, so an edit does not render the list. */
export const SceneList = memo(function SceneListColumn({
  sceneCount,
  selectedScene,
}: Props): ReactElement {
  const listRef = useRef<FlashListRef<SceneNumber>>(null);

  useEffect(
    () => scrollToScene(listRef.current, selectedScene),
    [selectedScene],
  );

  return (
    <Section title="Scenes" style={styles.column}>
      <FlashList
        ref={listRef}
        data={numbersUpTo(sceneCount)}
        keyExtractor={String}
        onLoad={() => scrollToScene(listRef.current, selectedScene)}
        renderItem={({ item }) => <SceneListItem sceneNumber={item} />}
      />
    </Section>
  );
});

const styles = StyleSheet.create({
  column: { width: 200 },
});
