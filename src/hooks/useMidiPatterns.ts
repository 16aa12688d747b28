import { useSyncExternalStore } from 'react';
import type { MidiPatternRecord } from '../storage/MidiPatternStore';
import { useWorkflows } from './useWorkflows';

export function useMidiPatterns(): readonly MidiPatternRecord[] {
  const { midiPatterns } = useWorkflows();
  return useSyncExternalStore(midiPatterns.onChange, midiPatterns.listRecords);
}
