import { count } from '../../text/quantities';
import { AppError } from '../../types/errors';
import {
  readUnknownModel,
  type UnknownModelContents,
} from '../../workflows/backups/readUnknownModel';
import { shareArchive } from '../../workflows/backups/shareBackupFile';
import { formatBackupFileName } from '../../workflows/backups/writeBackupFile';
import { requireUnit } from '../../workflows/unit/connectedUnit';
import { visitUnit } from '../../workflows/unit/visitUnit';
import type { Thunk } from '../store';
import { showFailure, showToast, toastingFailure } from '../toast';
import { BACKUP_JOB, getDefaultBackupName, TRANSFER_FRACTION } from './backUp';

function listProblems({
  unreadableCount,
  uncheckedCount,
}: UnknownModelContents): string[] {
  return [
    unreadableCount > 0 &&
      `${count(unreadableCount, 'item')} could not be read.`,
    uncheckedCount > 0 &&
      `${count(uncheckedCount, 'project is', 'projects are')} in an unknown form, and kept in the file’s “unchecked” folder.`,
  ].filter(problem => problem !== false);
}

/** Saves a unit of unknown model as a file. It stays out of the library, which can restore to other units. */
export function backUpToFile(): Thunk {
  return toastingFailure((dispatch, _getState, context) =>
    context.jobs.run(BACKUP_JOB, 'Backing up everything', async job => {
      const { serial, product } = requireUnit(context.link);
      const { result: contents } = await visitUnit(context, serial, visit =>
        readUnknownModel(context, visit, job.part(0, TRANSFER_FRACTION)),
      );
      const problems = listProblems(contents);
      const kind = 'system';
      const name = getDefaultBackupName(product, { kind });
      const fileName = formatBackupFileName(
        { name, kind },
        problems.length === 0,
      );
      await shareArchive(
        context,
        contents,
        fileName,
        job.part(TRANSFER_FRACTION, 1, 'Writing the file'),
      );
      const message = [`Exported “${fileName}”.`, ...problems].join(' ');
      dispatch(
        problems.length > 0
          ? showFailure(new AppError('storage', message))
          : showToast(message),
      );
    }),
  );
}
