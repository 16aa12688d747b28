import type { Frames } from '../../../src/types/units';
import type { Steps } from '../../../src/types/work';

/** A few milliseconds of work for a typical kernel on Hermes. */
const DEFAULT_BLOCK_LENGTH: Frames = 4096;

/** Calls `visit` for consecutive ranges of `frameCount`, and yields after each. */
export function* forEachBlock(
  frameCount: Frames,
  visit: (from: Frames, to: Frames) => void,
  blockLength: Frames = DEFAULT_BLOCK_LENGTH,
): Steps<void> {
  for (let from = 0; from < frameCount; from += blockLength) {
    const to = Math.min(from + blockLength, frameCount);
    visit(from, to);
    yield to / frameCount;
  }
}
