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

/** Maps the progress of `steps` to the range from `start` to `end`. */
export function* scaleProgress<Result>(
  steps: Steps<Result>,
  start: number,
  end: number,
): Steps<Result> {
  let step = steps.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = steps.next();
  }
  return step.value;
}
