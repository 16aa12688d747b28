import type { Clock } from '../../src/services/Clock';
import type { Milliseconds } from '../../src/types/units';
import { taskNamed } from './tasks';
import { TimeSlicer } from './TimeSlicer';
import type { WorkRunner } from './WorkRunner';

/** Leaves most of a screen frame for everything else. */
const INTERFACE_SLICE: Milliseconds = 5;

/** Runs tasks on the caller's own thread, a few milliseconds at a time. */
export function createSlicedRunner(
  clock: Clock,
  slice: Milliseconds = INTERFACE_SLICE,
): WorkRunner {
  const slicer = new TimeSlicer(clock, slice);
  return {
    run: (name, input, options = {}) =>
      slicer.run(taskNamed(name)(input, options.shared ?? []), options),
  };
}
