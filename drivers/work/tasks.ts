import { decodeSounds } from '../../src/formats/backup/decodeSound';
import { deflateEntry } from '../../src/formats/zip/deflateEntry';
import type { Steps } from '../../src/types/work';
import { detectKey } from '../audio/analysis/detectKey';
import { detectOnsets } from '../audio/analysis/detectOnsets';
import {
  endPcmRender,
  measureRender,
  readPcmBatch,
} from '../audio/pcm/pcmTasks';
import { applyOperations } from '../audio/processing/applyOperations';
import { endRender, readRender } from '../audio/renderTasks';
import { extractStems } from '../audio/stems/extractStems';

// All heavy work, by name. A task is `(input, shared) => Steps<result>`, where the input and
// the result are plain data. Typed arrays in a result are handed over, so a task keeps none.
const TASKS = {
  applyOperations,
  detectKey,
  detectOnsets,
  extractStems,
  measureRender,
  readPcmBatch,
  endPcmRender,
  decodeSounds,
  deflateEntry,
  readRender,
  endRender,
};

type Tasks = typeof TASKS;
export type TaskName = keyof Tasks;
export type TaskInput<Name extends TaskName> = Parameters<Tasks[Name]>[0];
export type TaskResult<Name extends TaskName> =
  ReturnType<Tasks[Name]> extends Steps<infer Result> ? Result : never;

type Task<Name extends TaskName> = (
  input: TaskInput<Name>,
  shared: readonly Uint8Array[],
) => Steps<TaskResult<Name>>;

export function getTask<Name extends TaskName>(name: Name): Task<Name> {
  const tasks: { [Each in TaskName]: Task<Each> } = TASKS;
  return tasks[name];
}
