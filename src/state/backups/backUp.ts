import {
  summarizeBackup,
  type BackupId,
  type BackupRecord,
  type BackupSummary,
} from '../../storage/BackupStore';
import { count, formatSize } from '../../text/quantities';
import { formatReopenSentence } from '../../text/reopenAdvice';
import { AppError } from '../../types/errors';
import type { ProjectNumber, Serial } from '../../types/ids';
import {
  copyToKeepFolder,
  requestKeepFolderAccess,
} from '../../workflows/backups/copyToKeepFolder';
import {
  createBackup,
  type BackupRequest,
} from '../../workflows/backups/createBackup';
import type { BackupScope } from '../../workflows/backups/readInventory';
import { requireUnit } from '../../workflows/unit/connectedUnit';
import { visitUnit } from '../../workflows/unit/visitUnit';
import { selectIsJobRunning } from '../jobs';
import type { RootState, Thunk } from '../store';
import { showFailure, showToast } from '../toast';
import { selectBackup, selectBackups } from './slice';

export const BACKUP_JOB = 'backUp';

/** Fraction of the progress range before the backup is written to a file. */
export const TRANSFER_FRACTION = 0.95;

export function getDefaultBackupName(
  product: string,
  scope: BackupScope,
): string {
  return scope.kind === 'system'
    ? `${product} backup`
    : `${product} Project ${scope.number}`;
}

function isComplete({ pendingCount, failedCount }: BackupSummary): boolean {
  return pendingCount + failedCount === 0;
}

/** Returns the newest complete system backup of unit `serial`, or of any unit if it is null. */
export function selectLastFullBackup(
  state: RootState,
  serial: Serial | null,
): BackupSummary | null {
  const backup = selectBackups(state)
    .filter(({ kind, source }) => kind === 'system' && source === 'device')
    .filter(isComplete)
    .find(summary => serial === null || summary.serial === serial);
  return backup ?? null;
}

/** Returns the newest backup of unit `serial` if it was interrupted. */
export function selectInterruptedBackup(
  state: RootState,
  serial: Serial | null,
): BackupSummary | null {
  const newest = selectBackups(state).find(
    summary => serial !== null && summary.serial === serial,
  );
  return newest && newest.pendingCount > 0 ? newest : null;
}

type ReportFailure = (error: unknown) => Thunk<void>;

function reportResult(
  record: BackupRecord,
  copyWarning: string | null,
  leftShut: ProjectNumber | null,
  reportFailure: ReportFailure,
): Thunk<boolean> {
  return dispatch => {
    const { failedCount, soundCount, sizeBytes } = summarizeBackup(record);
    const result =
      failedCount > 0
        ? `The backup is incomplete: ${count(failedCount, 'item')} could not be read. Open it in Backups to see which.`
        : `Backup complete: ${count(soundCount, 'sound')}, ${formatSize(sizeBytes)}.`;
    const advice = formatReopenSentence(leftShut);
    const message = [result, copyWarning, advice].filter(Boolean).join(' ');
    if (failedCount > 0) {
      dispatch(reportFailure(new AppError('storage', message)));
    } else if (copyWarning) {
      dispatch(showFailure(new AppError('storage', message)));
    } else {
      dispatch(showToast(message));
    }
    return failedCount === 0;
  };
}

/** Backs up the connected unit, which must be `serial` if given. Resolves true if the backup is complete. */
export function backUpUnit(
  request: BackupRequest,
  serial?: Serial,
  reportFailure: ReportFailure = showFailure,
): Thunk<Promise<boolean>> {
  return async (dispatch, getState, context) => {
    if (selectIsJobRunning(getState(), BACKUP_JOB)) {
      return false;
    }
    const { scope } = request;
    const subject =
      scope.kind === 'system' ? 'everything' : `Project ${scope.number}`;
    try {
      const unit = requireUnit(context.link, serial);
      return await context.jobs.run(
        BACKUP_JOB,
        `Backing up ${subject}`,
        async job => {
          await requestKeepFolderAccess(context);
          const { result: record, leftShut } = await visitUnit(
            context,
            unit.serial,
            visit =>
              createBackup(
                context,
                visit,
                request,
                job.part(0, TRANSFER_FRACTION),
              ),
          );
          const copyWarning = await copyToKeepFolder(
            context,
            record.id,
            job.part(TRANSFER_FRACTION, 1),
          );
          return dispatch(
            reportResult(record, copyWarning, leftShut, reportFailure),
          );
        },
      );
    } catch (error) {
      dispatch(reportFailure(error));
      return false;
    }
  };
}

/** Downloads what an incomplete backup lacks. */
export function resumeBackup(id: BackupId): Thunk {
  return async (dispatch, getState) => {
    const backup = selectBackup(getState(), id);
    if (!backup?.serial) {
      return;
    }
    const scope: BackupScope =
      backup.kind === 'system'
        ? { kind: 'system' }
        : { kind: 'project', number: backup.projectNumbers[0] };
    await dispatch(
      backUpUnit({ scope, name: backup.name, resumedId: id }, backup.serial),
    );
  };
}
