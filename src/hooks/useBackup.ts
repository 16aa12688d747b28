import { useEffect, useState } from 'react';
import type { BackupSummary } from '../storage/BackupStore';
import { toFailure, type Failure } from '../types/errors';
import {
  findUnsavedBackup,
  loadBackup,
  type LoadedBackup,
} from '../workflows/backups/loadBackup';
import { useWorkflows } from './useWorkflows';

interface LoadResult {
  backup: LoadedBackup | null;
  failure: Failure | null;
}

const LOADING: LoadResult = { backup: null, failure: null };

/** Loads a backup, and reloads it when `summary` changes. The last result stays during a reload. */
export function useBackup(
  summary: BackupSummary,
): LoadResult & { retry(): void } {
  const context = useWorkflows();
  // An import in progress is in memory, so its first render needs no load.
  const [initial] = useState(() => ({
    summary,
    backup: findUnsavedBackup(context, summary.id),
  }));
  const [result, setResult] = useState({ ...LOADING, backup: initial.backup });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    if (initial.backup && summary === initial.summary) {
      return;
    }
    let isCurrent = true;
    loadBackup(context, summary.id, initial.backup).then(
      backup => isCurrent && setResult({ backup, failure: null }),
      error =>
        isCurrent && setResult({ backup: null, failure: toFailure(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [context, summary, initial, attemptCount]);

  function retry(): void {
    setResult(LOADING);
    setAttemptCount(attemptCount + 1);
  }

  return { ...result, retry };
}
