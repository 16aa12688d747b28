import { useSyncExternalStore } from 'react';
import type { KitRecord } from '../storage/KitStore';
import { useWorkflows } from './useWorkflows';

export function useKits(): readonly KitRecord[] {
  const { kits } = useWorkflows();
  return useSyncExternalStore(kits.onChange, kits.listRecords);
}
