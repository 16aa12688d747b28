import {
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { DragPreview } from '../../../components/drag/DragPreview';
import { DropGrid } from '../../../components/drag/DropGrid';
import { useDragSession } from '../../../components/drag/useDragSession';
import type { RevealRequest } from '../../../components/drag/useRevealFocus';
import { Section } from '../../../components/Section';
import { useLayout, type LayoutSize } from '../../../hooks/useLayout';
import { useSettings } from '../../../hooks/useSettings';
import { useSize } from '../../../hooks/useSize';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { createRange, getMoveIndex } from '../../../music/arrange/indexRange';
import { scenesOf } from '../../../music/blankProject';
import type { Draft } from '../../../music/edits/draft';
import { MAX_SCENES } from '../../../music/limits';
import { editorMoved } from '../../../state/editor';
import { SPACE } from '../../../theme';
import type { SceneNumber } from '../../../types/ids';
import { BarsSheet } from '../bars/BarsSheet';
import { NewSceneCard } from './NewSceneCard';
import { useSceneCardHeight } from './SceneCard';
import { SceneCell } from './SceneCell';
import { SceneDragPreview } from './SceneDragPreview';
import { SceneLabelSheet } from './SceneLabelSheet';
import { SceneMenu } from './SceneMenu';
import { useGridShortcuts } from './useGridShortcuts';
import { useSceneActions } from './useSceneActions';

interface Props {
  draft: Draft;
  /** Scrolls with the grid, below it. */
  footer?: ReactNode;
}

const CARD_SIZES: Record<
  LayoutSize,
  { minWidth: number; thumbnailHeight: number }
> = {
  phone: { minWidth: 112, thumbnailHeight: 46 },
  tablet: { minWidth: 140, thumbnailHeight: 60 },
  desktop: { minWidth: 200, thumbnailHeight: 84 },
};
const LARGE_WIDTH_FACTOR = 1.45;
const LARGE_HEIGHT_FACTOR = 2;

export function SceneGrid({ draft, footer }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { width, onLayout } = useSize();
  const cardSize = CARD_SIZES[useLayout().size];
  const [{ largeSceneGrid }, changeSettings] = useSettings();
  const [openSheet, setOpenSheet] = useState<'menu' | 'label' | 'bars' | null>(
    null,
  );
  const [revealRequest, setRevealRequest] = useState<RevealRequest | null>(
    null,
  );
  const openMenu = useCallback(() => setOpenSheet('menu'), []);
  const closeSheet = (): void => setOpenSheet(null);

  const project = draft.staged;
  const sceneCount = scenesOf(project).length;
  const selectedScene = useAppSelector(state =>
    Math.min(state.editor.scene, sceneCount),
  );
  const minCellWidth =
    cardSize.minWidth * (largeSceneGrid ? LARGE_WIDTH_FACTOR : 1);
  const thumbnailHeight =
    cardSize.thumbnailHeight * (largeSceneGrid ? LARGE_HEIGHT_FACTOR : 1);
  const cardHeight = useSceneCardHeight(thumbnailHeight);
  const columnCount = Math.max(1, Math.floor(width / minCellWidth));

  function selectScene(scene: SceneNumber, movesFocus: boolean = false): void {
    dispatch(editorMoved({ scene }));
    setRevealRequest({ index: scene - 1, movesFocus });
  }

  const actions = useSceneActions(selectScene);
  const session = useDragSession<SceneNumber>((sceneNumber, dropIndex) =>
    actions.moveScene(
      sceneNumber,
      getMoveIndex(createRange(sceneNumber - 1), dropIndex) + 1,
    ),
  );
  useGridShortcuts({
    selectedScene,
    sceneCount,
    columnCount,
    focusScene: scene => selectScene(scene, true),
  });

  return (
    <Section
      title={`Scenes · ${sceneCount} of ${MAX_SCENES}`}
      action={{
        label: largeSceneGrid ? 'Normal grid' : 'Large grid',
        onPress: () => changeSettings({ largeSceneGrid: !largeSceneGrid }),
      }}
      style={styles.section}
    >
      <View onLayout={onLayout} style={styles.grid}>
        <DropGrid
          session={session}
          itemCount={sceneCount}
          getItem={index => index + 1}
          columnCount={columnCount}
          cellHeight={cardHeight + SPACE.s}
          revealRequest={revealRequest}
          renderCell={(index, cellWidth) => (
            <SceneCell
              draft={draft}
              sceneNumber={index + 1}
              width={cellWidth}
              thumbnailHeight={thumbnailHeight}
              isSelected={index + 1 === selectedScene}
              revealRequest={
                revealRequest?.index === index ? revealRequest : null
              }
              session={session}
              onOpenMenu={openMenu}
            />
          )}
          renderTrailingCell={() => (
            <NewSceneCard project={project} style={styles.newScene} />
          )}
          footer={footer && <View style={styles.footer}>{footer}</View>}
        />
        <DragPreview
          session={session}
          renderItem={sceneNumber => (
            <SceneDragPreview project={project} sceneNumber={sceneNumber} />
          )}
        />
        {openSheet === 'menu' && (
          <SceneMenu
            project={project}
            sceneNumber={selectedScene}
            actions={actions}
            onOpenSheet={setOpenSheet}
            onClose={closeSheet}
          />
        )}
        {openSheet === 'label' && (
          <SceneLabelSheet
            sceneNumber={selectedScene}
            label={project.sceneLabels[selectedScene]}
            onClose={closeSheet}
          />
        )}
        <BarsSheet
          visible={openSheet === 'bars'}
          scene={selectedScene}
          onClose={closeSheet}
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  section: { flex: 1 },
  // Cancels the cells' outer margins.
  grid: { flex: 1, marginHorizontal: -SPACE.xs, marginTop: -SPACE.xs },
  newScene: { flex: 1, margin: SPACE.xs },
  footer: {
    paddingHorizontal: SPACE.xs,
    paddingTop: SPACE.s,
    paddingBottom: SPACE.m,
  },
});
