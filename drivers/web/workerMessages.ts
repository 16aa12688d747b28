import type { Failure } from '../../src/types/errors';
import type { TaskInput, TaskName } from '../work/tasks';

/** The page decides what the worker holds, so the two never disagree. */
export interface SharedArrays {
  /** The task's arrays, in order. */
  keys: number[];
  /** Those that the worker does not hold yet. */
  added: Map<number, Uint8Array<ArrayBuffer>>;
  /** Those to let go of, once the task has its own. */
  forgotten: number[];
}

export interface RunMessage {
  kind: 'run';
  id: number;
  name: TaskName;
  input: TaskInput<TaskName>;
  shared: SharedArrays;
  wantsProgress: boolean;
}

export type ToWorker = RunMessage | { kind: 'cancel'; id: number };

export type FromWorker =
  | { kind: 'progress'; id: number; done: number }
  | { kind: 'done'; id: number; result: unknown }
  | { kind: 'failed'; id: number; failure: Failure; detail?: string };
