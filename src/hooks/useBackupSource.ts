import { useCallback } from 'react';
import type { BackupId } from '../storage/BackupStore';
import {
  createBackupSource,
  type RestoreSource,
} from '../workflows/restore/RestoreSource';
import { useAsyncValue, type AsyncValue } from './useAsyncValue';
import { useWorkflows } from './useWorkflows';

/** Loads backup `id` as a restore source. */
export function useBackupSource(id: BackupId): AsyncValue<RestoreSource> {
  const { backups } = useWorkflows();
  return useAsyncValue(
    useCallback(
      () => backups.loadRecord(id).then(createBackupSource),
      [backups, id],
    ),
  );
}
