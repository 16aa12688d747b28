import { useCallback } from 'react';
import { stagePlanned, type EditPlan } from '../state/projects/planning';
import { useAppDispatch } from './useStore';

/** Stages what `plan` makes of the project as it is at that moment. Returns whether it was staged. */
export function useStage(): (plan: EditPlan) => boolean {
  const dispatch = useAppDispatch();
  return useCallback(plan => dispatch(stagePlanned(plan)), [dispatch]);
}
