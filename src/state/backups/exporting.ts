import type { BackupId, BackupRecord } from '../../storage/BackupStore';
import type { ProjectId } from '../../storage/ProjectStore';
import { count, listed } from '../../text/quantities';
import { buildEditedProjectBackup } from '../../workflows/backups/buildEditedProjectBackup';
import { shareBackupFile } from '../../workflows/backups/shareBackupFile';
import type { BackupFileResult } from '../../workflows/backups/writeBackupFile';
import type { Thunk } from '../store';
import { showToast, toastingFailure } from '../toast';

const EXPORT_JOB = 'exportBackup';

function describeExport(
  record: BackupRecord,
  { fileName, unsafeProjects }: BackupFileResult,
): string {
  const { absentProjects, absentSounds } = record;
  const omissions = [
    ...unsafeProjects.map(
      number => `Project ${number} (it could crash a sampler)`,
    ),
    ...absentProjects.map(({ number }) => `Project ${number}`),
    ...(absentSounds.length > 0
      ? [`${count(absentSounds.length, 'sound')} that Padloft does not have`]
      : []),
  ];
  const message = `Exported “${fileName}”`;
  return omissions.length > 0
    ? `${message} without ${listed(omissions)}`
    : message;
}

export function exportBackup(id: BackupId): Thunk {
  return toastingFailure((dispatch, _getState, context) =>
    context.jobs.run(EXPORT_JOB, 'Exporting backup', async job => {
      const record = await context.backups.loadRecord(id);
      const result = await shareBackupFile(
        context,
        record,
        job.part(0, 1, record.name),
      );
      dispatch(showToast(describeExport(record, result)));
    }),
  );
}

/** Exports a project with its staged edits and its sounds. Nothing is written to the unit. */
export function exportProject(id: ProjectId): Thunk {
  return toastingFailure((dispatch, _getState, context) =>
    context.jobs.run(EXPORT_JOB, 'Exporting project', async job => {
      const record = await buildEditedProjectBackup(
        context,
        id,
        job.part(0, 0.8, 'Collecting its sounds'),
      );
      const result = await shareBackupFile(
        context,
        record,
        job.part(0.8, 1, 'Writing the file'),
      );
      dispatch(showToast(describeExport(record, result)));
    }),
  );
}
