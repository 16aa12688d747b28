/** Maps content units (ticks, rows, frames) to points: `value * scale - offset`. */
export interface AxisTransform {
  scale: number;
  offset: number;
}

export interface AxisLimits {
  /** Viewport size in points. */
  size: number;
  /** Content length in content units. */
  length: number;
  minScale: number;
  maxScale: number;
}

/** Half-open interval in content units. */
export interface Interval {
  from: number;
  to: number;
}

export function convertToPosition(axis: AxisTransform, value: number): number {
  'worklet';
  return value * axis.scale - axis.offset;
}

export function convertToValue(axis: AxisTransform, position: number): number {
  'worklet';
  return (position + axis.offset) / axis.scale;
}

export function clampScale(scale: number, limits: AxisLimits): number {
  'worklet';
  return Math.min(limits.maxScale, Math.max(limits.minScale, scale));
}

export function getMaxOffset(scale: number, limits: AxisLimits): number {
  'worklet';
  return Math.max(0, limits.length * scale - limits.size);
}

export function clampTransform(
  axis: AxisTransform,
  limits: AxisLimits,
): AxisTransform {
  'worklet';
  const scale = clampScale(axis.scale, limits);
  const offset = Math.min(
    getMaxOffset(scale, limits),
    Math.max(0, axis.offset),
  );
  return { scale, offset };
}

/** Multiplies the scale by `factor`, keeping the value at position `anchor` fixed. */
export function zoomTransform(
  axis: AxisTransform,
  limits: AxisLimits,
  factor: number,
  anchor: number,
): AxisTransform {
  'worklet';
  const scale = clampScale(axis.scale * factor, limits);
  const offset = convertToValue(axis, anchor) * scale - anchor;
  return clampTransform({ scale, offset }, limits);
}

/** Scrolls the minimum distance that shows `interval`, or its start if it does not fit. */
export function revealInterval(
  axis: AxisTransform,
  limits: AxisLimits,
  interval: Interval,
): AxisTransform {
  const { scale } = axis;
  const endOffset = Math.max(axis.offset, interval.to * scale - limits.size);
  const offset = Math.min(endOffset, interval.from * scale);
  return clampTransform({ scale, offset }, limits);
}
