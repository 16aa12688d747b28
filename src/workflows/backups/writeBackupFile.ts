import { toByteArray } from 'base64-js';
import {
  createMetaEntry,
  createProjectEntry,
  type BackupEntry,
} from '../../formats/backup/backupEntries';
import { getOriginTarget } from '../../formats/backup/origin';
import {
  checkProject,
  isSafeProject,
} from '../../formats/project/checkProject';
import type { FileWriter } from '../../services/FileStore';
import type { BackupRecord } from '../../storage/BackupStore';
import type { ProjectNumber } from '../../types/ids';
import type { WorkOptions } from '../../types/work';
import type { Context } from '../Context';
import { writeArchive, type ArchiveContents } from './writeArchive';

export const BACKUP_EXTENSIONS = { system: '.pak', project: '.ppak' };

export interface BackupFileResult {
  fileName: string;
  /** Projects that were not written because they fail the checks and could crash a unit. */
  unsafeProjects: ProjectNumber[];
}

/** The name marks an incomplete backup, because the official format cannot. */
export function formatBackupFileName(
  { name, kind }: Pick<BackupRecord, 'name' | 'kind'>,
  isComplete: boolean,
): string {
  const suffix = isComplete ? '' : ' (incomplete)';
  return `${name}${suffix}${BACKUP_EXTENSIONS[kind]}`;
}

async function readProjectEntries(
  { content }: Context,
  record: BackupRecord,
): Promise<{ entries: BackupEntry[]; unsafeProjects: ProjectNumber[] }> {
  const target = getOriginTarget(record);
  const entries: BackupEntry[] = [];
  const unsafeProjects: ProjectNumber[] = [];
  for (const project of record.projects) {
    const bytes = await content.get(project.content);
    // One unsafe project must not prevent a copy of the rest of a unit.
    if (record.kind === 'system' && !isSafeProject(bytes, target)) {
      unsafeProjects.push(project.number);
    } else {
      const archive = checkProject(bytes, { target, original: bytes });
      entries.push(createProjectEntry(project.number, archive));
    }
  }
  return { entries, unsafeProjects };
}

/** Reads and checks the projects of `record`. Its sounds are read while they are written. */
export async function prepareBackupFile(
  context: Context,
  record: BackupRecord,
): Promise<BackupFileResult & { contents: ArchiveContents }> {
  const { entries, unsafeProjects } = await readProjectEntries(context, record);
  const omittedCount =
    record.absentProjects.length +
    record.absentSounds.length +
    unsafeProjects.length;
  const originalMeta = record.meta ? toByteArray(record.meta) : null;
  return {
    fileName: formatBackupFileName(record, omittedCount === 0),
    unsafeProjects,
    contents: {
      projectEntries: entries,
      sounds: record.sounds,
      metaEntry: createMetaEntry(record, new Date(), originalMeta),
    },
  };
}

export async function writeBackupFile(
  context: Context,
  record: BackupRecord,
  createFile: (fileName: string) => Promise<FileWriter>,
  options: WorkOptions,
): Promise<BackupFileResult> {
  const { contents, ...result } = await prepareBackupFile(context, record);
  await writeArchive(
    context,
    contents,
    await createFile(result.fileName),
    options,
  );
  return result;
}
