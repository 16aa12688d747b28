import type { BackupSummary } from '../../storage/BackupStore';
import { count } from '../../text/quantities';
import { storageError } from '../../text/storageErrors';
import { AppError } from '../../types/errors';
import {
  copyToKeepFolder,
  isCopyMissing,
} from '../../workflows/backups/copyToKeepFolder';
import type { RootState, Thunk } from '../store';
import { showFailure, toastingFailure } from '../toast';
import { keepFolderLoaded } from './keepFolderSlice';
import { selectBackups } from './slice';

export const COPY_JOB = 'copyBackups';

export function selectUncopiedBackups(state: RootState): BackupSummary[] {
  const directory = state.keepFolder;
  return directory
    ? selectBackups(state).filter(summary => isCopyMissing(summary, directory))
    : [];
}

export function loadKeepFolder(): Thunk {
  return toastingFailure(async (dispatch, _getState, { services }) => {
    const status = await services.documents.keepFolder?.current();
    dispatch(keepFolderLoaded(status ?? null));
  });
}

/** Copies every backup that the keep folder lacks. Does nothing unless the folder is writable. */
export function copyMissingBackups(): Thunk {
  return toastingFailure(async (dispatch, getState, context) => {
    await dispatch(loadKeepFolder());
    const backups = selectUncopiedBackups(getState());
    if (!getState().keepFolder?.allowed || backups.length === 0) {
      return;
    }
    const title = `Copying ${count(backups.length, 'backup')}`;
    await context.jobs.run(COPY_JOB, title, async job => {
      for (const [index, { id, name }] of backups.entries()) {
        const backupJob = job.part(
          index / backups.length,
          (index + 1) / backups.length,
        );
        const warning = await copyToKeepFolder(context, id, backupJob);
        await job.checkpoint();
        if (warning) {
          dispatch(
            showFailure(new AppError('storage', `“${name}”: ${warning}`)),
          );
        }
      }
    });
  });
}

export function pickKeepFolder(): Thunk {
  return toastingFailure(async (dispatch, _getState, { services }) => {
    if (await services.documents.keepFolder?.pick()) {
      await dispatch(copyMissingBackups());
    }
  });
}

/** Dispatch it from a press, because a browser renews write permission only after a gesture. */
export function allowAndCopyBackups(): Thunk {
  return toastingFailure(async (dispatch, _getState, { services }) => {
    if (!(await services.documents.keepFolder?.allow())) {
      throw storageError('folder');
    }
    await dispatch(copyMissingBackups());
  });
}
