import type { WorkOptions } from '../../src/types/work';
import type { TaskInput, TaskName, TaskResult } from './tasks';

export interface RunOptions extends WorkOptions {
  /** Large arrays that never change, given to the task as its second argument. A worker is sent each once. */
  shared?: readonly Uint8Array[];
  /** Buffers in the input that the caller has finished with. A worker takes them without a copy. */
  transfer?: readonly ArrayBuffer[];
}

/** Runs CPU-heavy tasks without blocking the UI. Concurrent tasks are interleaved. */
export interface WorkRunner {
  /** True if a task receives a structured clone of its input, as in a worker. */
  readonly clonesInput?: boolean;
  run<Name extends TaskName>(
    name: Name,
    input: TaskInput<Name>,
    options?: RunOptions,
  ): Promise<TaskResult<Name>>;
}
