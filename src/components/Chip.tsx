import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, SPACE, TOUCH_TARGET, useTheme, type Tone } from '../theme';
import { Icon, type IconShape } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon?: IconShape;
  trailingIcon?: IconShape;
  /** The fill when selected. */
  tone?: Tone;
}

/** A small pill to press, such as a filter or a toggle. */
export function Chip({
  icon,
  trailingIcon,
  tone = 'accent',
  style,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const fill = useTheme().colours[tone];
  const ink = rest.selected ? 'onAccent' : 'text';
  return (
    <Touchable
      style={[styles.chip, style]}
      highlightStyle={styles.shape}
      {...rest}
    >
      <View
        style={[
          styles.shape,
          styles.edge,
          rest.selected && { backgroundColor: fill, borderColor: fill },
        ]}
      />
      {icon && <Icon icon={icon} tone={ink} size={14} />}
      <Text
        variant="mono"
        tone={ink}
        numberOfLines={1}
        style={trailingIcon ? styles.wideLabel : styles.label}
      >
        {rest.label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} tone={ink} size={14} />}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: TOUCH_TARGET / 2,
  },
  // The pill is drawn lower than its target.
  shape: {
    position: 'absolute',
    top: SPACE.xs,
    bottom: SPACE.xs,
    left: 0,
    right: 0,
    borderRadius: TOUCH_TARGET / 2,
  },
  edge: { borderWidth: 1, borderColor: colours.line },
  label: { flexShrink: 1 },
  wideLabel: { flexShrink: 1, flexGrow: 1 },
}));
