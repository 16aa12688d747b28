import type { Failure } from '../../src/types/errors';
import type { TaskInput, TaskName } from '../work/tasks';

/** An update of the worker's cache. Only the page decides evictions, so both stay consistent. */
export interface SharedArrays {
  /** The task's arrays, in order. */
  keys: number[];
  /** The arrays that the worker has not cached yet. */
  added: Map<number, Uint8Array<ArrayBuffer>>;
  /** The keys to evict after the task's arrays have been resolved. */
  evicted: number[];
}

export interface RunMessage {
  kind: 'run';
  id: number;
  name: TaskName;
  input: TaskInput<TaskName>;
  shared: SharedArrays;
  reportsProgress: boolean;
}

export type ToWorker = RunMessage | { kind: 'cancel'; id: number };

export type FromWorker =
  | { kind: 'progress'; id: number; done: number }
  | { kind: 'done'; id: number; result: unknown }
  | { kind: 'failed'; id: number; failure: Failure; detail?: string };
