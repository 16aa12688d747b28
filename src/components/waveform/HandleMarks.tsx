import type { ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { makeStyles, withAlpha } from '../../theme';
import type { Frames } from '../../types/units';
import { convertToPosition } from '../timeline/axis';
import { readAxis, type Axis } from '../timeline/useAxis';
import type { WaveformHandle } from './WaveformHandle';

interface MarkProps {
  axis: Axis;
  /** The handle's position, which a drag writes on the UI thread. */
  frame: SharedValue<Frames>;
}

export function HandleShade({
  axis,
  frame,
  side,
}: MarkProps & { side: 'before' | 'after' }): ReactElement {
  const styles = useStyles();
  const transformStyle = useAnimatedStyle(() => {
    const { size } = axis.limits;
    const position = Math.min(
      size,
      Math.max(0, convertToPosition(readAxis(axis), frame.get())),
    );
    return {
      transform: [
        { translateX: side === 'before' ? position - size : position },
      ],
    };
  });
  return <Animated.View style={[styles.shade, transformStyle]} />;
}

interface RampProps extends MarkProps {
  ramp: NonNullable<WaveformHandle['ramp']>;
  height: number;
}

/** A rotated view, clipped to the viewport first so that its size is bounded at any zoom. */
export function HandleRamp({
  axis,
  frame,
  ramp,
  height,
}: RampProps): ReactElement {
  const styles = useStyles();
  const { anchor, peak } = ramp;
  const transformStyle = useAnimatedStyle(() => {
    const { size } = axis.limits;
    const anchorX = convertToPosition(readAxis(axis), anchor);
    const handleX = convertToPosition(readAxis(axis), frame.get());
    const silentX = peak === 'handle' ? anchorX : handleX;
    const peakX = peak === 'handle' ? handleX : anchorX;
    const slope = -height / (peakX - silentX || 1);
    const startX = Math.min(size, Math.max(0, silentX));
    const deltaX = Math.min(size, Math.max(0, peakX)) - startX;
    return {
      opacity: deltaX === 0 ? 0 : 0.7,
      transform: [
        { translateX: startX },
        { translateY: height + slope * (startX - silentX) },
        { rotate: `${Math.atan2(slope * deltaX, deltaX)}rad` },
        { scaleX: Math.max(1, Math.hypot(deltaX, slope * deltaX)) / size },
      ],
    };
  });
  return <Animated.View style={[styles.ramp, transformStyle]} />;
}

export function HandleLine({
  axis,
  frame,
  colour,
}: MarkProps & { colour: string }): ReactElement {
  const styles = useStyles();
  const transformStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: convertToPosition(readAxis(axis), frame.get()) }],
  }));
  return (
    <Animated.View
      style={[styles.line, { backgroundColor: colour }, transformStyle]}
    />
  );
}

const useStyles = makeStyles(({ colours }) => ({
  shade: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    backgroundColor: withAlpha(colours.well, 0.72),
    pointerEvents: 'none',
  },
  ramp: {
    position: 'absolute',
    top: 0,
    width: '100%',
    height: 1.5,
    transformOrigin: 'left center',
    backgroundColor: colours.text,
    pointerEvents: 'none',
  },
  line: {
    position: 'absolute',
    left: -1,
    width: 2,
    height: '100%',
    pointerEvents: 'none',
  },
}));
