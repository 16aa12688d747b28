import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { DRAG_HANDLE_WIDTH } from '../../../components/drag/GridDragSource';
import {
  useRevealFocus,
  type RevealRequest,
} from '../../../components/drag/useRevealFocus';
import { Icon } from '../../../components/Icon';
import { useHost } from '../../../hooks/useWorkflows';
import type { Draft } from '../../../music/edits/draft';
import type { Section } from '../../../music/timeline';
import { makeStyles, withAlpha } from '../../../theme';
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

/** A position in the Song editor, with its drag handle. The list around it has the gestures. */
export const PositionRow = memo(function PositionWithHandle({
  isSelected,
  revealRequest,
  session,
  onPress,
  ...position
}: Props): ReactElement {
  const styles = useStyles();
  const host = useHost();
  const buttonRef = useRevealFocus(revealRequest);

  function handlePress(): void {
    if (!session.shouldIgnorePress()) {
      onPress(position.index, host.modifiers().shift);
    }
  }

  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      <PositionButton
        {...position}
        ref={buttonRef}
        selected={isSelected}
        onPress={handlePress}
        style={styles.button}
      />
      <View style={styles.handle}>
        <Icon icon={GripVertical} tone="soft" size={18} />
      </View>
    </View>
  );
});

const useStyles = makeStyles(({ colours }) => ({
  row: {
    flex: 1,
    borderBottomWidth: 1,
    borderColor: colours.line,
  },
  selected: {
    backgroundColor: withAlpha(colours.accent, 0.1),
    boxShadow: `inset -3px 0 0 ${colours.accent}`,
  },
  button: { paddingRight: DRAG_HANDLE_WIDTH },
  handle: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: DRAG_HANDLE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
