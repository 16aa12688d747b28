import type { FrameRange } from '../../../src/music/frameRange';
import type { Frames } from '../../../src/types/units';

/** The interval at which a gliding fader is sampled. */
const CONTROL_PERIOD: Frames = 256;

/** The frames within the range that are a multiple of `period` away from `origin`. */
export function listGridFrames(
  { from, to }: FrameRange,
  origin: Frames,
  period: Frames = CONTROL_PERIOD,
): Frames[] {
  const firstFrame = origin + Math.ceil((from - origin) / period) * period;
  const frames: Frames[] = [];
  for (let frame = firstFrame; frame < to; frame += period) {
    frames.push(frame);
  }
  return frames;
}

/** The frames that split `range` into blocks of `period`, without its bounds. */
export function listControlFrames(
  range: FrameRange,
  period?: Frames,
): Frames[] {
  return listGridFrames(range, range.from, period).slice(1);
}
