import type { ProjectId } from '../../storage/ProjectStore';
import { editorMoved } from '../editor';
import { chooseProject } from '../projects/reading';
import {
  choiceOfHome,
  songWritten,
  type ProjectChoice,
} from '../projects/slice';
import type { Thunk } from '../store';
import { toastingFailure } from '../toast';

/** Keeps the editor's position. Does nothing unless project `fromId` is the chosen one. */
function switchProject(fromId: ProjectId, to: ProjectChoice): Thunk {
  return async (dispatch, getState) => {
    const { editor, projects } = getState();
    if (projects.chosen?.id === fromId) {
      const projectRead = dispatch(chooseProject(to));
      dispatch(editorMoved(editor));
      await projectRead;
    }
  };
}

/** Call when journal `restoreId` has been applied or reverted. For a commit, it moves the user along. */
export function finishLocalCommit(restoreId: string): Thunk {
  return toastingFailure(async (dispatch, getState, context) => {
    const summary = getState().restores.summaries.find(
      ({ id }) => id === restoreId,
    );
    if (!summary?.commit) {
      return;
    }
    const { commit, direction, serial } = summary;
    const target = choiceOfHome({ serial, number: commit.targetNumber });
    const origin = context.drafts.record(commit.projectId);
    if (!origin) {
      return;
    }
    if (direction === 'revert') {
      await dispatch(switchProject(target.id, origin));
    } else if (context.drafts.getEdits(origin.id).length === 0) {
      await dispatch(switchProject(origin.id, target));
      dispatch(songWritten(target.id));
    }
  });
}
