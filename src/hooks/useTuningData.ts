import { useMemo, useSyncExternalStore } from 'react';
import type { TuningData } from '../music/tuning/padTrack';
import { useProjectSounds } from './useProject';
import { useWorkflows } from './useWorkflows';

/** For the chosen project. */
export function useTuningData(): TuningData {
  const { noteTemplates } = useWorkflows();
  const sounds = useProjectSounds();
  const templates = useSyncExternalStore(
    noteTemplates.onChange,
    noteTemplates.listRecords,
  );
  return useMemo(() => ({ sounds, templates }), [sounds, templates]);
}
