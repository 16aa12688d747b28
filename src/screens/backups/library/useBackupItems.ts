import Archive from 'lucide-react-native/icons/archive';
import FileMusic from 'lucide-react-native/icons/file-music';
import { useMemo } from 'react';
import { useBackupSoundNames } from '../../../hooks/useBackupSoundNames';
import { useAppSelector } from '../../../hooks/useStore';
import { formatSoundLabel } from '../../../music/backup';
import { MODEL_NAMES } from '../../../music/models';
import { selectBackups } from '../../../state/backups/slice';
import type { BackupSummary, SoundName } from '../../../storage/BackupStore';
import { formatSize } from '../../../text/quantities';
import { matchesQuery } from '../../../text/search';
import type { BackupTarget } from '../../navigation/routes';
import { formatBackupDate, getBackupStatus } from '../describeBackup';
import type { LibraryItem } from './LibraryItem';

interface BackupItem extends LibraryItem {
  target: BackupTarget;
}

function createItem(summary: BackupSummary): BackupItem {
  const isSystem = summary.kind === 'system';
  return {
    target: { kind: 'backup', id: summary.id },
    category: isSystem ? 'System' : 'Projects',
    icon: isSystem ? Archive : FileMusic,
    title: summary.name,
    detail: [
      MODEL_NAMES[summary.model],
      formatBackupDate(summary),
      formatSize(summary.sizeBytes),
    ].join(' · '),
    status: getBackupStatus(summary),
    createdAt: summary.createdAt,
  };
}

/** Returns null unless the backup's name, notes, model or one of its sounds matches `query`. */
function searchBackup(
  summary: BackupSummary,
  sounds: readonly SoundName[],
  query: string,
): BackupItem | null {
  const { id, name, notes, model } = summary;
  if (matchesQuery(`${name} ${notes} ${MODEL_NAMES[model]}`, query)) {
    return createItem(summary);
  }
  const [firstMatch, ...otherMatches] = sounds
    .map(sound => formatSoundLabel(sound.slot, sound.name))
    .filter(label => matchesQuery(label, query));
  if (!firstMatch) {
    return null;
  }
  const suffix =
    otherMatches.length > 0 ? ` and ${otherMatches.length} more` : '';
  const item = createItem(summary);
  return {
    ...item,
    target: { kind: 'backup', id, soundQuery: query },
    detail: `${item.detail}\nHas ${firstMatch}${suffix}`,
  };
}

export function useBackupItems(query: string): BackupItem[] {
  const summaries = useAppSelector(selectBackups);
  const soundNames = useBackupSoundNames(summaries, query !== '');
  return useMemo(
    () =>
      summaries.flatMap(
        summary =>
          searchBackup(summary, soundNames.get(summary.id) ?? [], query) ?? [],
      ),
    [summaries, soundNames, query],
  );
}
