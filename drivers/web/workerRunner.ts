import { AppError } from '../../src/types/errors';
import type { ByteCount } from '../../src/types/units';
import { throwIfCancelled } from '../../src/types/work';
import type { TaskInput, TaskName, TaskResult } from '../work/tasks';
import type { RunOptions, WorkRunner } from '../work/WorkRunner';
import { SharedArrayRegistry } from './workerSharedArrays';
import type { FromWorker, ToWorker } from './workerMessages';

const SHARED_BUDGET: ByteCount = 64 * 1024 * 1024;

interface PendingTask {
  resolve(result: unknown): void;
  reject(error: AppError): void;
  onProgress: RunOptions['onProgress'];
}

/** The connection to one worker instance. A crash ends it. */
class WorkerLink {
  hasCrashed = false;
  private readonly pending = new Map<number, PendingTask>();
  private lastId = 0;

  constructor(
    private readonly worker: Worker,
    private readonly registry: SharedArrayRegistry,
  ) {
    worker.onmessage = event => this.receive(event.data);
    worker.onerror = event => this.crash(event.message);
    worker.onmessageerror = () => this.crash('A reply could not be read.');
  }

  async run(
    name: TaskName,
    input: TaskInput<TaskName>,
    options: RunOptions,
  ): Promise<unknown> {
    const { signal, onProgress } = options;
    const id = ++this.lastId;
    const cancel = (): void => this.post({ kind: 'cancel', id });
    const result = new Promise((resolve, reject) => {
      this.pending.set(id, { resolve, reject, onProgress });
    });
    const shared = this.registry.share(options.shared ?? []);
    const copies = [...shared.added.values()].map(array => array.buffer);
    const reportsProgress = onProgress !== undefined;
    this.post({ kind: 'run', id, name, input, shared, reportsProgress }, [
      ...copies,
      ...(options.transfer ?? []),
    ]);
    signal?.addEventListener('abort', cancel);
    try {
      return await result;
    } finally {
      signal?.removeEventListener('abort', cancel);
      this.pending.delete(id);
    }
  }

  private post(message: ToWorker, transfer: ArrayBuffer[] = []): void {
    try {
      this.worker.postMessage(message, transfer);
    } catch (error) {
      // The registry now lists arrays that the worker never received.
      this.crash(String(error));
    }
  }

  private receive(message: FromWorker): void {
    const pending = this.pending.get(message.id);
    if (message.kind === 'progress') {
      pending?.onProgress?.(message.done);
    } else if (message.kind === 'done') {
      pending?.resolve(message.result);
    } else {
      const { failure, detail } = message;
      pending?.reject(new AppError(failure.code, failure.message, detail));
    }
  }

  private crash(detail: string): void {
    this.hasCrashed = true;
    this.worker.terminate();
    const error = new AppError(
      'unexpected',
      'Padloft’s background work stopped unexpectedly. Nothing was lost. Try again.',
      detail,
    );
    this.pending.forEach(({ reject }) => reject(error));
  }
}

/** Runs tasks in a Worker, which is started when first needed and again after a crash. */
export function createWorkerRunner(
  startWorker: () => Worker,
  sharedBudget: ByteCount = SHARED_BUDGET,
): WorkRunner {
  let link: WorkerLink | null = null;
  return {
    clonesInput: true,
    async run<Name extends TaskName>(
      name: Name,
      input: TaskInput<Name>,
      options: RunOptions = {},
    ): Promise<TaskResult<Name>> {
      throwIfCancelled(options.signal);
      if (!link || link.hasCrashed) {
        link = new WorkerLink(
          startWorker(),
          new SharedArrayRegistry(sharedBudget),
        );
      }
      return (await link.run(name, input, options)) as TaskResult<Name>;
    },
  };
}
