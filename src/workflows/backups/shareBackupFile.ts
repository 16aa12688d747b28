import type { BackupRecord } from '../../storage/BackupStore';
import { SCRATCH_FOLDER } from '../../storage/ContentStore';
import type { WorkOptions } from '../../types/work';
import type { Context } from '../Context';
import { newId } from '../stamps';
import { writeBackupFile, type BackupFileResult } from './writeBackupFile';

// With `application/zip`, some share targets append `.zip` to the name or unpack the file.
const MIME_TYPE = 'application/octet-stream';

/** Writes `record` as a `.pak` or `.ppak`, and hands it to the share sheet or downloads it. */
export async function shareBackupFile(
  context: Context,
  record: BackupRecord,
  options: WorkOptions,
): Promise<BackupFileResult> {
  const { files, documents } = context.services;
  const path = `${SCRATCH_FOLDER}/${newId()}`;
  const result = await writeBackupFile(
    context,
    record,
    () => files.create(path),
    options,
  );
  await documents.share(path, result.fileName, MIME_TYPE);
  return result;
}
