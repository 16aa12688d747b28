import { useEffect, useState } from 'react';
import type {
  BackupId,
  BackupSummary,
  SoundName,
} from '../storage/BackupStore';
import { useWorkflows } from './useWorkflows';

type NamesByBackup = ReadonlyMap<BackupId, readonly SoundName[]>;

/** The sound names of `summaries`. Nothing is read until `isEnabled` is true. */
export function useBackupSoundNames(
  summaries: readonly BackupSummary[],
  isEnabled: boolean,
): NamesByBackup {
  const { backups } = useWorkflows();
  const [names, setNames] = useState<NamesByBackup>(new Map());

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    let isCurrent = true;
    const entries = summaries.map(async ({ id }) => {
      // An unreadable backup matches no sound. Opening it reports the error.
      const sounds = await backups.loadSoundNames(id).catch(() => []);
      return [id, sounds] as const;
    });
    Promise.all(entries).then(loaded => isCurrent && setNames(new Map(loaded)));
    return () => {
      isCurrent = false;
    };
  }, [backups, summaries, isEnabled]);

  return names;
}
