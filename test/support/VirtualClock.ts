import type { Clock } from '../../src/services/Clock';

interface Timer {
  at: number;
  callback: () => void;
}

const letPromisesSettle = () => new Promise(resolve => setImmediate(resolve));

/** A clock that jumps from timer to timer, so that waits on the cable cost no real time. */
export class VirtualClock implements Clock {
  private time = 0;
  private timers: Timer[] = [];

  now() {
    return this.time;
  }

  after(delay: number, callback: () => void) {
    const timer = { at: this.time + Math.max(0, delay), callback };
    const later = this.timers.findIndex(other => other.at > timer.at);
    this.timers.splice(later < 0 ? this.timers.length : later, 0, timer);
    return () => {
      this.timers = this.timers.filter(other => other !== timer);
    };
  }

  async advance(duration: number) {
    const end = this.time + duration;
    await letPromisesSettle();
    while (this.timers.length > 0 && this.timers[0].at <= end) {
      await this.fireNext();
    }
    this.time = end;
  }

  /** Lets time pass until `work` settles. It suits work that waits on nothing but this clock. */
  async run<Result>(work: Promise<Result>) {
    let settled = false;
    const markSettled = () => {
      settled = true;
    };
    work.then(markSettled, markSettled);
    await letPromisesSettle();
    while (!settled) {
      await this.fireNext();
    }
    return work;
  }

  private async fireNext() {
    const timer = this.timers.shift();
    if (timer) {
      this.time = timer.at;
      timer.callback();
    }
    await letPromisesSettle();
  }
}
