import { listContentIds, type BackupId } from '../../storage/BackupStore';
import type { ProjectNumber } from '../../types/ids';
import type { BackupDetails } from '../../workflows/backups/BackupLibrary';
import { extractProjectBackup } from '../../workflows/backups/extractProjectBackup';
import { loadBackup } from '../../workflows/backups/loadBackup';
import { offerUndo } from '../offerUndo';
import type { Thunk } from '../store';
import { showFailure, showToast, toastingFailure } from '../toast';
import { copyMissingBackups } from './keepFolder';

/** Rejects with an `AppError`. */
export function saveBackupDetails(id: BackupId, details: BackupDetails): Thunk {
  return async (_dispatch, _getState, { backups }) => {
    await backups.updateDetails(id, details);
  };
}

export function deleteBackup(id: BackupId): Thunk {
  return toastingFailure(async (dispatch, _getState, context) => {
    const { backups, fileReclaimer } = context;
    const summary = backups.getSummary(id);
    if (!summary) {
      return;
    }
    // A backup whose manifest is unreadable can still be deleted, but not restored by Undo.
    const record = await backups.loadRecord(id).catch(() => null);
    const manifestIds = await backups.removeRecord(id);
    const message = `Deleted “${summary.name}”`;
    if (record) {
      const contentIds = [...manifestIds, ...listContentIds(record)];
      dispatch(
        offerUndo(message, contentIds, () => backups.saveRecord(record)),
      );
    } else {
      dispatch(showToast(message));
      fileReclaimer.releaseFiles(manifestIds);
    }
  });
}

/** Resolves with the id of the new project backup, or null on failure. */
export function saveExtractedProject(
  id: BackupId,
  number: ProjectNumber,
): Thunk<Promise<BackupId | null>> {
  return async (dispatch, _getState, context) => {
    try {
      const record = extractProjectBackup(
        await loadBackup(context, id),
        number,
      );
      await context.backups.saveRecord(record);
      dispatch(showToast(`Extracted as “${record.name}”`));
      dispatch(copyMissingBackups());
      return record.id;
    } catch (error) {
      dispatch(showFailure(error));
      return null;
    }
  };
}
