import type { Ticks } from '../types/units';
import { clamp } from './limits';

/** `to` is exclusive. */
export interface LoopRange {
  from: Ticks;
  to: Ticks;
}

/** Clamps `range` to a timeline of `length` ticks. An empty result, as after deleting the looped bars, becomes the whole timeline. */
export function resolveLoopRange(
  range: Partial<LoopRange>,
  length: Ticks,
): LoopRange {
  const from = clamp(range.from ?? 0, 0, length);
  const to = clamp(range.to ?? length, 0, length);
  return to - from >= 1 ? { from, to } : { from: 0, to: length };
}

/** Wraps a position at or past `to` back into the range. Earlier positions are unchanged. */
export function wrapIntoLoop(
  { from, to }: LoopRange,
  position: number,
): number {
  return position >= to && to > from
    ? from + ((position - from) % (to - from))
    : position;
}
