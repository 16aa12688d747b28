import { assertEditFits } from '../../formats/project/assertEditFits';
import type { Edit } from '../../music/edits/edit';
import {
  endingLiveLoops,
  wouldEndLiveLoops,
} from '../../music/edits/liveLoops';
import type { Project } from '../../music/project';
import type { Thunk } from '../store';
import { showFailure } from '../toast';
import { editHeld } from './heldEditSlice';
import { selectChosenView } from './slice';
import { stage } from './staging';

/** Gives null when there is nothing to change, and throws an `AppError` to say why it cannot be done. */
export type EditPlan = (project: Project) => Edit | null;

export function stagePlanned(plan: EditPlan): Thunk<boolean> {
  return (dispatch, getState) => {
    const draft = selectChosenView(getState())?.draft;
    const project = draft?.staged;
    try {
      const edit = project && plan(project);
      if (!edit) {
        return false;
      }
      assertEditFits(project, edit);
      if (wouldEndLiveLoops(project, edit)) {
        dispatch(editHeld(edit));
        return false;
      }
      dispatch(stage(edit));
      // `stage` changes the draft synchronously, unless the edit does not apply.
      return selectChosenView(getState())?.draft !== draft;
    } catch (error) {
      dispatch(showFailure(error));
      return false;
    }
  };
}

export function answerLiveLoops(agreed: boolean): Thunk {
  return async (dispatch, getState) => {
    const { edit } = getState().heldEdit;
    dispatch(editHeld(null));
    if (edit && agreed) {
      await dispatch(stage(endingLiveLoops(edit)));
    }
  };
}
