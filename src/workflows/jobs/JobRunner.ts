import type { Clock } from '../../services/Clock';
import type { Host } from '../../services/Host';
import { Listeners } from '../../types/Listeners';
import type { Milliseconds, Seconds } from '../../types/units';
import { throwIfCancelled } from '../../types/work';
import { watchSuspension } from '../watchSuspension';
import type { Job, JobStatus } from './Job';

// A transfer reports every few milliseconds, which is more than a screen should draw.
const REPORT_INTERVAL: Milliseconds = 100;
const ESTIMATE_DELAY: Milliseconds = 1500;

interface RunningJob {
  status: JobStatus;
  controller: AbortController;
  startedAt: Milliseconds;
  reportedAt: Milliseconds;
}

function estimateTimeLeft(elapsed: Milliseconds, done: number): Seconds | null {
  if (elapsed < ESTIMATE_DELAY || done < 0.02) {
    return null;
  }
  return (elapsed / 1000) * ((1 - done) / done);
}

/** Gives every workflow its progress, Cancel and wake lock. */
export class JobRunner {
  private readonly running = new Map<number, RunningJob>();
  private readonly changes = new Listeners<[JobStatus[]]>();
  private readonly wakeUps = new Listeners();
  private lastId = 0;
  private isSuspended = false;
  private lastFailure: { kind: string; error: unknown } | null = null;

  readonly onChange = this.changes.add;

  constructor(
    private readonly clock: Clock,
    private readonly host: Host,
  ) {
    watchSuspension(host, isSuspended => {
      this.isSuspended = isSuspended;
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
    const running: RunningJob = {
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
      return await work(this.createJob(running, 0, 1));
    } catch (error) {
      this.lastFailure = { kind, error };
      throw error;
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

  /** Returns the kind of the job that has just failed with `error`, or undefined if `error` came from elsewhere. */
  getFailedJobKind(error: unknown): string | undefined {
    const failure = this.lastFailure;
    return failure && failure.error === error ? failure.kind : undefined;
  }

  isBusy(): boolean {
    return this.running.size > 0;
  }

  private createJob(running: RunningJob, start: number, end: number): Job {
    const { signal } = running.controller;
    const scaleProgress = (done: number): number =>
      start + (end - start) * done;
    return {
      signal,
      onProgress: done => this.report(running, scaleProgress(done)),
      checkpoint: () => this.waitUntilResumed(signal),
      part: (from, to, step) => {
        running.status = {
          ...running.status,
          step: step ?? running.status.step,
        };
        this.report(running, scaleProgress(from), step !== undefined);
        return this.createJob(running, scaleProgress(from), scaleProgress(to));
      },
    };
  }

  private report(
    running: RunningJob,
    progress: number,
    isImmediate: boolean = false,
  ): void {
    const now = this.clock.now();
    if (isImmediate || now - running.reportedAt >= REPORT_INTERVAL) {
      const done = Math.max(progress, running.status.done);
      running.reportedAt = now;
      this.update(running, {
        done,
        timeLeft: estimateTimeLeft(now - running.startedAt, done),
      });
    }
  }

  private async waitUntilResumed(signal: AbortSignal): Promise<void> {
    while (this.isSuspended && !signal.aborted) {
      await new Promise<void>(resolve => {
        const stopListening = this.wakeUps.add(() => {
          stopListening();
          resolve();
        });
      });
    }
    throwIfCancelled(signal);
  }

  private update(running: RunningJob, changed: Partial<JobStatus>): void {
    running.status = { ...running.status, ...changed };
    this.publish();
  }

  private publish(): void {
    this.changes.emit([...this.running.values()].map(({ status }) => status));
  }
}
