import { useEffect, useEffectEvent } from 'react';
import { useAppSelector } from '../../../hooks/useStore';
import { IMPORT_JOB } from '../../../state/backups/importing';
import type { LibraryTarget } from '../routes';
import { useLibraryNavigation } from '../useLibraryNavigation';
import type { LibraryItem } from './LibraryItem';

/** The target to show beside the list, or null in a narrow window. It defaults to the newest item. */
export function useSelectedTarget(
  items: readonly LibraryItem[],
  requested: LibraryTarget | undefined,
): LibraryTarget | null {
  const { isSplitView, openDetail } = useLibraryNavigation();
  const isImportRunning = useAppSelector(state =>
    state.jobs.some(job => job.kind === IMPORT_JOB),
  );
  const newest = items.length > 0 ? items[0].target : null;
  const isListed = items.some(item => item.target.id === requested?.id);

  // Only an import moves the selection. A backup that a job adds must not close an open sheet.
  const selectNewestIfNeeded = useEffectEvent(() => {
    if (isSplitView && newest && (!isListed || isImportRunning)) {
      openDetail(newest);
    }
  });
  useEffect(() => selectNewestIfNeeded(), [isSplitView, isListed, newest?.id]);

  if (!isSplitView) {
    return null;
  }
  return isListed && requested ? requested : newest;
}
