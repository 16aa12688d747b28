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

function buffersIn(value: unknown): ArrayBuffer[] {
  if (ArrayBuffer.isView(value)) {
    return [value.buffer as ArrayBuffer];
  }
  const isObject = typeof value === 'object' && value !== null;
  return isObject ? Object.values(value).flatMap(buffersIn) : [];
}

/** The worker's side: runs what the page asks for, and holds the arrays that it shares. */
export class WorkerHost {
  private readonly held = new Map<number, Uint8Array>();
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
    const { id, name, input, wantsProgress } = message;
    const controller = new AbortController();
    this.running.set(id, controller);
    try {
      const shared = this.take(message.shared);
      const result = await this.runner.run(name, input, {
        shared,
        signal: controller.signal,
        onProgress: wantsProgress ? this.progressReporter(id) : undefined,
      });
      const transfer = new Set(buffersIn(result));
      buffersIn(shared).forEach(buffer => transfer.delete(buffer));
      this.reply({ kind: 'done', id, result }, [...transfer]);
    } catch (error) {
      const detail = error instanceof AppError ? error.detail : String(error);
      this.reply({ kind: 'failed', id, failure: toFailure(error), detail });
    } finally {
      this.running.delete(id);
    }
  }

  private take({ keys, added, forgotten }: SharedArrays): Uint8Array[] {
    added.forEach((array, key) => this.held.set(key, array));
    const arrays = keys.flatMap(key => this.held.get(key) ?? []);
    forgotten.forEach(key => this.held.delete(key));
    if (arrays.length < keys.length) {
      throw new Error('The worker lacks an array that the page shared.');
    }
    return arrays;
  }

  private progressReporter(id: number): (done: number) => void {
    let reported = -Infinity;
    return done => {
      if (done - reported >= PROGRESS_STEP || (done === 1 && reported < 1)) {
        reported = done;
        this.reply({ kind: 'progress', id, done });
      }
    };
  }
}
