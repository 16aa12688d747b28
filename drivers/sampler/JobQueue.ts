import type { Clock } from '../../src/services/Clock';
import { AppError } from '../../src/types/errors';
import { createCancelledError, throwIfCancelled } from '../../src/types/work';

export type Lane = 'user' | 'background';

interface Job {
  lane: Lane;
  run(): Promise<void>;
  reject(error: AppError): void;
}

/** Runs one job at a time, the user's ahead of those in the background. */
export class JobQueue {
  private readonly waiting: Record<Lane, Set<Job>> = {
    user: new Set(),
    background: new Set(),
  };
  private running: Job | null = null;
  private finished: Promise<void> = Promise.resolve();
  private closedBy: AppError | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly allowsBackground: () => boolean = () => true,
  ) {}

  /** A cancelled job leaves the queue at once. Once it runs, the signal is its own concern. */
  add<Result>(
    lane: Lane,
    work: () => Promise<Result>,
    signal?: AbortSignal,
  ): Promise<Result> {
    return new Promise((resolve, reject) => {
      if (this.closedBy) {
        throw this.closedBy;
      }
      throwIfCancelled(signal);
      const leave = (): void => {
        this.waiting[lane].delete(job);
        reject(createCancelledError());
      };
      const run = async (): Promise<void> => {
        signal?.removeEventListener('abort', leave);
        resolve(await work());
      };
      const job: Job = { lane, run, reject };
      signal?.addEventListener('abort', leave);
      this.waiting[lane].add(job);
      this.advance();
    });
  }

  /** Starts the next job if there is one that may run. */
  advance(): void {
    const job = this.running ? undefined : this.next();
    if (job) {
      this.waiting[job.lane].delete(job);
      this.running = job;
      this.finished = job
        .run()
        .catch(job.reject)
        .then(() => this.moveOnFrom(job));
    }
  }

  /** Fails the jobs that wait and all later ones. Resolves once the running one is over. */
  close(reason: AppError): Promise<void> {
    this.closedBy = reason;
    for (const jobs of Object.values(this.waiting)) {
      jobs.forEach(job => job.reject(reason));
      jobs.clear();
    }
    return this.finished;
  }

  /** Like `close`, and fails the running job too, whatever it is waiting for. */
  abort(reason: AppError): void {
    this.running?.reject(reason);
    this.close(reason);
  }

  private next(): Job | undefined {
    const { user, background } = this.waiting;
    const [first] =
      user.size === 0 && this.allowsBackground() ? background : user;
    return first;
  }

  private moveOnFrom(job: Job): void {
    const { user, background } = this.waiting;
    this.running = null;
    if (job.lane === 'user' && user.size === 0 && background.size > 0) {
      // The caller's next step would otherwise find a whole file ahead of it.
      this.clock.after(0, () => this.advance());
    } else {
      this.advance();
    }
  }
}
