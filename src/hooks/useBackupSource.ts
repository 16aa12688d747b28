import { useEffect, useState } from 'react';
import type { BackupId } from '../storage/BackupStore';
import { toFailure, type Failure } from '../types/errors';
import {
  createBackupSource,
  type RestoreSource,
} from '../workflows/restore/RestoreSource';
import { useWorkflows } from './useWorkflows';

interface SourceResult {
  source?: RestoreSource;
  failure?: Failure;
}

/** Loads backup `id` as a restore source. The result is empty while it loads. */
export function useBackupSource(id: BackupId): SourceResult {
  const { backups } = useWorkflows();
  const [result, setResult] = useState<SourceResult>({});

  useEffect(() => {
    backups.loadRecord(id).then(
      record => setResult({ source: createBackupSource(record) }),
      error => setResult({ failure: toFailure(error) }),
    );
  }, [backups, id]);

  return result;
}
