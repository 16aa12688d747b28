import { toByteArray } from 'base64-js';
import {
  createMetaEntry,
  createProjectEntry,
  createSoundEntry,
  type BackupEntry,
} from '../../formats/backup/backupEntries';
import { getOriginTarget } from '../../formats/backup/origin';
import { joinBytes } from '../../formats/bytes';
import {
  checkProject,
  isSafeProject,
} from '../../formats/project/checkProject';
import type { DeflatedEntry } from '../../formats/zip/deflateEntry';
import { ZipWriter } from '../../formats/zip/ZipWriter';
import type { FileWriter } from '../../services/FileStore';
import type { BackupRecord, BackupSound } from '../../storage/BackupStore';
import type { ProjectNumber } from '../../types/ids';
import { mapConcurrently } from '../../types/mapConcurrently';
import { sumSizes } from '../../types/numbers';
import { throwIfCancelled, type WorkOptions } from '../../types/work';
import type { Context } from '../Context';
import { writeAndClose } from '../files/writeAndClose';
import { CONCURRENT_BATCH_COUNT, splitIntoBatches } from './splitIntoBatches';

export const BACKUP_EXTENSIONS = { system: '.pak', project: '.ppak' };

interface NamedDeflatedEntry extends DeflatedEntry {
  name: string;
}

export interface BackupFileResult {
  fileName: string;
  /** Projects that were not written because they fail the checks and could crash a unit. */
  unsafeProjects: ProjectNumber[];
}

export interface ArchiveContents {
  projectEntries: readonly BackupEntry[];
  sounds: readonly BackupSound[];
  metaEntry: BackupEntry;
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

async function deflateEntries(
  { services }: Context,
  entries: readonly BackupEntry[],
  signal: AbortSignal | undefined,
): Promise<NamedDeflatedEntry[]> {
  const results: NamedDeflatedEntry[] = [];
  for (const { name, content } of entries) {
    const deflated = await services.backupCodec.deflateEntry(content, {
      signal,
    });
    results.push({ ...deflated, name });
  }
  return results;
}

async function deflateSounds(
  context: Context,
  sounds: readonly BackupSound[],
  signal: AbortSignal | undefined,
): Promise<NamedDeflatedEntry[]> {
  const entries = await mapConcurrently(sounds, sounds.length, sound =>
    readSoundEntry(context, sound),
  );
  return deflateEntries(context, entries, signal);
}

async function writeEntries(
  context: Context,
  contents: ArchiveContents,
  writer: FileWriter,
  { signal, onProgress }: WorkOptions,
): Promise<void> {
  const { projectEntries, metaEntry } = contents;
  const zip = new ZipWriter(new Date());
  const appendEntries = async (
    entries: NamedDeflatedEntry[],
  ): Promise<void> => {
    throwIfCancelled(signal);
    const chunks = entries.map(entry => zip.addEntry(entry.name, entry));
    await writer.append(joinBytes(chunks));
  };

  await appendEntries(await deflateEntries(context, projectEntries, signal));

  const sounds = contents.sounds.map(sound => ({
    ...sound,
    size: sound.info.size,
  }));
  const totalBytes = sumSizes(sounds);
  let writtenBytes = 0;
  let lastAppend = Promise.resolve();
  const writeBatch = async (batch: typeof sounds): Promise<void> => {
    // Each append waits for the previous one, and is skipped if that failed.
    lastAppend = Promise.all([
      deflateSounds(context, batch, signal),
      lastAppend,
    ]).then(([entries]) => appendEntries(entries));
    await lastAppend;
    writtenBytes += sumSizes(batch);
    onProgress?.(writtenBytes / Math.max(1, totalBytes));
  };
  await mapConcurrently(
    splitIntoBatches(sounds),
    CONCURRENT_BATCH_COUNT,
    writeBatch,
  );

  await appendEntries(await deflateEntries(context, [metaEntry], signal));
  await writer.append(zip.finish());
}

/** Writes `contents` in the official tool's layout. `writer` is closed, or aborted on any failure. */
export async function writeArchive(
  context: Context,
  contents: ArchiveContents,
  writer: FileWriter,
  options: WorkOptions,
): Promise<void> {
  await writeAndClose(writer, () =>
    writeEntries(context, contents, writer, options),
  );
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
