import type { ProjectHome } from '../../storage/ProjectStore';
import { commit, hasUnitChanges } from '../../workflows/projects/commit';
import { offerFirstBackup } from '../backups/backupOffer';
import type { Thunk } from '../store';
import { showToast } from '../toast';

export const COMMIT_JOB = 'commit';

/** Commit and Retry. A failure shows on the project itself, as "not written". */
export function commitProject(home: ProjectHome): Thunk {
  return async (dispatch, getState, context) => {
    if (
      hasUnitChanges(context, home) &&
      !(await dispatch(offerFirstBackup()))
    ) {
      return;
    }
    if (getState().jobs.some(job => job.kind === COMMIT_JOB)) {
      return;
    }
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
      const advice = outcome.leftShut
        ? `. Open Project ${outcome.leftShut} on the unit again.`
        : '';
      dispatch(showToast(`Committed to Project ${home.number}${advice}`));
    }
  };
}
