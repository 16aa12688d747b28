import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  DISABLED_OPACITY,
  makeStyles,
  TOUCH_TARGET,
  useTheme,
  withAlpha,
} from '../../theme';
import type { Frames } from '../../types/units';
import type { ViewKeyEvent } from '../keyboard';
import { Text } from '../Text';
import { convertToPosition } from '../timeline/axis';
import { readAxis, scrollIntoView, type Axis } from '../timeline/useAxis';
import { useDraftValue } from '../useDraftValue';
import { adjustableProps, valueAfterKey } from '../valueRange';
import { HandleLine, HandleRamp, HandleShade } from './HandleMarks';
import {
  getHandleFrame,
  getHandleValue,
  type WaveformHandle,
} from './WaveformHandle';

interface Props {
  handle: WaveformHandle;
  axis: Axis;
  height: number;
}

const LANE_FRACTIONS = { top: 0, middle: 0.5, bottom: 1 };
const GRIP_SIZE = 24;
/** A drag must go sideways first, so that a scroll view around the waveform still scrolls. */
const ACTIVE_OFFSETS: [number, number] = [-2, 2];

/** One handle. A drag moves it on the UI thread, and renders nothing until it ends. */
export function HandleControl({ handle, axis, height }: Props): ReactElement {
  const styles = useStyles();
  const colour = useTheme().colours[handle.tone ?? 'accent'];
  const { shown, move, commit } = useDraftValue(handle.value, handle.onCommit);
  const restingFrame = getHandleFrame(handle, shown);
  const frame = useSharedValue(restingFrame);
  const dragOffset = useSharedValue(0);
  const limitFrames = [handle.min, handle.max].map(value =>
    getHandleFrame(handle, value),
  );
  const minFrame = Math.min(...limitFrames);
  const maxFrame = Math.max(...limitFrames);
  const [dropCount, setDropCount] = useState(0);

  // `dropCount` also resets the position after a drag that did not change the value.
  useEffect(() => frame.set(restingFrame), [frame, restingFrame, dropCount]);

  function commitValue(value: number): void {
    move(value);
    commit();
  }

  function handleDrop(droppedFrame: Frames, isCancelled: boolean): void {
    if (!isCancelled && droppedFrame !== restingFrame) {
      commitValue(getHandleValue(handle, droppedFrame));
    }
    setDropCount(previous => previous + 1);
  }

  function handleKeyDown(event: ViewKeyEvent): void {
    const value = valueAfterKey(event, shown, handle);
    if (value !== null) {
      const targetFrame = getHandleFrame(handle, value);
      event.preventDefault();
      move(value);
      scrollIntoView(axis, { from: targetFrame, to: targetFrame });
    }
  }

  const pan = usePanGesture({
    activeOffsetX: ACTIVE_OFFSETS,
    onBegin: ({ absoluteX }) => {
      'worklet';
      dragOffset.set(frame.get() - absoluteX / axis.scale.get());
    },
    onUpdate: ({ absoluteX }) => {
      'worklet';
      const pointerFrame = dragOffset.get() + absoluteX / axis.scale.get();
      frame.set(Math.min(maxFrame, Math.max(minFrame, pointerFrame)));
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      scheduleOnRN(handleDrop, frame.get(), canceled);
    },
  });

  // The grip stops at the viewport's edge, so that it stays reachable and focus never scrolls the view.
  const gripStyle = useAnimatedStyle(() => {
    const { size } = axis.limits;
    const position = convertToPosition(readAxis(axis), frame.get());
    const left = Math.min(
      size - TOUCH_TARGET,
      Math.max(0, position - TOUCH_TARGET / 2),
    );
    return {
      opacity: position < -1 || position > size + 1 ? DISABLED_OPACITY : 1,
      transform: [{ translateX: left }],
    };
  });
  const top = LANE_FRACTIONS[handle.lane] * (height - TOUCH_TARGET);

  return (
    <>
      <View style={styles.marks}>
        {handle.shade && (
          <HandleShade axis={axis} frame={frame} side={handle.shade} />
        )}
        {handle.ramp && (
          <HandleRamp
            axis={axis}
            frame={frame}
            ramp={handle.ramp}
            height={height}
          />
        )}
        <HandleLine
          axis={axis}
          frame={frame}
          colour={handle.mapping ? withAlpha(colour, 0.3) : colour}
        />
      </View>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View
          role="slider"
          aria-label={handle.label}
          tabIndex={0}
          {...adjustableProps(
            shown,
            handle.formatValue(shown),
            handle,
            commitValue,
          )}
          onKeyDown={handleKeyDown}
          onKeyUp={commit}
          onBlur={commit}
          style={[styles.target, { top }, gripStyle]}
        >
          <View style={[styles.grip, { backgroundColor: colour }]}>
            <Text variant="tiny" tone="onAccent" allowFontScaling={false}>
              {handle.symbol}
            </Text>
          </View>
        </Animated.View>
      </GestureDetector>
    </>
  );
}

const useStyles = makeStyles(({ colours, radius }) => ({
  marks: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  target: {
    position: 'absolute',
    zIndex: 1,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
  grip: {
    width: GRIP_SIZE,
    height: GRIP_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colours.well,
    borderRadius: radius.button,
  },
}));
