import { useEffect, useState } from 'react';
import type { Comparison } from '../music/compare/comparison';
import type { BackupId } from '../storage/BackupStore';
import { toFailure, type Failure } from '../types/errors';
import {
  compareBackup,
  type CompareTarget,
} from '../workflows/backups/compareBackup';
import { useWorkflows } from './useWorkflows';

export const COMPARE_JOB = 'compareBackup';

interface ComparisonResult {
  comparison: Comparison | null;
  failure: Failure | null;
}

/** Runs the comparison as a job, which is cancelled on unmount. `target` must be stable. */
export function useBackupComparison(
  id: BackupId,
  target: CompareTarget,
): ComparisonResult {
  const context = useWorkflows();
  const [result, setResult] = useState<ComparisonResult>({
    comparison: null,
    failure: null,
  });

  useEffect(() => {
    let isCurrent = true;
    const controller = new AbortController();
    context.jobs
      .run(COMPARE_JOB, 'Comparing', ({ signal, onProgress }) => {
        signal.addEventListener('abort', () => controller.abort());
        return compareBackup(context, id, target, {
          signal: controller.signal,
          onProgress,
        });
      })
      .then(
        comparison => isCurrent && setResult({ comparison, failure: null }),
        error =>
          isCurrent &&
          setResult({ comparison: null, failure: toFailure(error) }),
      );
    return () => {
      isCurrent = false;
      controller.abort();
    };
  }, [context, id, target]);

  return result;
}
