import { useEffect, useState } from 'react';
import { selectBackup } from '../state/backups/slice';
import type { BackupId } from '../storage/BackupStore';
import { toFailure, type Failure } from '../types/errors';
import {
  createBackupSource,
  type RestoreSource,
} from '../workflows/restore/RestoreSource';
import { useAppSelector } from './useStore';
import { useWorkflows } from './useWorkflows';

interface SourceState {
  source: RestoreSource | null;
  failure: Failure | null;
}

const STILL_IMPORTING: SourceState = {
  source: null,
  failure: {
    code: 'conflict',
    message:
      'This backup is still being imported. The plan appears as soon as all its sounds are checked.',
  },
};

/** Loads backup `id` as a restore source. Both fields are null while it loads. */
export function useBackupSource(id: BackupId): SourceState {
  const { backups } = useWorkflows();
  const summary = useAppSelector(state => selectBackup(state, id));
  const isImporting = summary?.source === 'import' && summary.pendingCount > 0;
  const [sourceState, setSourceState] = useState<SourceState>({
    source: null,
    failure: null,
  });

  useEffect(() => {
    if (!isImporting) {
      backups.loadRecord(id).then(
        record =>
          setSourceState({ source: createBackupSource(record), failure: null }),
        error => setSourceState({ source: null, failure: toFailure(error) }),
      );
    }
  }, [backups, id, isImporting]);

  return isImporting ? STILL_IMPORTING : sourceState;
}
