import { useSyncExternalStore } from 'react';
import { useWorkflows } from '../../hooks/useWorkflows';

export function useIsRecordingAudio(): boolean {
  const { sampleRecorder, takeRecorder } = useWorkflows();
  const sampleStatus = useSyncExternalStore(
    sampleRecorder.onChange,
    sampleRecorder.getStatus,
  );
  const takeStatus = useSyncExternalStore(
    takeRecorder.onChange,
    takeRecorder.getStatus,
  );
  return sampleStatus.state !== 'idle' || takeStatus !== null;
}
