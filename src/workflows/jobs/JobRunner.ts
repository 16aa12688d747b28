import type { Clock } from '../../services/Clock';
import type { Host } from '../../services/Host';
import { Listeners } from '../../types/Listeners';
import type { Milliseconds, Seconds } from '../../types/units';
import { throwIfCancelled } from '../../types/work';
import type { Job, JobStatus } from './Job';

// A transfer reports every few milliseconds, which is more than a screen should draw.
const REPORT_EVERY: Milliseconds = 100;
const ESTIMATE_AFTER: Milliseconds = 1500;

interface Running {
  status: JobStatus;
  controller: AbortController;
  startedAt: Milliseconds;
  reportedAt: Milliseconds;
}

function estimateTimeLeft(elapsed: Milliseconds, done: number): Seconds | null {
  if (elapsed < ESTIMATE_AFTER || done < 0.02) {
    return null;
  }
  return (elapsed / 1000) * ((1 - done) / done);
}

/** Gives every workflow its progress, Cancel and wake lock. */
export class JobRunner {
  private readonly running = new Map<number, Running>();
  private readonly changes = new Listeners<[JobStatus[]]>();
  private readonly wakeUps = new Listeners();
  private lastId = 0;
  private suspended = false;

  readonly onChange = this.changes.add;

  constructor(
    private readonly clock: Clock,
    private readonly host: Host,
  ) {
    host.onForeground(inFront => {
      // A computer keeps a hidden window running; a phone would cut it off mid-file.
      this.suspended = !inFront && host.deviceClass !== 'desktop';
      this.wakeUps.emit();
    });
  }

  async run<Result>(
    kind: string,
    title: string,
    work: (job: Job) => Promise<Result>,
  ): Promise<Result> {
    this.lastId += 1;
    const id = this.lastId;
    const running: Running = {
      status: {
        id,
        kind,
        title,
        step: '',
        done: 0,
        timeLeft: null,
        cancelling: false,
      },
      controller: new AbortController(),
      startedAt: this.clock.now(),
      reportedAt: this.clock.now(),
    };
    const releaseWakeLock = this.host.stayAwake();
    this.running.set(id, running);
    this.publish();
    try {
      return await work(this.jobOver(running, 0, 1));
    } finally {
      releaseWakeLock();
      this.running.delete(id);
      this.publish();
    }
  }

  cancel(id: number): void {
    const running = this.running.get(id);
    if (running) {
      running.controller.abort();
      this.update(running, { cancelling: true });
      this.wakeUps.emit();
    }
  }

  isBusy(): boolean {
    return this.running.size > 0;
  }

  private jobOver(running: Running, start: number, end: number): Job {
    const { signal } = running.controller;
    const within = (done: number): number => start + (end - start) * done;
    return {
      signal,
      onProgress: done => this.report(running, within(done)),
      checkpoint: () => this.waitUntilInFront(signal),
      part: (from, to, step) => {
        running.status = {
          ...running.status,
          step: step ?? running.status.step,
        };
        this.report(running, within(from), step !== undefined);
        return this.jobOver(running, within(from), within(to));
      },
    };
  }

  private report(
    running: Running,
    progress: number,
    atOnce: boolean = false,
  ): void {
    const now = this.clock.now();
    if (atOnce || now - running.reportedAt >= REPORT_EVERY) {
      const done = Math.max(progress, running.status.done);
      running.reportedAt = now;
      this.update(running, {
        done,
        timeLeft: estimateTimeLeft(now - running.startedAt, done),
      });
    }
  }

  private async waitUntilInFront(signal: AbortSignal): Promise<void> {
    while (this.suspended && !signal.aborted) {
      await new Promise<void>(resolve => {
        const stopListening = this.wakeUps.add(() => {
          stopListening();
          resolve();
        });
      });
    }
    throwIfCancelled(signal);
  }

  private update(running: Running, changed: Partial<JobStatus>): void {
    running.status = { ...running.status, ...changed };
    this.publish();
  }

  private publish(): void {
    this.changes.emit([...this.running.values()].map(({ status }) => status));
  }
}
