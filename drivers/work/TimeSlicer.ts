import type { Clock } from '../../src/services/Clock';
import type { Milliseconds } from '../../src/types/units';
import {
  throwIfCancelled,
  type Steps,
  type WorkOptions,
} from '../../src/types/work';

/** Takes one step of a job, and says whether more are left. */
type Turn = () => boolean;

/** Steps through jobs in turn, and rests after each slice so that touches and MIDI get through. */
export class TimeSlicer {
  private readonly turns: Turn[] = [];
  private isBusy = false;
  // Counted across jobs: a chain of short ones would otherwise never rest.
  private workedSinceRest: Milliseconds = 0;

  constructor(
    private readonly clock: Clock,
    private readonly slice: Milliseconds,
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

  private enqueue(turn: Turn): void {
    this.turns.push(turn);
    if (!this.isBusy) {
      this.isBusy = true;
      Promise.resolve().then(() => this.work());
    }
  }

  private work(): void {
    const began = this.clock.now() - this.workedSinceRest;
    while (this.workedSinceRest < this.slice) {
      const turn = this.turns.shift();
      if (!turn) {
        this.isBusy = false;
        return;
      }
      if (turn()) {
        this.turns.push(turn);
      }
      this.workedSinceRest = this.clock.now() - began;
    }
    this.clock.after(0, () => {
      this.workedSinceRest = 0;
      this.work();
    });
  }
}
