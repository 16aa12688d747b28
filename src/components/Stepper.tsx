import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, TOUCH_TARGET } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { adjustableProps, snapToRange, valueAfterKey } from './valueRange';

interface Props {
  /** For screen readers. Put the stepper in a `Row` to show it. */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  format?: (value: number) => string;
  onChange: (value: number) => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  format = String,
  onChange,
  disabled = false,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const range = { min, max, step };

  function changeValue(requestedValue: number): void {
    const next = snapToRange(requestedValue, range);
    if (next !== value && !disabled) {
      onChange(next);
    }
  }

  return (
    <View style={[styles.stepper, style]}>
      <IconButton
        icon={Minus}
        tone="text"
        label={`Decrease ${label}`}
        disabled={disabled || value <= min}
        onPress={() => changeValue(value - step)}
      />
      <View
        role="spinbutton"
        aria-label={label}
        aria-disabled={disabled}
        tabIndex={disabled ? -1 : 0}
        {...adjustableProps(value, format(value), range, changeValue)}
        onKeyDown={event => {
          const next = valueAfterKey(event, value, range);
          if (next !== null) {
            event.preventDefault();
            changeValue(next);
          }
        }}
        style={styles.value}
      >
        <Text
          variant="mono"
          tone={disabled ? 'soft' : 'text'}
          style={styles.digits}
        >
          {format(value)}
        </Text>
      </View>
      <IconButton
        icon={Plus}
        tone="text"
        label={`Increase ${label}`}
        disabled={disabled || value >= max}
        onPress={() => changeValue(value + step)}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colours, radius }) => ({
  stepper: {
    flexDirection: 'row',
    borderRadius: radius.button,
    backgroundColor: colours.well,
    boxShadow: `inset 0 0 0 1px ${colours.line}`,
  },
  value: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  digits: { fontSize: 14 },
}));
