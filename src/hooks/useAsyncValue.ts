import { useEffect, useState } from 'react';
import { toFailure, type Failure } from '../types/errors';
import type { WorkOptions } from '../types/work';

type Compute<Value> = (options: Required<WorkOptions>) => Promise<Value>;

interface Outcome<Value> {
  /** The latest result, which may be that of an earlier `compute`. */
  latest: Value | null;
  failure: Failure | null;
}

export interface AsyncValue<Value> extends Outcome<Value> {
  /** Null until the current `compute` has resolved. */
  current: Value | null;
  isPending: boolean;
  /** From 0 to 1, or null if none has been reported. */
  progress: number | null;
}

/** Limits the number of renders per computation. */
const PROGRESS_STEP_COUNT = 10;

/** Runs `compute`, which must be memoised, and aborts the previous run. Null runs nothing. */
export function useAsyncValue<Value>(
  compute: Compute<Value> | null,
): AsyncValue<Value> {
  const [progress, setProgress] = useState<number | null>(null);
  const [outcome, setOutcome] = useState<
    Outcome<Value> & { compute?: Compute<Value> }
  >({ latest: null, failure: null });

  useEffect(() => {
    if (!compute) {
      return undefined;
    }
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (fraction: number): void =>
      setProgress(
        Math.floor(fraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT,
      );
    compute({ signal, onProgress }).then(
      latest => {
        if (!signal.aborted) {
          setOutcome({ compute, latest, failure: null });
          setProgress(null);
        }
      },
      error => {
        if (!signal.aborted) {
          const failure = toFailure(error);
          setOutcome(({ latest }) => ({ compute, latest, failure }));
          setProgress(null);
        }
      },
    );
    return () => controller.abort();
  }, [compute]);

  const isSettled = outcome.compute === compute;
  return {
    latest: outcome.latest,
    current: isSettled && !outcome.failure ? outcome.latest : null,
    failure: isSettled ? outcome.failure : null,
    isPending: compute !== null && !isSettled,
    progress,
  };
}
