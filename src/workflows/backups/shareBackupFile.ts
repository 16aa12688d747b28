import type { BackupRecord } from '../../storage/BackupStore';
import type { WorkOptions } from '../../types/work';
import type { Context } from '../Context';
import { createScratchPath } from '../files/createScratchPath';
import { OPAQUE_MIME_TYPE } from '../files/mimeTypes';
import { prepareBackupFile, type BackupFileResult } from './writeBackupFile';
import { writeArchive, type ArchiveContents } from './writeArchive';

/** Hands the archive to the share sheet, or downloads it. */
export async function shareArchive(
  context: Context,
  contents: ArchiveContents,
  fileName: string,
  options: WorkOptions,
): Promise<void> {
  const { files, documents } = context.services;
  const path = createScratchPath('pak');
  await writeArchive(context, contents, await files.create(path), options);
  await documents.share(path, fileName, OPAQUE_MIME_TYPE);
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
