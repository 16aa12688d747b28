import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { useSize } from '../hooks/useSize';
import { makeStyles } from '../theme';

interface Props {
  /** Negative hides the line. */
  position: SharedValue<number>;
  /** The position at the right edge. */
  length: number;
  /** Whether a position past `length` starts again from the left. Defaults to true. */
  wraps?: boolean;
}

/** A playhead over the whole of its parent, for a drawing that does not scroll or zoom. */
export function PositionLine({
  position,
  length,
  wraps = true,
}: Props): ReactElement {
  const styles = useStyles();
  const { width, onLayout } = useSize();
  const lineStyle = useAnimatedStyle(() => {
    const fraction = Math.max(0, position.get()) / length;
    const offset = wraps ? fraction % 1 : Math.min(1, fraction);
    return {
      opacity: position.get() < 0 ? 0 : 1,
      transform: [{ translateX: offset * width }],
    };
  });
  return (
    <View onLayout={onLayout} style={[StyleSheet.absoluteFill, styles.frame]}>
      <Animated.View style={[styles.line, lineStyle]} />
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  frame: { pointerEvents: 'none' },
  line: { flex: 1, width: 2, backgroundColor: colours.text },
}));
