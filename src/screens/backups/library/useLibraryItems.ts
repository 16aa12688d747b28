import { useMemo } from 'react';
import { useKitItems } from '../../kits/useKitItems';
import { useMidiPatternItems } from '../../midi/useMidiPatternItems';
import type { LibraryItem } from './LibraryItem';
import { useBackupItems } from './useBackupItems';

/** The items of every kind that match `query`, newest first. Each kind contributes one hook. */
export function useLibraryItems(query: string = ''): LibraryItem[] {
  const backups = useBackupItems(query);
  const midiPatterns = useMidiPatternItems(query);
  const kits = useKitItems(query);
  return useMemo(
    () =>
      [...backups, ...midiPatterns, ...kits].sort(
        (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
      ),
    [backups, midiPatterns, kits],
  );
}
