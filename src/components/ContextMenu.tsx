import type { ReactElement } from 'react';
import { Modal, Pressable, useWindowDimensions, View } from 'react-native';
import { makeStyles, SPACE } from '../theme';
import type { MenuAction } from './ActionMenu';
import { Icon } from './Icon';
import { useArrowFocus } from './keyboard';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  /** The click, in window coordinates. */
  position: { x: number; y: number };
  actions: readonly MenuAction[];
  onClose: () => void;
}

const WIDTH = 180;
/** Less than a touch target, since only a mouse opens this menu. */
const ITEM_HEIGHT = 34;

/** A menu at the mouse pointer. Offer the same actions in an `ActionMenu`, for touch. */
export function ContextMenu({
  label,
  position,
  actions,
  onClose,
}: Props): ReactElement {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const enabledActions = actions.filter(action => !action.disabled);
  const getFocusProps = useArrowFocus(enabledActions.length);
  const left = Math.min(position.x, width - WIDTH - SPACE.s);
  const top = Math.min(
    position.y,
    height - actions.length * ITEM_HEIGHT - SPACE.m,
  );

  function renderItem(action: MenuAction): ReactElement {
    const tone = action.danger ? 'bad' : 'text';
    return (
      <Touchable
        key={action.label}
        role="menuitem"
        label={action.label}
        disabled={action.disabled}
        onPress={() => {
          onClose();
          action.onPress();
        }}
        style={styles.item}
        {...(!action.disabled && getFocusProps(enabledActions.indexOf(action)))}
      >
        {action.icon && <Icon icon={action.icon} tone={tone} size={16} />}
        <Text variant="label" tone={tone}>
          {action.label}
        </Text>
      </Touchable>
    );
  }

  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {/* The menu comes first, because a modal focuses its first control. */}
      <View role="menu" aria-label={label} style={[styles.menu, { left, top }]}>
        {actions.map(renderItem)}
      </View>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPointerDown={onClose}
        style={styles.backdrop}
      />
    </Modal>
  );
}

const useStyles = makeStyles(({ colours, radius, shadow }) => ({
  backdrop: { flex: 1, cursor: 'auto' },
  menu: {
    position: 'absolute',
    zIndex: 1,
    width: WIDTH,
    padding: SPACE.xs,
    borderWidth: 1,
    borderColor: colours.outline,
    borderRadius: radius.card,
    backgroundColor: colours.card,
    boxShadow: shadow,
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    minHeight: ITEM_HEIGHT,
    paddingHorizontal: SPACE.s,
    borderRadius: radius.inner,
  },
}));
