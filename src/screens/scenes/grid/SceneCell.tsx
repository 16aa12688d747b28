import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { DragSession } from '../../../components/drag/DragSession';
import {
  useRevealFocus,
  type RevealRequest,
} from '../../../components/drag/useRevealFocus';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useAppDispatch } from '../../../hooks/useStore';
import { isSceneStaged } from '../../../music/arrange/stagedParts';
import type { Draft } from '../../../music/edits/draft';
import { editorMoved } from '../../../state/editor';
import { makeStyles, SPACE, TOUCH_TARGET } from '../../../theme';
import type { SceneNumber } from '../../../types/ids';
import { SceneCard } from './SceneCard';
import { useOpenScene } from './useOpenScene';

interface Props {
  draft: Draft;
  sceneNumber: SceneNumber;
  width: number;
  thumbnailHeight: number;
  isSelected: boolean;
  revealRequest: RevealRequest | null;
  session: DragSession<SceneNumber>;
  onOpenMenu: () => void;
}

const CELL_MARGIN = SPACE.xs;
const MENU_ICON_SIZE = 18;

/** A scene card with its menu button. */
export const SceneCell = memo(function SceneCardWithMenu({
  draft,
  sceneNumber,
  width,
  thumbnailHeight,
  isSelected,
  revealRequest,
  session,
  onOpenMenu,
}: Props): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const openScene = useOpenScene();
  const cardRef = useRevealFocus(revealRequest);

  function selectScene(): void {
    dispatch(editorMoved({ scene: sceneNumber }));
  }

  function handlePress(): void {
    if (!session.shouldIgnorePress()) {
      openScene({ scene: sceneNumber });
    }
  }

  function handleMenuPress(): void {
    if (!session.shouldIgnorePress()) {
      selectScene();
      onOpenMenu();
    }
  }

  return (
    <View style={styles.cell}>
      <SceneCard
        ref={cardRef}
        project={draft.staged}
        sceneNumber={sceneNumber}
        width={width - 2 * CELL_MARGIN}
        thumbnailHeight={thumbnailHeight}
        isStaged={isSceneStaged(draft, sceneNumber)}
        selected={isSelected}
        titleInset={MENU_ICON_SIZE}
        onFocus={selectScene}
        onPress={handlePress}
        style={styles.card}
      />
      <Touchable
        label={`More for scene ${sceneNumber}`}
        onPress={handleMenuPress}
        style={[styles.menuButton, { top: thumbnailHeight + 3 }]}
      >
        <Icon icon={Ellipsis} tone="soft" size={MENU_ICON_SIZE} />
      </Touchable>
    </View>
  );
});

const useStyles = makeStyles(({ radius }) => ({
  cell: { flex: 1, margin: CELL_MARGIN },
  card: { flex: 1 },
  menuButton: {
    position: 'absolute',
    right: 0,
    width: TOUCH_TARGET,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACE.s,
    borderRadius: radius.inner,
  },
}));
