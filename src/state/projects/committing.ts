import equal from 'fast-deep-equal';
import { idOfHome, type ProjectHome } from '../../storage/ProjectStore';
import { formatReopenAdvice } from '../../text/reopenAdvice';
import { commit, hasUnitChanges } from '../../workflows/projects/commit';
import { repeatPendingWrite } from '../../workflows/projects/repeatPendingWrite';
import { offerFirstBackup } from '../backups/backupOffer';
import { selectIsJobRunning } from '../jobs';
import type { Thunk } from '../store';
import { showToast, toastingFailure } from '../toast';
import { songWritten } from './slice';

export const COMMIT_JOB = 'commit';

/** A failure shows on the project itself, as "not written". */
export function commitProject(home: ProjectHome): Thunk {
  return async (dispatch, getState, context) => {
    if (
      hasUnitChanges(context, home) &&
      !(await dispatch(offerFirstBackup()))
    ) {
      return;
    }
    if (selectIsJobRunning(getState(), COMMIT_JOB)) {
      return;
    }
    const id = idOfHome(home);
    const draft = getState().projects.views[id]?.draft;
    const outcome = await context.jobs.run(
      COMMIT_JOB,
      `Committing Project ${home.number}`,
      job => commit(context, home, job),
    );
    if (outcome.state === 'keptInApp') {
      dispatch(
        showToast('Saved in Padloft. Nothing on the unit had to change.'),
      );
    } else if (outcome.state === 'written') {
      const advice = formatReopenAdvice(outcome.leftShut);
      dispatch(showToast(`Committed to Project ${home.number}${advice}`));
    } else {
      return;
    }
    if (!equal(draft?.staged.song, draft?.stored.song)) {
      dispatch(songWritten(id));
    }
  };
}

/** Retry. Only the retry of a commit writes the staged edits. */
export function retryProjectWrite(home: ProjectHome): Thunk {
  return toastingFailure(async (dispatch, getState, context) => {
    const pending = context.drafts.record(idOfHome(home))?.pending;
    if (!pending?.operation) {
      return dispatch(commitProject(home));
    }
    if (selectIsJobRunning(getState(), COMMIT_JOB)) {
      return;
    }
    const projectName = `Project ${home.number}`;
    const { result: isWritten, leftShut } = await context.jobs.run(
      COMMIT_JOB,
      `Writing ${projectName}`,
      job => repeatPendingWrite(context, home, pending, job),
    );
    const message = isWritten
      ? `Finished writing ${projectName}`
      : `${projectName} is whole again. It had changed on the unit, so make your last change again`;
    dispatch(showToast(message + formatReopenAdvice(leftShut)));
  });
}
