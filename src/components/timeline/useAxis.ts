import { useEffect, useMemo, useRef, useState } from 'react';
import {
  useSharedValue,
  withDecay,
  type SharedValue,
} from 'react-native-reanimated';
import {
  clampScale,
  clampTransform,
  getMaxOffset,
  revealInterval,
  zoomTransform,
  type AxisLimits,
  type AxisTransform,
  type Interval,
} from './axis';

/** A scrollable, zoomable axis. It lives on the UI thread, so changing it renders nothing. */
export interface Axis {
  scale: SharedValue<number>;
  offset: SharedValue<number>;
  /** Set by a press, so that the playhead does not scroll away what is being edited. */
  isPagingPaused: SharedValue<boolean>;
  limits: AxisLimits;
  initial: AxisTransform;
}

/** Views scroll together by sharing an axis. */
export interface Viewport {
  x: Axis;
  y: Axis;
}

interface AxisOptions {
  /** Viewport size in points. Must be positive. */
  size: number;
  /** Content length in content units. Must be positive. */
  length: number;
  /** Points per unit. Zooming out always stops once the content fits. */
  minScale?: number;
  /** Without it the axis does not zoom. */
  maxScale?: number;
  initialScale?: number;
  /** The value to centre on mount. */
  initialCenter?: number;
}

export function readAxis(axis: Axis): AxisTransform {
  'worklet';
  return { scale: axis.scale.get(), offset: axis.offset.get() };
}

/** The transform of content that is translated by `shift` units, rounded to whole points. */
export function readShiftedAxis(
  axis: Axis,
  shift?: SharedValue<number>,
): AxisTransform {
  'worklet';
  const { scale, offset } = readAxis(axis);
  return { scale, offset: offset - Math.round((shift?.get() ?? 0) * scale) };
}

function writeAxis(axis: Axis, transform: AxisTransform): void {
  'worklet';
  axis.scale.set(transform.scale);
  axis.offset.set(transform.offset);
}

export function scrollAxis(axis: Axis, distance: number): void {
  'worklet';
  const { scale, offset } = readAxis(axis);
  writeAxis(
    axis,
    clampTransform({ scale, offset: offset + distance }, axis.limits),
  );
}

/** `anchor` is the position that stays fixed; it defaults to the centre. */
export function zoomAxis(axis: Axis, factor: number, anchor?: number): void {
  'worklet';
  const position = anchor ?? axis.limits.size / 2;
  writeAxis(axis, zoomTransform(readAxis(axis), axis.limits, factor, position));
}

/** Starts momentum scrolling at `velocity` points per second. */
export function flingAxis(axis: Axis, velocity: number): void {
  'worklet';
  const maxOffset = getMaxOffset(axis.scale.get(), axis.limits);
  if (maxOffset > 0) {
    axis.offset.set(withDecay({ velocity, clamp: [0, maxOffset] }));
  }
}

export function scrollIntoView(axis: Axis, interval: Interval): void {
  writeAxis(axis, revealInterval(readAxis(axis), axis.limits, interval));
}

export function useAxis({
  size,
  length,
  minScale = 0,
  maxScale,
  initialScale = 0,
  initialCenter = 0,
}: AxisOptions): Axis {
  const limits = useMemo((): AxisLimits => {
    const fitScale = Math.max(size / length, minScale);
    const upperScale = maxScale ?? fitScale;
    return {
      size,
      length,
      minScale: Math.min(fitScale, upperScale),
      maxScale: upperScale,
    };
  }, [size, length, minScale, maxScale]);
  const [initial] = useState(() => {
    const scale = clampScale(initialScale, limits);
    return clampTransform(
      { scale, offset: initialCenter * scale - size / 2 },
      limits,
    );
  });
  const scale = useSharedValue(initial.scale);
  const offset = useSharedValue(initial.offset);
  const isPagingPaused = useSharedValue(false);
  const axis = useMemo(
    () => ({ scale, offset, isPagingPaused, limits, initial }),
    [scale, offset, isPagingPaused, limits, initial],
  );

  // An axis that was fully zoomed out stays so when resized, and gets `initialScale` for a new length.
  const previousLimits = useRef(limits);
  useEffect(() => {
    const current = readAxis(axis);
    const wasZoomedOut = current.scale <= previousLimits.current.minScale;
    const resetScale =
      axis.limits.length === previousLimits.current.length ? 0 : initialScale;
    previousLimits.current = axis.limits;
    writeAxis(
      axis,
      clampTransform(
        wasZoomedOut ? { ...current, scale: resetScale } : current,
        axis.limits,
      ),
    );
  }, [axis, initialScale]);

  return axis;
}

export function useViewport(x: Axis, y: Axis): Viewport {
  return useMemo(() => ({ x, y }), [x, y]);
}
