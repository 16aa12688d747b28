import type { BackupRecord } from '../../storage/BackupStore';
import { SCRATCH_FOLDER } from '../../storage/ContentStore';
import type { WorkOptions } from '../../types/work';
import type { Context } from '../Context';
import { newId } from '../stamps';
import {
  prepareBackupFile,
  writeArchive,
  type ArchiveContents,
  type BackupFileResult,
} from './writeBackupFile';

// With `application/zip`, some share targets append `.zip` to the name or unpack the file.
const MIME_TYPE = 'application/octet-stream';

/** Hands the archive to the share sheet, or downloads it. */
export async function shareArchive(
  context: Context,
  contents: ArchiveContents,
  fileName: string,
  options: WorkOptions,
): Promise<void> {
  const { files, documents } = context.services;
  const path = `${SCRATCH_FOLDER}/${newId()}`;
  await writeArchive(context, contents, await files.create(path), options);
  await documents.share(path, fileName, MIME_TYPE);
}

/** Shares `record` as a `.pak` or `.ppak`. */
export async function shareBackupFile(
  context: Context,
  record: BackupRecord,
  options: WorkOptions,
): Promise<BackupFileResult> {
  const { contents, ...result } = await prepareBackupFile(context, record);
  await shareArchive(context, contents, result.fileName, options);
  return result;
}
