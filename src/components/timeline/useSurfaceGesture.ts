import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import {
  PointerType,
  usePanGesture,
  type PanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import { cancelAnimation, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  createPressTracker,
  type Position,
  type PressTarget,
} from './pressTracker';
import {
  flingAxis,
  scrollAxis,
  zoomAxis,
  type Axis,
  type Viewport,
} from './useAxis';

/** Fingers closer than this along an axis do not zoom it, so a horizontal pinch zooms only x. */
const MIN_PINCH_SPAN = 64;

/** Scrolls and zooms so that the content follows one or two touches. */
function followTouches(
  axis: Axis,
  key: 'x' | 'y',
  previous: Position[],
  current: Position[],
): void {
  'worklet';
  const lastIndex = current.length - 1;
  const previousCenter = (previous[0][key] + previous[lastIndex][key]) / 2;
  const currentCenter = (current[0][key] + current[lastIndex][key]) / 2;
  const previousSpan = Math.abs(previous[0][key] - previous[lastIndex][key]);
  const currentSpan = Math.abs(current[0][key] - current[lastIndex][key]);
  const factor =
    Math.max(currentSpan, MIN_PINCH_SPAN) /
    Math.max(previousSpan, MIN_PINCH_SPAN);
  zoomAxis(axis, factor, previousCenter);
  scrollAxis(axis, previousCenter - currentCenter);
}

/** Scrolls and pinches on the UI thread, and passes single-pointer presses to `onPress`. */
export function useSurfaceGesture(
  viewport: Viewport,
  onPress: PressTarget['onPress'],
): { gesture: PanGesture; cancelPress: () => void } {
  const isScrolling = useSharedValue(false);
  const previousTouches = useSharedValue<Position[]>([]);
  const target = {
    viewport,
    onPress,
    onScrollStart: () => isScrolling.set(true),
  };
  const latestTarget = useRef(target);
  useLayoutEffect(() => {
    latestTarget.current = target;
  });
  const [tracker] = useState(() =>
    createPressTracker(() => latestTarget.current),
  );
  useEffect(() => tracker.finalizePress, [tracker]);

  const config = useMemo((): PanGestureConfig => {
    const { startPress, movePress, releasePress, finalizePress } = tracker;
    return {
      onTouchesDown: ({ allTouches, pointerType }) => {
        'worklet';
        cancelAnimation(viewport.x.offset);
        cancelAnimation(viewport.y.offset);
        viewport.x.isPagingPaused.set(true);
        previousTouches.set(allTouches);
        isScrolling.set(allTouches.length > 1);
        if (allTouches.length > 1) {
          scheduleOnRN(finalizePress);
        } else {
          scheduleOnRN(
            startPress,
            allTouches[0],
            pointerType === PointerType.TOUCH,
          );
        }
      },
      onTouchesMove: ({ allTouches }) => {
        'worklet';
        const previous = previousTouches.get();
        previousTouches.set(allTouches);
        if (!isScrolling.get()) {
          scheduleOnRN(movePress, allTouches[0]);
        } else if (previous.length === allTouches.length) {
          followTouches(viewport.x, 'x', previous, allTouches);
          followTouches(viewport.y, 'y', previous, allTouches);
        }
      },
      onTouchesUp: ({ changedTouches }) => {
        'worklet';
        scheduleOnRN(releasePress, changedTouches[0]);
      },
      onTouchesCancel: () => {
        'worklet';
        scheduleOnRN(finalizePress);
      },
      onDeactivate: ({ velocityX, velocityY, pointerType }) => {
        'worklet';
        if (isScrolling.get() && pointerType === PointerType.TOUCH) {
          flingAxis(viewport.x, -velocityX);
          flingAxis(viewport.y, -velocityY);
        }
      },
    };
  }, [tracker, viewport, isScrolling, previousTouches]);
  return { gesture: usePanGesture(config), cancelPress: tracker.finalizePress };
}
