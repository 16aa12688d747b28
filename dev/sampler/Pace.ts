import type { Clock } from '../../src/services/Clock';
import type { Milliseconds } from '../../src/types/units';

export type Timing = 'instant' | 'measured';

/** How long real units take, in milliseconds. */
export const MEASURED = {
  request: 2,
  readPage: 2.3,
  waveformPage: 3.5,
  writePage: 4.8,
  lastWritePage: 175,
  metadataPage: 4.8,
  start: 9,
  change: 20,
  delete: 85,
  projectSwitch: 1350,
  powerCycle: 2000,
};

/** Spaces out a unit's answers, which leave in the order of their requests. */
export class Pace {
  private busyUntil: Milliseconds = 0;
  private era = 0;

  constructor(
    private readonly clock: Clock,
    public timing: Timing,
  ) {}

  /** Books the unit's time, and tells when the work will be done. */
  book(work: Milliseconds): Milliseconds {
    return this.stall(this.timing === 'measured' ? work : 0);
  }

  /** Like `book`, but it takes time even on an instant unit. */
  stall(duration: Milliseconds): Milliseconds {
    this.busyUntil = Math.max(this.busyUntil, this.clock.now()) + duration;
    return this.busyUntil;
  }

  /** Never calls back within the caller's own turn, as no cable would. */
  at(time: Milliseconds, callback: () => void): void {
    const era = this.era;
    const run = (): void => {
      if (era === this.era) {
        callback();
      }
    };
    if (time > this.clock.now()) {
      this.clock.after(time - this.clock.now(), run);
    } else {
      Promise.resolve().then(run);
    }
  }

  dropPending(): void {
    this.era += 1;
    this.busyUntil = 0;
  }
}
