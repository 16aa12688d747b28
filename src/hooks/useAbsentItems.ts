import { useMemo } from 'react';
import { formatSoundLabel } from '../music/backup';
import type { BackupManifest, BackupSummary } from '../storage/BackupStore';
import { count } from '../text/quantities';
import { formatNames } from '../text/sentences';
import { useAsyncValue } from './useAsyncValue';
import { useWorkflows } from './useWorkflows';

function formatFailedItems({
  absentProjects,
  absentSounds,
}: BackupManifest): string {
  const projects = absentProjects.map(({ number }) => number);
  const sounds = absentSounds
    .filter(({ reason }) => reason !== 'pending')
    .map(({ slot, name }) => formatSoundLabel(slot, name));
  return [
    projects.length > 0 && formatNames('project', projects),
    sounds.length > 0 && formatNames('sound', sounds),
  ]
    .filter(Boolean)
    .join(' or ');
}

/** Names the damaged and unreadable items of `backup`; a count until its manifest has loaded. */
export function useAbsentItems({
  id,
  failedCount,
}: BackupSummary): string | null {
  const { backups } = useWorkflows();
  const loadNames = useMemo(
    () =>
      failedCount > 0
        ? () => backups.loadRecord(id).then(formatFailedItems)
        : null,
    [backups, id, failedCount],
  );
  const names = useAsyncValue(loadNames).current;

  return failedCount > 0 ? names || count(failedCount, 'item') : null;
}
