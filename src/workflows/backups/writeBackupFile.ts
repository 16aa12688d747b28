import { toByteArray } from 'base64-js';
import {
  createMetaEntry,
  createProjectEntry,
  createSoundEntry,
  type BackupEntry,
} from '../../formats/backup/backupEntries';
import { getOriginTarget } from '../../formats/backup/origin';
import {
  checkProject,
  isSafeProject,
} from '../../formats/project/checkProject';
import { ZipWriter } from '../../formats/zip/ZipWriter';
import type { FileWriter } from '../../services/FileStore';
import type { BackupRecord, BackupSound } from '../../storage/BackupStore';
import type { ProjectNumber } from '../../types/ids';
import { throwIfCancelled, type WorkOptions } from '../../types/work';
import type { Context } from '../Context';

export const BACKUP_EXTENSIONS = { system: '.pak', project: '.ppak' };

export interface BackupFileResult {
  fileName: string;
  /** Projects that were not written because they fail the checks and could crash a unit. */
  unsafeProjects: ProjectNumber[];
}

/** The name marks an incomplete backup, because the official format cannot. */
function getBackupFileName(
  record: BackupRecord,
  unsafeProjects: readonly ProjectNumber[],
): string {
  const omittedCount =
    record.absentProjects.length +
    record.absentSounds.length +
    unsafeProjects.length;
  const suffix = omittedCount > 0 ? ' (incomplete)' : '';
  return `${record.name}${suffix}${BACKUP_EXTENSIONS[record.kind]}`;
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

async function readSoundEntry(
  { sounds }: Context,
  stored: BackupSound,
): Promise<BackupEntry> {
  const originalWav = stored.wav && {
    before: toByteArray(stored.wav.before),
    after: toByteArray(stored.wav.after),
  };
  return createSoundEntry(stored.slot, await sounds.get(stored), originalWav);
}

async function appendEntries(
  context: Context,
  record: BackupRecord,
  projectEntries: readonly BackupEntry[],
  writer: FileWriter,
  { signal, onProgress }: WorkOptions,
): Promise<void> {
  const now = new Date();
  const zip = new ZipWriter(now);
  const appendEntry = async ({ name, content }: BackupEntry): Promise<void> => {
    throwIfCancelled(signal);
    const { backupCodec } = context.services;
    const deflated = await backupCodec.deflateEntry(content, { signal });
    await writer.append(zip.addEntry(name, deflated));
  };

  for (const entry of projectEntries) {
    await appendEntry(entry);
  }

  const totalBytes = record.sounds.reduce(
    (sum, { info }) => sum + info.size,
    0,
  );
  let writtenBytes = 0;
  for (const sound of record.sounds) {
    await appendEntry(await readSoundEntry(context, sound));
    writtenBytes += sound.info.size;
    onProgress?.(writtenBytes / Math.max(1, totalBytes));
  }

  const originalMeta = record.meta ? toByteArray(record.meta) : null;
  await appendEntry(createMetaEntry(record, now, originalMeta));
  await writer.append(zip.finish());
}

/** Writes `record` in the official tool's layout. The file is closed, or aborted on any failure. */
export async function writeBackupFile(
  context: Context,
  record: BackupRecord,
  createFile: (fileName: string) => Promise<FileWriter>,
  options: WorkOptions,
): Promise<BackupFileResult> {
  const { entries, unsafeProjects } = await readProjectEntries(context, record);
  const fileName = getBackupFileName(record, unsafeProjects);
  const writer = await createFile(fileName);
  try {
    await appendEntries(context, record, entries, writer, options);
    await writer.close();
    return { fileName, unsafeProjects };
  } catch (error) {
    await writer.abort();
    throw error;
  }
}
