import { useMemo } from 'react';
import type { LibraryItem } from './LibraryItem';
import { useBackupItems } from './useBackupItems';

/** The items of every kind that match `query`, newest first. Each kind contributes one hook. */
export function useLibraryItems(query: string = ''): LibraryItem[] {
  const backups = useBackupItems(query);
  return useMemo(
    () =>
      [...backups].sort(
        (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
      ),
    [backups],
  );
}
