import type { Clock } from '../services/Clock';
import type { Milliseconds } from '../types/units';
import type { Unsubscribe } from '../types/work';

const RETRY_INTERVAL: Milliseconds = 5000;

/** Repeats failed saves of work that exists only in memory, so that freeing space is enough to keep it. */
export class SaveRetrier {
  private readonly timersById = new Map<string, Unsubscribe>();
  private isStopped = false;

  constructor(private readonly clock: Clock) {}

  /** Calls `save` at intervals until it resolves. It replaces an earlier `save` for the same `id`. */
  scheduleRetry(id: string, save: () => Promise<unknown>): void {
    if (this.isStopped) {
      return;
    }
    const retrySave = (): void => {
      this.timersById.delete(id);
      save().catch(() => this.scheduleRetry(id, save));
    };
    this.timersById.get(id)?.();
    this.timersById.set(id, this.clock.after(RETRY_INTERVAL, retrySave));
  }

  stopRetries(): void {
    this.isStopped = true;
    this.timersById.forEach(cancelTimer => cancelTimer());
  }
}
