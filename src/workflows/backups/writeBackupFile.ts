import { toByteArray } from 'base64-js';
import {
  createMetaEntry,
  createProjectEntry,
  createSoundEntry,
  type BackupEntry,
} from '../../formats/backup/backupEntries';
import { getOriginTarget } from '../../formats/backup/origin';
import { checkProject } from '../../formats/project/checkProject';
import { ZipWriter } from '../../formats/zip/ZipWriter';
import type { FileWriter } from '../../services/FileStore';
import type {
  BackupProject,
  BackupRecord,
  BackupSound,
} from '../../storage/BackupStore';
import { hasCode } from '../../types/errors';
import type { ProjectNumber } from '../../types/ids';
import { throwIfCancelled, type WorkOptions } from '../../types/work';
import type { Context } from '../Context';

export const BACKUP_EXTENSIONS = { system: '.pak', project: '.ppak' };

export interface BackupFileResult {
  /** Projects that were not written because they fail the checks and could crash a unit. */
  unsafeProjects: ProjectNumber[];
}

/** The name marks an incomplete backup, because the official format cannot. */
export function getBackupFileName(record: BackupRecord): string {
  const absentCount = record.absentProjects.length + record.absentSounds.length;
  const suffix = absentCount > 0 ? ' (incomplete)' : '';
  return `${record.name}${suffix}${BACKUP_EXTENSIONS[record.kind]}`;
}

async function readProjectEntry(
  { content }: Context,
  record: BackupRecord,
  project: BackupProject,
): Promise<BackupEntry> {
  const bytes = await content.get(project.content);
  const target = getOriginTarget(record);
  const archive = checkProject(bytes, { target, original: bytes });
  return createProjectEntry(project.number, archive);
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
  writer: FileWriter,
  { signal, onProgress }: WorkOptions,
): Promise<BackupFileResult> {
  const now = new Date();
  const zip = new ZipWriter(now);
  const appendEntry = async ({ name, content }: BackupEntry): Promise<void> => {
    throwIfCancelled(signal);
    const { backupCodec } = context.services;
    const deflated = await backupCodec.deflateEntry(content, { signal });
    await writer.append(zip.addEntry(name, deflated));
  };

  const unsafeProjects: ProjectNumber[] = [];
  for (const project of record.projects) {
    try {
      await appendEntry(await readProjectEntry(context, record, project));
    } catch (error) {
      // One bad project must not prevent a copy of the rest of a unit.
      if (record.kind === 'project' || !hasCode(error, 'unsafeProject')) {
        throw error;
      }
      unsafeProjects.push(project.number);
    }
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
  return { unsafeProjects };
}

/** Writes `record` in the official tool's layout. Closes `writer`, or aborts it on any failure. */
export async function writeBackupFile(
  context: Context,
  record: BackupRecord,
  writer: FileWriter,
  options: WorkOptions = {},
): Promise<BackupFileResult> {
  try {
    const result = await appendEntries(context, record, writer, options);
    await writer.close();
    return result;
  } catch (error) {
    await writer.abort();
    throw error;
  }
}
