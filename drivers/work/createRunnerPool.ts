import type { WorkRunner } from './WorkRunner';

/** Gives each task to the first of the least busy runners. Only for tasks that keep no state between calls. */
export function createRunnerPool(runners: readonly WorkRunner[]): WorkRunner {
  const taskCounts = runners.map(() => 0);
  return {
    async run(name, input, options) {
      const index = taskCounts.indexOf(Math.min(...taskCounts));
      taskCounts[index] += 1;
      try {
        return await runners[index].run(name, input, options);
      } finally {
        taskCounts[index] -= 1;
      }
    },
  };
}
