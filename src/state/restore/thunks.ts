import { formatSlot } from '../../music/backup';
import { describeSelection } from '../../music/restore/describeSelection';
import { getJournalWording } from '../../music/restore/journalWording';
import type { RestoreRequest } from '../../music/restore/request';
import { RestoreStore } from '../../storage/RestoreStore';
import { formatReopenSentence } from '../../text/reopenAdvice';
import { capitalize, formatNames } from '../../text/sentences';
import { toFailure, type Failure } from '../../types/errors';
import type { ProjectNumber, Serial } from '../../types/ids';
import { requestKeepFolderAccess } from '../../workflows/backups/copyToKeepFolder';
import type { Job } from '../../workflows/jobs/Job';
import {
  continueRestore,
  type ContinueRequest,
} from '../../workflows/restore/continueRestore';
import {
  buildCheckedPlan,
  type RestorePreview,
} from '../../workflows/restore/previewRestore';
import { getSourceJournalKind } from '../../workflows/restore/RestoreSource';
import {
  startRestore,
  type FinishedRestore,
  type StartOutcome,
} from '../../workflows/restore/startRestore';
import { requireWritableUnit } from '../../workflows/unit/connectedUnit';
import type { UnitVisit } from '../../workflows/unit/UnitVisit';
import { visitUnit, type VisitOutcome } from '../../workflows/unit/visitUnit';
import { offerFirstBackup } from '../backups/backupOffer';
import { finishLocalCommit } from '../localProjects/committing';
import type { Thunk } from '../store';
import { showFailure, showToast, toastingFailure } from '../toast';
import { loadRestores } from './loadRestores';
import { selectIsRestoring } from './selectors';
import { RESTORE_JOB, restoreConflictChanged } from './slice';

export type RestoreOutcome =
  StartOutcome | { state: 'cancelled' } | { state: 'failed'; failure: Failure };

export function runRestoreJob<Result>(
  serial: Serial | undefined,
  title: string,
  work: (visit: UnitVisit, job: Job) => Promise<Result>,
): Thunk<Promise<VisitOutcome<Result>>> {
  return (dispatch, _getState, context) =>
    context.jobs.run(RESTORE_JOB, title, async job => {
      const unit = requireWritableUnit(context.link, serial);
      try {
        return await visitUnit(context, unit.serial, visit => work(visit, job));
      } finally {
        await dispatch(loadRestores());
      }
    });
}

export function reportFinished(
  result: FinishedRestore,
  leftShut: ProjectNumber | null,
): Thunk<void> {
  const { restoreId, subject, direction, rejectedSettings, skippedProjects } =
    result;
  const { noun, pastTense } = getJournalWording(result.kind);
  const sentences = [
    direction === 'apply'
      ? `${pastTense} ${subject}.`
      : `${capitalize(noun)} undone.`,
    rejectedSettings.length > 0 &&
      `The sampler did not take all settings of ${formatNames('sound', rejectedSettings.map(formatSlot))}.`,
    skippedProjects.length > 0 &&
      `The damaged version of ${formatNames('project', skippedProjects)} was not put back.`,
    result.copyWarning,
    formatReopenSentence(leftShut),
  ];
  const undo =
    direction === 'apply'
      ? resumeRestore({ restoreId, direction: 'revert' })
      : undefined;
  return showToast(sentences.filter(Boolean).join(' '), undo);
}

/** Executes the plan that the user saw for `preview` and `request`. */
export function restoreToUnit(
  preview: RestorePreview,
  request: RestoreRequest,
): Thunk<Promise<RestoreOutcome>> {
  return async (dispatch, getState, context) => {
    const plan = buildCheckedPlan(preview, request);
    if (plan.needsBackup) {
      // The restore makes a full backup itself, so there is nothing to offer.
      await requestKeepFolderAccess(context);
    } else if (!plan.nothingToDo && !(await dispatch(offerFirstBackup()))) {
      return { state: 'cancelled' };
    }
    if (selectIsRestoring(getState())) {
      return { state: 'cancelled' };
    }
    const { gerund } = getJournalWording(
      getSourceJournalKind(preview.source.original),
    );
    try {
      const { result, leftShut } = await dispatch(
        runRestoreJob(
          preview.unit.serial,
          `${gerund} ${describeSelection(request)}`,
          (visit, job) => startRestore(context, visit, preview, request, job),
        ),
      );
      if (result.state === 'finished') {
        dispatch(reportFinished(result, leftShut));
        await dispatch(finishLocalCommit(result.restoreId));
      } else if (result.state === 'planChanged') {
        // The user may have closed the sheet that shows the new plan.
        dispatch(
          showToast('The sampler has changed, so nothing was written yet.'),
        );
      }
      return result;
    } catch (error) {
      dispatch(showFailure(error));
      const failure = toFailure(error);
      return failure.code === 'cancelled'
        ? { state: 'cancelled' }
        : { state: 'failed', failure };
    }
  };
}

/** Resumes, undoes or redoes a stored restore. A conflict opens the confirmation dialog. */
export function resumeRestore(request: ContinueRequest): Thunk {
  return toastingFailure(async (dispatch, getState, context) => {
    const { restoreId, direction, overwrite } = request;
    dispatch(restoreConflictChanged(null));
    if (overwrite) {
      await requestKeepFolderAccess(context);
    }
    if (selectIsRestoring(getState())) {
      return;
    }
    const summary = getState().restores.summaries.find(
      ({ id }) => id === restoreId,
    );
    const { noun } = getJournalWording(summary?.kind);
    const title =
      direction === 'apply' ? `Finishing the ${noun}` : `Undoing the ${noun}`;
    const { result, leftShut } = await dispatch(
      runRestoreJob(summary?.serial, title, (visit, job) =>
        continueRestore(context, visit, request, job),
      ),
    );
    if (result.state === 'conflict') {
      dispatch(restoreConflictChanged({ ...result, restoreId, direction }));
    } else {
      dispatch(reportFinished(result, leftShut));
      await dispatch(finishLocalCommit(restoreId));
    }
  });
}

/** Hides the notice of an unfinished restore. It can still be resumed or undone from the history. */
export function dismissRestore(restoreId: string): Thunk {
  return toastingFailure(async (dispatch, _getState, { records }) => {
    const store = new RestoreStore(records);
    const record = await store.readRecord(restoreId);
    if (record) {
      await store.writeRecord({
        ...record,
        summary: { ...record.summary, status: 'dismissed' },
      });
    }
    await dispatch(loadRestores());
  });
}
