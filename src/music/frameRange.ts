import type { Frames } from '../types/units';

/** `to` is exclusive. */
export interface FrameRange {
  from: Frames;
  to: Frames;
}

export function shiftRange(
  { from, to }: FrameRange,
  offset: Frames,
): FrameRange {
  return { from: from + offset, to: to + offset };
}
