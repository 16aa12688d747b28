import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useSize } from '../hooks/useSize';
import { clamp } from '../music/limits';
import {
  DISABLED_OPACITY,
  makeStyles,
  SPACE,
  TOUCH_TARGET,
  type Tone,
} from '../theme';
import { METER_HEIGHT, Track } from './Meter';
import { Text } from './Text';
import { useDraftValue } from './useDraftValue';
import { adjustableProps, snapToRange, valueAfterKey } from './valueRange';

interface Props {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** Where the fill begins: 0 for pan or pitch. */
  origin?: number;
  format?: (value: number) => string;
  /** While it moves. The slider draws the moving value by itself. */
  onChange?: (value: number) => void;
  /** Once, when the finger or key is lifted from a new value. */
  onCommit: (value: number) => void;
  tone?: Tone;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const THUMB_SIZE = 16;
// A drag must go sideways first, so that a list of sliders still scrolls.
const ACTIVE_OFFSETS: [number, number] = [-4, 4];

export function Slider({
  label,
  value,
  min,
  max,
  step = 1,
  origin = min,
  format = String,
  onChange,
  onCommit,
  tone,
  disabled = false,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const { width, onLayout } = useSize();
  const { shown, move, commit, cancel } = useDraftValue(
    value,
    onCommit,
    onChange,
  );
  const range = { min, max, step };
  const getFraction = (amount: number): number =>
    clamp((amount - min) / (max - min || 1), 0, 1);
  const getValueAt = (x: number): number =>
    snapToRange(
      min + ((x - THUMB_SIZE / 2) / (width - THUMB_SIZE)) * (max - min),
      range,
    );

  function jumpTo(next: number): void {
    if (!disabled) {
      move(next);
      commit();
    }
  }

  const drag = usePanGesture({
    disableReanimated: true,
    enabled: !disabled,
    testID: label,
    activeOffsetX: ACTIVE_OFFSETS,
    onActivate: ({ x }) => move(getValueAt(x)),
    onUpdate: ({ x }) => move(getValueAt(x)),
    onDeactivate: ({ canceled }) => (canceled ? cancel() : commit()),
  });
  const tap = useTapGesture({
    disableReanimated: true,
    enabled: !disabled,
    maxDistance: SPACE.s,
    onActivate: ({ x }) => jumpTo(getValueAt(x)),
  });

  return (
    <View style={[style, disabled && styles.disabled]}>
      <GestureDetector
        gesture={useCompetingGestures(drag, tap)}
        touchAction="pan-y"
      >
        <View
          role="slider"
          aria-label={label}
          aria-disabled={disabled}
          tabIndex={disabled ? -1 : 0}
          {...adjustableProps(shown, format(shown), range, jumpTo)}
          onKeyDown={event => {
            const next = valueAfterKey(event, shown, range);
            if (next !== null && !disabled) {
              event.preventDefault();
              move(next);
            }
          }}
          onKeyUp={commit}
          onBlur={commit}
          onLayout={onLayout}
          style={styles.slider}
        >
          <View style={styles.words}>
            <Text tone="soft" style={styles.label}>
              {label}
            </Text>
            <Text variant="mono">{format(shown)}</Text>
          </View>
          <View style={styles.bar}>
            <Track
              from={getFraction(origin)}
              to={getFraction(shown)}
              tone={tone}
            />
            <View
              style={[
                styles.thumb,
                { left: getFraction(shown) * Math.max(width - THUMB_SIZE, 0) },
              ]}
            />
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  disabled: { opacity: DISABLED_OPACITY },
  slider: {
    minHeight: TOUCH_TARGET,
    gap: SPACE.s,
    paddingVertical: SPACE.xs,
    cursor: 'pointer',
  },
  words: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  label: { flex: 1 },
  bar: { marginBottom: SPACE.s },
  thumb: {
    position: 'absolute',
    top: (METER_HEIGHT - THUMB_SIZE) / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: colours.text,
  },
}));
