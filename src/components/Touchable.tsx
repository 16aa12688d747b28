import {
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {
  Dimensions,
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  DISABLED_OPACITY,
  makeStyles,
  TOUCH_TARGET,
  withAlpha,
} from '../theme';
import type { ViewKeyEvent } from './keyboard';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'disabled'
> {
  /** The name that screen readers speak. */
  label: string;
  onPress?: () => void;
  /** Chosen, ticked or switched on. It is announced in the way that suits the role. */
  selected?: boolean | 'mixed';
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  /** The shape that lights up, where that is less than the whole target. */
  highlightStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

function selectionProps(
  role: Role,
  selected: TouchableProps['selected'],
): object {
  if (selected === undefined) {
    return {};
  }
  switch (role) {
    case 'checkbox':
    case 'radio':
    case 'switch':
      return { 'aria-checked': selected };
    case 'tab':
    case 'option':
      return { 'aria-selected': selected };
    default:
      // Browsers allow no `aria-selected` here, and phones know nothing else.
      return {
        [role === 'button' ? 'aria-pressed' : 'aria-current']: selected,
        accessibilityState: { selected: selected === true },
      };
  }
}

/** The base of every control: its role, name, size, keys, and hover, pressed and disabled looks. */
export function Touchable({
  label,
  role = 'button',
  selected,
  disabled,
  onPress,
  onKeyDown,
  style,
  highlightStyle,
  children,
  ...rest
}: TouchableProps): ReactElement {
  const styles = useStyles();
  const [hovered, setHovered] = useState(false);

  // A resize moves the control away from a resting pointer without a pointer event.
  useEffect(() => {
    if (hovered) {
      const subscription = Dimensions.addEventListener('change', () =>
        setHovered(false),
      );
      return () => subscription.remove();
    }
  }, [hovered]);

  // Pressable takes Enter for every role, but Space only for buttons.
  function handleKey(event: ViewKeyEvent): void {
    if (event.nativeEvent.key === ' ' && role !== 'button' && !disabled) {
      event.preventDefault();
      onPress?.();
    }
    onKeyDown?.(event);
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={onPress && (() => onPress())}
      onKeyDown={handleKey}
      onPointerEnter={({ nativeEvent }) =>
        setHovered(nativeEvent.pointerType === 'mouse')
      }
      onPointerLeave={() => setHovered(false)}
      style={[styles.target, style, disabled && styles.disabled]}
      {...selectionProps(role, selected)}
      {...rest}
    >
      {({ pressed }) => (
        <>
          {children}
          {(pressed || hovered) && !disabled && (
            <View
              style={[
                StyleSheet.absoluteFill,
                pressed ? styles.pressed : styles.hovered,
                { borderRadius: StyleSheet.flatten(style)?.borderRadius },
                highlightStyle,
              ]}
            />
          )}
        </>
      )}
    </Pressable>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  disabled: { opacity: DISABLED_OPACITY },
  hovered: {
    pointerEvents: 'none',
    backgroundColor: withAlpha(colours.text, 0.06),
  },
  pressed: {
    pointerEvents: 'none',
    backgroundColor: withAlpha(colours.text, 0.14),
  },
}));
