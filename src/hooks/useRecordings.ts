import { useMemo, useSyncExternalStore } from 'react';
import type { RecordingRecord } from '../storage/RecordingStore';
import { useWorkflows } from './useWorkflows';

/** The stored audio recordings, newest first. */
export function useRecordings(): RecordingRecord[] {
  const { recordings } = useWorkflows();
  const records = useSyncExternalStore(
    recordings.onChange,
    recordings.listRecords,
  );
  return useMemo(
    () => [...records].sort((a, b) => b.createdAt.localeCompare(a.createdAt)),
    [records],
  );
}
