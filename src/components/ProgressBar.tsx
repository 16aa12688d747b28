import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';
import { clamp } from '../music/limits';
import { useTheme, type Tone } from '../theme';
import { METER_HEIGHT } from './Meter';

interface Props {
  label: string;
  /** From 0 to 1, or null while the length of the work is unknown. */
  value: number | null;
  tone?: Tone;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  label,
  value,
  tone = 'accent',
  height = METER_HEIGHT,
  style,
}: Props): ReactElement {
  const { colours } = useTheme();
  const moves = !useReducedMotion();
  const done = clamp(value || 0, 0, 1);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={value === null ? undefined : Math.round(done * 100)}
      style={style}
    >
      <Bar
        progress={done}
        indeterminate={value === null && moves}
        // Jobs report ten times a second, and a spring between reports slows the job itself.
        animated={false}
        width={null}
        height={height}
        borderWidth={0}
        borderRadius={height / 2}
        color={colours[tone]}
        unfilledColor={colours.line}
      />
    </View>
  );
}
