import { useSyncExternalStore } from 'react';
import type { ClockStatus } from '../workflows/clock/ClockFollower';
import { useWorkflows } from './useWorkflows';

/** For positions, which change every frame, call `useWorkflows().clockFollower` directly. */
export function useUnitClock(): ClockStatus {
  const { clockFollower } = useWorkflows();
  return useSyncExternalStore(clockFollower.onChange, clockFollower.getStatus);
}
