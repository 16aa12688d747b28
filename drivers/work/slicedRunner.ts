import type { Clock } from '../../src/services/Clock';
import type { Milliseconds } from '../../src/types/units';
import { clearSlabPool, hasFreeSlabs } from '../audio/slabPool';
import { getTask } from './tasks';
import { TimeSlicer } from './TimeSlicer';
import type { WorkRunner } from './WorkRunner';

/**
 * React Native fires timers only on display frames, even with a delay of 0, so one slice runs per
 * 16.7 ms. A shorter slice would leave the thread idle, and slow every task by the same ratio.
 */
const UI_SLICE_DURATION: Milliseconds = 12;
/** How long the memory that a render released is kept for the next one. */
const POOL_TIMEOUT: Milliseconds = 3000;

/** Runs tasks on the caller's own thread, a few milliseconds at a time. */
export function createSlicedRunner(
  clock: Clock,
  sliceDuration: Milliseconds = UI_SLICE_DURATION,
): WorkRunner {
  const slicer = new TimeSlicer(clock, sliceDuration);
  let isPoolClearScheduled = false;

  function schedulePoolClear(): void {
    if (!isPoolClearScheduled && hasFreeSlabs()) {
      isPoolClearScheduled = true;
      clock.after(POOL_TIMEOUT, () => {
        isPoolClearScheduled = false;
        clearSlabPool();
      });
    }
  }

  return {
    run: (name, input, options = {}) =>
      slicer
        .run(getTask(name)(input, options.shared ?? []), options)
        .finally(schedulePoolClear),
  };
}
