import { useState } from 'react';
import { useAppSelector } from '../../../hooks/useStore';
import { IMPORT_JOB } from '../../../state/backups/importing';
import { selectIsJobRunning } from '../../../state/jobs';
import type { BackupsRoutes, LibraryTarget } from '../../navigation/routes';
import { useLibraryNavigation } from '../useLibraryNavigation';
import type { LibraryItem } from './LibraryItem';

/**
 * The target to show beside the list, or null in a narrow window. It follows `params`, and
 * defaults to the newest item. That default is local state, because setting a route's params
 * renders every navigator again.
 */
export function useSelectedTarget(
  items: readonly LibraryItem[],
  params: BackupsRoutes['Backups'],
): LibraryTarget | null {
  const { isSplitView } = useLibraryNavigation();
  const newest = items.length > 0 ? items[0].target : null;
  const [previous, setPrevious] = useState({
    params,
    newestId: newest?.id,
    target: params?.target ?? null,
  });
  const hasNewParams = params !== previous.params;
  const hasNewItem = newest?.id !== previous.newestId;
  // Only an import moves the selection. A backup that a job adds must not close an open sheet.
  const hasImportedItem = useAppSelector(
    state => hasNewItem && selectIsJobRunning(state, IMPORT_JOB),
  );

  let target = hasNewParams ? (params?.target ?? null) : previous.target;
  const isListed = items.some(item => item.target.id === target?.id);
  if (isSplitView && (!isListed || hasImportedItem)) {
    target = newest;
  }
  if (hasNewParams || hasNewItem || target !== previous.target) {
    setPrevious({ params, newestId: newest?.id, target });
  }
  return isSplitView ? target : null;
}
