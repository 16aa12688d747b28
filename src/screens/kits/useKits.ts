import { useSyncExternalStore } from 'react';
import { useWorkflows } from '../../hooks/useWorkflows';
import type { KitRecord } from '../../storage/KitStore';

export function useKits(): readonly KitRecord[] {
  const { kits } = useWorkflows();
  return useSyncExternalStore(kits.onChange, kits.listRecords);
}
