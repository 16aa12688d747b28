import type { BackupRecord } from '../../storage/BackupStore';
import { listed } from '../../text/quantities';
import { toFailure } from '../../types/errors';
import type { Context } from '../Context';
import type { Job } from '../jobs/Job';
import { getBackupFileName, writeBackupFile } from './writeBackupFile';

/** Renews write permission for the picked directory. Browsers require a recent user gesture. */
export async function requestKeepFolderAccess({
  services,
}: Context): Promise<void> {
  // A failure must not block the backup; `copyToKeepFolder` reports it.
  await services.documents.keepFolder?.allow().catch(() => false);
}

/**
 * Writes `record` to the user's directory, if one is picked. Returns a user-facing warning
 * instead of throwing, because the backup itself is already stored.
 */
export async function copyToKeepFolder(
  context: Context,
  record: BackupRecord,
  job: Job,
): Promise<string | null> {
  const { keepFolder } = context.services.documents;
  try {
    const directory = await keepFolder?.current();
    if (!keepFolder || !directory) {
      return null;
    }
    const { unsafeProjects } = await writeBackupFile(
      context,
      record,
      await keepFolder.create(getBackupFileName(record)),
      job.part(0, 1, `Saving a copy in ${directory.name}`),
    );
    return unsafeProjects.length > 0
      ? `The copy in your folder leaves out project ${listed(unsafeProjects)}, which could crash a sampler.`
      : null;
  } catch (error) {
    return `No copy was saved in your folder. ${toFailure(error).message}`;
  }
}
