import { useSyncExternalStore } from 'react';
import { useWorkflows } from '../../../hooks/useWorkflows';
import type { UploadQueueState } from '../../../workflows/samples/UploadQueue';

export function useUploadQueue(): UploadQueueState {
  const { uploadQueue } = useWorkflows();
  return useSyncExternalStore(uploadQueue.onChange, uploadQueue.getState);
}
