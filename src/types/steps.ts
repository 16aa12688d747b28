import type { Steps } from './work';

/** How a caller has heavy work done: in slices of time, and with its own Cancel. */
export type RunSteps = <Result>(steps: Steps<Result>) => Promise<Result>;

/** Runs every step at once. For work that is known to be small. */
export function finishSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

/** Makes `steps` the part of a larger job that lies between two points of its progress. */
export function* stepsBetween<Result>(
  from: number,
  to: number,
  steps: Steps<Result>,
): Steps<Result> {
  let step = steps.next();
  while (!step.done) {
    yield from + (to - from) * step.value;
    step = steps.next();
  }
  return step.value;
}
