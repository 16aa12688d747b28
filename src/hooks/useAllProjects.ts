import { useEffect } from 'react';
import { loadStoredProjects } from '../state/projects/catalog';
import type { RootState } from '../state/store';
import { useAppDispatch, useAppSelector } from './useStore';
import { useWorkflows } from './useWorkflows';

/** Every project's view. Those not yet decoded, or not yet read from the unit, follow. */
export function useAllProjects(): RootState['projects']['views'] {
  const dispatch = useAppDispatch();
  const { prefetchGate } = useWorkflows();

  useEffect(() => {
    dispatch(loadStoredProjects());
    return prefetchGate.demandReads();
  }, [dispatch, prefetchGate]);

  return useAppSelector(state => state.projects.views);
}
