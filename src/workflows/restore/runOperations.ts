import type { Milliseconds } from '../../types/units';
import type { Job } from '../jobs/Job';

export interface Operation {
  label: string;
  estimatedTime: Milliseconds;
  run(job: Job): Promise<void>;
}

/** Runs `operations` in order, each with a share of `job`'s progress proportional to its time. */
export async function runOperations(
  operations: readonly Operation[],
  job: Job,
): Promise<void> {
  const totalTime = operations.reduce(
    (total, { estimatedTime }) => total + estimatedTime,
    0,
  );
  let start = 0;
  for (const { label, estimatedTime, run } of operations) {
    const end = start + estimatedTime / totalTime;
    await job.checkpoint();
    await run(job.part(start, end, label));
    start = end;
  }
}
