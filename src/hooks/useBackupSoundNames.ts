import { useCallback } from 'react';
import type {
  BackupId,
  BackupSummary,
  SoundName,
} from '../storage/BackupStore';
import { useAsyncValue } from './useAsyncValue';
import { useWorkflows } from './useWorkflows';

type NamesByBackup = ReadonlyMap<BackupId, readonly SoundName[]>;

const NO_NAMES: NamesByBackup = new Map();

/** The sound names of `summaries`. Nothing is read until `isEnabled` is true. */
export function useBackupSoundNames(
  summaries: readonly BackupSummary[],
  isEnabled: boolean,
): NamesByBackup {
  const { backups } = useWorkflows();
  const loadNames = useCallback(async () => {
    const entries = summaries.map(async ({ id }) => {
      // An unreadable backup matches no sound. Opening it reports the error.
      const sounds = await backups.loadSoundNames(id).catch(() => []);
      return [id, sounds] as const;
    });
    return new Map(await Promise.all(entries));
  }, [backups, summaries]);

  return useAsyncValue(isEnabled ? loadNames : null).latest ?? NO_NAMES;
}
