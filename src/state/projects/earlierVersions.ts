import type { EarlierVersion } from '../../storage/EarlierVersionStore';
import { formatReopenAdvice } from '../../text/reopenAdvice';
import { restoreEarlierVersion } from '../../workflows/projects/earlierVersions';
import { offerFirstBackup } from '../backups/backupOffer';
import type { Thunk } from '../store';
import { showToast, toastingFailure } from '../toast';

export const RESTORE_VERSION_JOB = 'restoreVersion';

/** Writes `version` to its unit, and offers an Undo that writes back what it replaced. */
export function restoreVersion(version: EarlierVersion): Thunk {
  return toastingFailure(async (dispatch, _getState, context) => {
    if (!(await dispatch(offerFirstBackup()))) {
      return;
    }
    const projectName = `Project ${version.home.number}`;
    const { result: replacedVersion, leftShut } = await context.jobs.run(
      RESTORE_VERSION_JOB,
      `Bringing back ${projectName}`,
      job => restoreEarlierVersion(context, version, job),
    );
    const advice = formatReopenAdvice(leftShut);
    const undoThunk = replacedVersion
      ? restoreVersion(replacedVersion)
      : undefined;
    dispatch(showToast(`Brought back ${projectName}${advice}`, undoThunk));
  });
}
