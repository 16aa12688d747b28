import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { makeStyles, SPACE, withAlpha, type Tone } from '../../../theme';
import type { PositionAction } from './usePositionActions';

interface Props {
  action: PositionAction;
  style?: StyleProp<ViewStyle>;
}

function getTone({ selected, danger }: PositionAction): Tone {
  if (selected) {
    return 'accent';
  }
  return danger ? 'bad' : 'text';
}

/** A button with its label under its icon. */
export function ActionTile({ action, style }: Props): ReactElement {
  const styles = useStyles();
  const { label, icon, selected, disabled, onPress } = action;
  return (
    <Touchable
      label={label}
      selected={selected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.tile, selected && styles.selected, style]}
    >
      <Icon icon={icon} tone={getTone(action)} />
      <Text variant="tiny" maxFontSizeMultiplier={1.3} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colours, radius }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.s,
    borderRadius: radius.inner,
  },
  selected: {
    backgroundColor: withAlpha(colours.accent, 0.16),
    boxShadow: `inset 0 0 0 1px ${colours.accent}`,
  },
  label: { textAlign: 'center' },
}));
