import type { LinkStatus } from '../../services/DeviceLink';
import { AppError, hasCode } from '../../types/errors';
import type { Serial } from '../../types/ids';
import type { Job } from '../../workflows/jobs/Job';
import {
  continueRestore,
  type RestoreConflict,
} from '../../workflows/restore/continueRestore';
import type { FinishedRestore } from '../../workflows/restore/startRestore';
import type { UnitVisit } from '../../workflows/unit/UnitVisit';
import {
  selectIsRestoring,
  selectUnfinishedRestore,
} from '../restore/selectors';
import { restoreConflictChanged } from '../restore/slice';
import {
  reportFinished,
  resumeRestore,
  runRestoreJob,
} from '../restore/thunks';
import type { Thunk } from '../store';
import type { SaveProgress } from './SaveRequest';

export interface JournaledSave {
  serial: Serial;
  title: string;
  start(visit: UnitVisit, job: Job): Promise<FinishedRestore>;
}

function runOrResume(
  { serial, title, start }: JournaledSave,
  restoreId: string | null,
): Thunk {
  return async (dispatch, _getState, context) => {
    const { result, leftShut } = await dispatch(
      runRestoreJob<FinishedRestore | RestoreConflict>(
        serial,
        title,
        (visit, job) =>
          restoreId
            ? continueRestore(
                context,
                visit,
                { restoreId, direction: 'apply' },
                job,
              )
            : start(visit, job),
      ),
    );
    if (result.state === 'finished') {
      dispatch(reportFinished(result, leftShut));
    } else if (restoreId) {
      dispatch(
        restoreConflictChanged({ ...result, restoreId, direction: 'apply' }),
      );
      throw new AppError(
        'conflict',
        'The sampler has changed since this was started.',
      );
    }
  };
}

/** After a conflict the unit holds newer work, so only the user may decide to revert. */
function canRollBack(error: unknown, status: LinkStatus): boolean {
  const isWritable = status.state === 'connected' && status.restart === null;
  return isWritable && !hasCode(error, 'conflict');
}

/** Runs `save`, or resumes the journal in `progress`. A failure is rolled back at once if the unit is still writable. */
export function runJournaledSave(
  save: JournaledSave,
  progress: SaveProgress,
): Thunk {
  return async (dispatch, getState, { link }) => {
    // A rollback must never pick up the journal of another job.
    if (selectIsRestoring(getState())) {
      throw new AppError(
        'conflict',
        'Another change to the sampler is still running. Try again when it has finished.',
      );
    }
    const unfinished = selectUnfinishedRestore(getState());
    // Pad trims cannot be converted while only some of them match the slot's sound.
    if (unfinished && unfinished.id !== progress.restoreId) {
      throw new AppError(
        'conflict',
        'An earlier change to the sampler is not finished. Resume or undo it first.',
      );
    }
    try {
      await dispatch(runOrResume(save, progress.restoreId));
    } catch (error) {
      const interrupted = selectUnfinishedRestore(getState());
      if (interrupted?.serial === save.serial) {
        progress.restoreId = interrupted.id;
        if (canRollBack(error, link.status())) {
          await dispatch(
            resumeRestore({ restoreId: interrupted.id, direction: 'revert' }),
          );
        }
      }
      throw error;
    }
  };
}
