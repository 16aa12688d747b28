import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo, type ReactElement } from 'react';
import { DragSource } from '../../../components/drag/DragSource';
import {
  useRevealFocus,
  type RevealRequest,
} from '../../../components/drag/useRevealFocus';
import { Icon } from '../../../components/Icon';
import { useHost } from '../../../hooks/useWorkflows';
import { getPositions } from '../../../music/arrange/songEdits';
import type { Draft } from '../../../music/edits/draft';
import type { Section } from '../../../music/timeline';
import { makeStyles, TOUCH_TARGET, withAlpha } from '../../../theme';
import { PositionButton } from './PositionButton';
import type { SongDragSession } from './useSongDrag';

interface Props {
  draft: Draft;
  index: number;
  section: Section;
  thumbnailWidth: number;
  isSelected: boolean;
  revealRequest: RevealRequest | null;
  session: SongDragSession;
  onPress: (index: number, isShiftHeld: boolean) => void;
}

/** A position in the Song editor. It is dragged by its handle, or anywhere after a long press. */
export const PositionRow = memo(function DraggablePosition({
  isSelected,
  revealRequest,
  session,
  onPress,
  ...position
}: Props): ReactElement {
  const styles = useStyles();
  const host = useHost();
  const buttonRef = useRevealFocus(revealRequest);
  const { draft, index } = position;
  const item = {
    sceneNumber: getPositions(draft.staged)[index],
    positionIndex: index,
  };
  const source = { session, getItem: () => item, sourceIndex: index };

  function handlePress(): void {
    if (!session.shouldIgnorePress()) {
      onPress(index, host.modifiers().shift);
    }
  }

  return (
    <DragSource
      {...source}
      activation="longPress"
      style={[styles.row, isSelected && styles.selected]}
    >
      <PositionButton
        {...position}
        ref={buttonRef}
        selected={isSelected}
        onPress={handlePress}
        style={styles.button}
      />
      <DragSource {...source} activation="immediate" style={styles.handle}>
        <Icon icon={GripVertical} tone="soft" size={18} />
      </DragSource>
    </DragSource>
  );
});

const useStyles = makeStyles(({ colours }) => ({
  row: {
    flex: 1,
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: colours.line,
  },
  selected: {
    backgroundColor: withAlpha(colours.accent, 0.1),
    boxShadow: `inset -3px 0 0 ${colours.accent}`,
  },
  button: { flex: 1, paddingRight: 0 },
  handle: {
    width: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
}));
