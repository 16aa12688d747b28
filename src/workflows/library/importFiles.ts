import { formatSoundLabel } from '../../music/backup';
import type { ReadableFile } from '../../services/FileStore';
import type { BackupRecord } from '../../storage/BackupStore';
import { toFailure, type Failure } from '../../types/errors';
import type { Context } from '../Context';
import type { Job } from '../jobs/Job';
import { importKitFile } from '../kits/kitFiles';
import {
  getMidiTitle,
  isMidiDocument,
  readMidiBytes,
  saveMidiPattern,
} from '../midi/midiFiles';
import { importBackupFile } from '../backups/importBackupFile';

interface ImportedItems {
  /** The names of the items that were added to the library. */
  itemNames: string[];
  /** One sentence for each part of the file that was not imported. */
  warnings: string[];
}

export interface FileImportResult extends ImportedItems {
  fileName: string;
  failure: Failure | null;
}

function describeDamage(record: BackupRecord): string[] {
  const labels = [
    ...record.absentProjects.map(({ number }) => `Project ${number}`),
    ...record.absentSounds.map(
      ({ slot, name }) => `Sound ${formatSoundLabel(slot, name)}`,
    ),
  ];
  return labels.map(label => `${label} is damaged.`);
}

/**
 * Every picked or dropped file is routed here. An importer for another format goes first and
 * checks the file's signature; backups go last, because they reject all that is unrecognised.
 */
async function importFile(
  context: Context,
  file: ReadableFile,
  job: Job,
): Promise<ImportedItems> {
  if (await isMidiDocument(file)) {
    const bytes = await readMidiBytes(file);
    const { name } = await saveMidiPattern(
      context,
      getMidiTitle(file),
      bytes,
      job,
    );
    return { itemNames: [name], warnings: [] };
  }
  const kit = await importKitFile(context, file, job);
  if (kit) {
    return { itemNames: [kit.name], warnings: [] };
  }
  const { records, skippedFiles } = await importBackupFile(context, file, job);
  return {
    itemNames: records.map(record => record.name),
    warnings: [
      ...records.flatMap(describeDamage),
      ...skippedFiles.map(({ name, reason }) => `“${name}”: ${reason}`),
    ],
  };
}

/** Imports `files` in order. A failure affects only its file; a cancellation skips the rest. */
export async function importFiles(
  context: Context,
  files: readonly ReadableFile[],
  job: Job,
): Promise<FileImportResult[]> {
  const results: FileImportResult[] = [];
  for (const [index, file] of files.entries()) {
    const fileName = file.name;
    const fileJob = job.part(
      index / files.length,
      (index + 1) / files.length,
      fileName,
    );
    try {
      await job.checkpoint();
      const items = await importFile(context, file, fileJob);
      results.push({ ...items, fileName, failure: null });
    } catch (error) {
      const failure = toFailure(error);
      if (failure.code === 'cancelled') {
        break;
      }
      results.push({ itemNames: [], warnings: [], fileName, failure });
    }
  }
  return results;
}
