import { useMemo } from 'react';
import type { LibraryItem } from './LibraryItem';
import { useBackupItems } from './useBackupItems';
import { useKitItems } from './useKitItems';
import { useMidiPatternItems } from './useMidiPatternItems';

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
