import { useCallback } from 'react';
import { stagePlanned, type EditPlan } from '../state/projects/planning';
import { undo } from '../state/projects/staging';
import { showToast } from '../state/toast';
import { useAppDispatch, useAppSelector } from './useStore';

/** Stages what `plan` makes of the project as it is at that moment. Returns whether it was staged. */
export function useStage(): (plan: EditPlan) => boolean {
  const dispatch = useAppDispatch();
  return useCallback(plan => dispatch(stagePlanned(plan)), [dispatch]);
}

/** Like `useStage`, and then shows `message` in a toast that offers Undo. */
export function useStageWithToast(): (plan: EditPlan, message: string) => void {
  const dispatch = useAppDispatch();
  const projectId = useAppSelector(state => state.projects.chosen?.id);
  return (plan, message) => {
    if (dispatch(stagePlanned(plan))) {
      dispatch(showToast(message, undo(projectId)));
    }
  };
}
