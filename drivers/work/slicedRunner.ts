import type { Clock } from '../../src/services/Clock';
import type { Milliseconds } from '../../src/types/units';
import { getTask } from './tasks';
import { TimeSlicer } from './TimeSlicer';
import type { WorkRunner } from './WorkRunner';

/** Leaves most of a screen frame for everything else. */
const UI_SLICE_DURATION: Milliseconds = 5;

/** Runs tasks on the caller's own thread, a few milliseconds at a time. */
export function createSlicedRunner(
  clock: Clock,
  sliceDuration: Milliseconds = UI_SLICE_DURATION,
): WorkRunner {
  const slicer = new TimeSlicer(clock, sliceDuration);
  return {
    run: (name, input, options = {}) =>
      slicer.run(getTask(name)(input, options.shared ?? []), options),
  };
}
