import type { ReadableFile } from '../../services/FileStore';
import { count } from '../../text/quantities';
import { importFiles } from '../../workflows/library/importFiles';
import type { Thunk } from '../store';
import { showToast, toastingFailure } from '../toast';
import {
  importProblemsCleared,
  importProblemsFound,
} from './importProblemsSlice';
import { copyMissingBackups } from './keepFolder';

export const IMPORT_JOB = 'import';

export function startImport(files: readonly ReadableFile[]): Thunk {
  return async (dispatch, _getState, context) => {
    if (files.length === 0) {
      return;
    }
    dispatch(importProblemsCleared());
    const title = `Importing ${count(files.length, 'file')}`;
    const results = await context.jobs.run(IMPORT_JOB, title, job =>
      importFiles(context, files, job),
    );
    const problems = results.filter(
      ({ failure, warnings }) => failure || warnings.length > 0,
    );
    dispatch(importProblemsFound(problems));
    const names = results.flatMap(result => result.itemNames);
    if (names.length > 0) {
      const subject =
        names.length === 1 ? `“${names[0]}”` : count(names.length, 'item');
      const suffix = problems.length > 0 ? ', with problems' : '';
      dispatch(showToast(`Imported ${subject}${suffix}`));
      await dispatch(copyMissingBackups());
    }
  };
}

export function pickAndImportFiles(): Thunk {
  return toastingFailure(async (dispatch, _getState, { services }) => {
    await dispatch(startImport(await services.documents.pick()));
  });
}
