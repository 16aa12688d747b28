import type { Seconds } from '../../types/units';
import type { WorkOptions } from '../../types/work';

/** What the screens show of a running job. */
export interface JobStatus {
  id: number;
  /** Such as `commit`. Screens find their own job by it. */
  kind: string;
  title: string;
  /** What it is doing now, such as "Reading Project 3". */
  step: string;
  /** From 0 to 1. */
  done: number;
  /** Null until it can be told. */
  timeLeft: Seconds | null;
  cancelling: boolean;
}

/** What a workflow gets from the runner. It can be passed on as any call's `WorkOptions`. */
export interface Job extends Required<WorkOptions> {
  /** The stretch of this job from `from` to `to`, as a job whose progress runs from 0 to 1. */
  part(from: number, to: number, step?: string): Job;
  /** Call between files. Throws if cancelled, and waits while a phone has the app in the background. */
  checkpoint(): Promise<void>;
}
