import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { makeStyles } from '../theme';
import type { IconShape } from './Icon';
import { Row } from './Row';

interface Props {
  label: string;
  detail?: string;
  icon?: IconShape;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

const KNOB = 20;
const TRAVEL = 18;
const MARGIN = 4;

export function SwitchMark({ on }: { on: boolean }): ReactElement {
  const styles = useStyles();
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(on ? TRAVEL : 0, { duration: 120 }) }],
  }));
  return (
    <View style={[styles.track, on && styles.trackOn]}>
      <Animated.View style={[styles.knob, on && styles.knobOn, position]} />
    </View>
  );
}

/** A row that switches something on and off. It belongs in a `RowGroup`. */
export function Switch({
  label,
  value,
  onChange,
  ...rest
}: Props): ReactElement {
  return (
    <Row
      role="switch"
      title={label}
      checked={value}
      onPress={() => onChange(!value)}
      trailing={<SwitchMark on={value} />}
      {...rest}
    />
  );
}

const useStyles = makeStyles(({ colours }) => ({
  track: {
    width: KNOB + TRAVEL + 2 * MARGIN,
    padding: MARGIN - 1,
    borderWidth: 1,
    borderColor: colours.outline,
    borderRadius: KNOB,
    backgroundColor: colours.well,
  },
  trackOn: { backgroundColor: colours.accent, borderColor: colours.accent },
  knob: {
    width: KNOB,
    height: KNOB,
    borderRadius: KNOB / 2,
    backgroundColor: colours.soft,
  },
  knobOn: { backgroundColor: colours.onAccent },
}));
