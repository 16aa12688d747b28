import type { KeepFolderStatus } from '../../services/Documents';
import type { BackupId, BackupSummary } from '../../storage/BackupStore';
import { listed } from '../../text/quantities';
import { toFailure } from '../../types/errors';
import type { Context } from '../Context';
import type { Job } from '../jobs/Job';
import { writeBackupFile } from './writeBackupFile';

/** Renews write permission for the picked directory. Browsers require a recent user gesture. */
export async function requestKeepFolderAccess({
  services,
}: Context): Promise<void> {
  // A failure must not block the backup; `copyToKeepFolder` reports it.
  await services.documents.keepFolder?.allow().catch(() => false);
}

/** A backup that is still being filled, or was interrupted, is copied once it is finished. */
export function isCopyMissing(
  summary: BackupSummary,
  directory: KeepFolderStatus,
): boolean {
  return summary.pendingCount === 0 && summary.keepFolderId !== directory.id;
}

async function writeCopy(
  context: Context,
  id: BackupId,
  job: Job,
): Promise<string | null> {
  const { backups } = context;
  const { keepFolder } = context.services.documents;
  const directory = await keepFolder?.current();
  const summary = backups.getSummary(id);
  if (
    !keepFolder ||
    !directory ||
    !summary ||
    !isCopyMissing(summary, directory)
  ) {
    return null;
  }
  const { unsafeProjects } = await writeBackupFile(
    context,
    await backups.loadRecord(id),
    fileName => keepFolder.create(fileName),
    job.part(0, 1, `Saving a copy in ${directory.name}`),
  );
  // The user can delete the backup while it is being copied.
  if (backups.getSummary(id)) {
    await backups.markCopied(id, directory.id);
  }
  return unsafeProjects.length > 0
    ? `The copy in your folder leaves out project ${listed(unsafeProjects)}, which could crash a sampler.`
    : null;
}

/**
 * Writes backup `id` to the keep folder, unless none is picked or it already has a copy. Returns
 * a user-facing warning instead of throwing, because the backup itself is already stored.
 */
export async function copyToKeepFolder(
  context: Context,
  id: BackupId,
  job: Job,
): Promise<string | null> {
  try {
    return await context.backups.copyQueue.enqueue(() =>
      writeCopy(context, id, job),
    );
  } catch (error) {
    return `No copy was saved in your folder. ${toFailure(error).message}`;
  }
}
