import { AppError, toFailure } from '../../src/types/errors';
import type { WorkRunner } from '../work/WorkRunner';
import type {
  FromWorker,
  RunMessage,
  SharedArrays,
  ToWorker,
} from './workerMessages';

type Reply = (message: FromWorker, transfer?: ArrayBuffer[]) => void;

/** Finer than a progress bar shows. */
const PROGRESS_STEP = 0.005;

function findBuffers(value: unknown): ArrayBuffer[] {
  if (ArrayBuffer.isView(value)) {
    return [value.buffer as ArrayBuffer];
  }
  const isObject = typeof value === 'object' && value !== null;
  return isObject ? Object.values(value).flatMap(findBuffers) : [];
}

/** Runs in the worker: executes the page's tasks and caches its shared arrays. */
export class WorkerHost {
  private readonly arraysByKey = new Map<number, Uint8Array>();
  private readonly running = new Map<number, AbortController>();

  constructor(
    private readonly runner: WorkRunner,
    private readonly reply: Reply,
  ) {}

  receive(message: ToWorker): void {
    if (message.kind === 'cancel') {
      this.running.get(message.id)?.abort();
    } else {
      this.run(message);
    }
  }

  private async run(message: RunMessage): Promise<void> {
    const { id, name, input, reportsProgress } = message;
    const controller = new AbortController();
    this.running.set(id, controller);
    try {
      const shared = this.resolveArrays(message.shared);
      const result = await this.runner.run(name, input, {
        shared,
        signal: controller.signal,
        onProgress: reportsProgress
          ? this.createProgressReporter(id)
          : undefined,
      });
      const transfer = new Set(findBuffers(result));
      findBuffers(shared).forEach(buffer => transfer.delete(buffer));
      this.reply({ kind: 'done', id, result }, [...transfer]);
    } catch (error) {
      const detail = error instanceof AppError ? error.detail : String(error);
      this.reply({ kind: 'failed', id, failure: toFailure(error), detail });
    } finally {
      this.running.delete(id);
    }
  }

  private resolveArrays({ keys, added, evicted }: SharedArrays): Uint8Array[] {
    added.forEach((array, key) => this.arraysByKey.set(key, array));
    const arrays = keys.flatMap(key => this.arraysByKey.get(key) ?? []);
    evicted.forEach(key => this.arraysByKey.delete(key));
    if (arrays.length < keys.length) {
      throw new Error('The worker lacks an array that the page shared.');
    }
    return arrays;
  }

  private createProgressReporter(id: number): (done: number) => void {
    let reported = -Infinity;
    return done => {
      if (done - reported >= PROGRESS_STEP || (done === 1 && reported < 1)) {
        reported = done;
        this.reply({ kind: 'progress', id, done });
      }
    };
  }
}
