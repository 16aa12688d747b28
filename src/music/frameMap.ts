import type { Frames } from '../types/units';
import type { FrameRange } from './frameRange';
import { clamp } from './limits';

/** Relates positions in a source to positions in the audio rendered from it. */
export interface FrameMap {
  /** The part of the source that is rendered. */
  sourceRange: FrameRange;
  isReversed: boolean;
  /** The output length of `sourceRange`. */
  bodyLength: Frames;
  /** `bodyLength` plus the decay of any effects. */
  totalLength: Frames;
}

export function createIdentityMap(frameCount: Frames): FrameMap {
  return {
    sourceRange: { from: 0, to: frameCount },
    isReversed: false,
    bodyLength: frameCount,
    totalLength: frameCount,
  };
}

function getScale({ sourceRange, bodyLength }: FrameMap): number {
  return bodyLength / (sourceRange.to - sourceRange.from);
}

function applyDirection(map: FrameMap, { from, to }: FrameRange): FrameRange {
  return map.isReversed
    ? { from: map.bodyLength - to, to: map.bodyLength - from }
    : { from, to };
}

/** Returns null if no part of the source `range` is in the output. */
export function mapToOutput(
  map: FrameMap,
  range: FrameRange,
): FrameRange | null {
  const convertFrame = (frame: Frames): Frames =>
    clamp(
      Math.round((frame - map.sourceRange.from) * getScale(map)),
      0,
      map.bodyLength,
    );
  const from = convertFrame(range.from);
  const to = convertFrame(range.to);
  return to > from ? applyDirection(map, { from, to }) : null;
}

/** The inverse of `mapToOutput`. The result is fractional, so that a round trip is exact. */
export function mapToSource(map: FrameMap, range: FrameRange): FrameRange {
  const convertFrame = (frame: Frames): number =>
    map.sourceRange.from + clamp(frame, 0, map.bodyLength) / getScale(map);
  const { from, to } = applyDirection(map, range);
  return { from: convertFrame(from), to: convertFrame(to) };
}

/** Extends an output `range` that ends with the body over the effects' decay. */
export function includeTail(map: FrameMap, range: FrameRange): FrameRange {
  return range.to === map.bodyLength
    ? { ...range, to: map.totalLength }
    : range;
}

/** The source frames under the output `selection`. The result has at least one frame. */
export function getCropRange(map: FrameMap, selection: FrameRange): FrameRange {
  const exact = mapToSource(map, selection);
  const from = Math.min(Math.round(exact.from), map.sourceRange.to - 1);
  return { from, to: Math.max(from + 1, Math.round(exact.to)) };
}
