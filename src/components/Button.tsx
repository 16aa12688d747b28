import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { makeStyles, SPACE, useTheme } from '../theme';
import {
  BUTTON_TONES,
  useButtonLooks,
  type ButtonVariant,
} from './buttonLooks';
import { Icon, type IconShape } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** Something that the user can do, as notices, menus and empty states take it. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconShape;
  disabled?: boolean;
  /** Shows a spinner and takes no presses, but keeps the focus. */
  busy?: boolean;
}

interface Props extends Action, Omit<TouchableProps, 'onPress' | 'children'> {
  variant?: ButtonVariant;
}

const ICON_SIZE = 16;

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  busy,
  style,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const looks = useButtonLooks();
  const { colours } = useTheme();
  const tone = BUTTON_TONES[variant];
  return (
    <Touchable
      label={label}
      aria-busy={busy}
      onPress={() => !busy && onPress()}
      style={[styles.button, looks[variant], style]}
      {...rest}
    >
      {busy && (
        <ActivityIndicator aria-hidden size={ICON_SIZE} color={colours[tone]} />
      )}
      {icon && !busy && <Icon icon={icon} tone={tone} size={ICON_SIZE} />}
      <Text
        variant={variant === 'link' ? 'strong' : 'button'}
        tone={tone}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    borderRadius: radius.button,
  },
  label: { flexShrink: 1, textAlign: 'center' },
}));
