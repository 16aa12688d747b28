import type { Clock } from '../../src/services/Clock';
import type { Milliseconds } from '../../src/types/units';
import {
  throwIfCancelled,
  type Steps,
  type WorkOptions,
} from '../../src/types/work';

/** Runs one step of a job. Returns true if more steps remain. */
type JobStep = () => boolean;

/** Runs jobs round-robin, and yields to the event loop after each `sliceDuration` for touch and MIDI events. */
export class TimeSlicer {
  private readonly queue: JobStep[] = [];
  private isBusy = false;
  // Accumulated across jobs, or a chain of short jobs would never yield.
  private busyTime: Milliseconds = 0;

  constructor(
    private readonly clock: Clock,
    private readonly sliceDuration: Milliseconds,
  ) {}

  run<Result>(
    steps: Steps<Result>,
    { signal, onProgress }: WorkOptions = {},
  ): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.enqueue(() => {
        try {
          throwIfCancelled(signal);
          const step = steps.next();
          if (!step.done) {
            onProgress?.(step.value);
            return true;
          }
          resolve(step.value);
        } catch (error) {
          reject(error);
        }
        return false;
      });
    });
  }

  private enqueue(jobStep: JobStep): void {
    this.queue.push(jobStep);
    if (!this.isBusy) {
      this.isBusy = true;
      Promise.resolve().then(() => this.runSlice());
    }
  }

  private runSlice(): void {
    const startTime = this.clock.now() - this.busyTime;
    while (this.busyTime < this.sliceDuration) {
      const jobStep = this.queue.shift();
      if (!jobStep) {
        this.isBusy = false;
        return;
      }
      if (jobStep()) {
        this.queue.push(jobStep);
      }
      this.busyTime = this.clock.now() - startTime;
    }
    this.clock.after(0, () => {
      this.busyTime = 0;
      this.runSlice();
    });
  }
}
