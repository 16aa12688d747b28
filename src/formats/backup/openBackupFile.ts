import { hasCode } from '../../types/errors';
import type { RunSteps } from '../../types/steps';
import type { RangedBytes } from '../rangedBytes';
import { hasZipSignature } from '../zip/findDirectory';
import { getUnsupportedReason } from '../zip/inflateEntry';
import { type NestedFile, NestedFiles } from '../zip/NestedFiles';
import { type ZipEntry, ZipError } from '../zip/records';
import { hasTarHeader, outlineBareProject } from './bareProject';
import { getTitleFromPath, isIgnoredPath } from './entryNames';
import { groupEntries } from './groupEntries';
import { ImportBudget } from './ImportBudget';
import {
  createArchiveError,
  createNoBackupError,
  createUnrecognisedError,
} from './importErrors';
import type { BackupFile, BackupOutline, SkippedFile } from './outline';
import { type InflateEntry, outlineDirectory } from './outlineDirectory';

const UNRELATED_MESSAGE = 'This file is not part of a backup.';
const DUPLICATE_MESSAGE = 'An earlier file has its place in the backup.';
const INVALID_META_MESSAGE =
  'This file cannot be read, so the backup’s date is unknown and its model is a guess.';
const CRC_MISMATCH_MESSAGE =
  'This file is damaged in part. What is whole was kept, but may have a wrong name or number.';

/** The caller's way of running CPU-heavy work, with its own cancellation. */
export interface ArchiveCodec {
  inflateEntry: InflateEntry;
  runSteps: RunSteps;
}

function translateZipError(error: unknown): unknown {
  return error instanceof ZipError ? createArchiveError(error.reason) : error;
}

/** Finds the backups in an archive, and in the archives nested one level inside it. */
class ArchiveScanner {
  private readonly budget = new ImportBudget();
  private readonly backups: BackupOutline[] = [];
  private readonly failedBackups: SkippedFile[] = [];
  private readonly skippedFiles: SkippedFile[] = [];

  constructor(private readonly codec: ArchiveCodec) {}

  async scanArchive(zip: RangedBytes, name: string): Promise<BackupFile> {
    const entries = await this.budget.listEntries(zip, 0);
    const nestedFiles = new NestedFiles(zip, this.codec.runSteps);
    for (const entry of await this.scanDirectories(zip, name, entries)) {
      await this.recordFailure(entry.name, async () =>
        this.scanNestedFile(await nestedFiles.openEntry(entry), entry),
      );
    }
    if (this.backups.length === 0) {
      const [firstFailure] = this.failedBackups;
      throw firstFailure
        ? createUnrecognisedError(firstFailure.reason)
        : createNoBackupError();
    }
    return {
      backups: this.backups,
      skippedFiles: [...this.failedBackups, ...this.skippedFiles],
    };
  }

  private async scanNestedFile(
    file: NestedFile,
    entry: ZipEntry,
  ): Promise<void> {
    if (!(await hasZipSignature(file))) {
      this.skipEntries([entry], UNRELATED_MESSAGE);
      return;
    }
    const entries = await this.budget.listEntries(file, entry.size);
    const unrelated = await this.scanDirectories(file, entry.name, entries);
    this.skipEntries(unrelated, UNRELATED_MESSAGE);
    if (file.hasCrcMismatch) {
      this.skipEntries([entry], CRC_MISMATCH_MESSAGE);
    }
  }

  /** Resolves with the entries that belong to no backup. */
  private async scanDirectories(
    zip: RangedBytes,
    archiveName: string,
    entries: readonly ZipEntry[],
  ): Promise<ZipEntry[]> {
    for (const entry of entries) {
      const reason = getUnsupportedReason(entry);
      if (reason && !isIgnoredPath(entry.name)) {
        throw createArchiveError(reason, `“${entry.name}”`);
      }
    }
    const { directories, duplicates, unrelated } = groupEntries(entries);
    const source = { zip, inflateEntry: this.codec.inflateEntry };
    for (const directory of directories) {
      const name = (directories.length > 1 && directory.path) || archiveName;
      await this.recordFailure(name, async () => {
        const title = getTitleFromPath(name);
        const outline = await outlineDirectory(source, directory, title);
        this.backups.push(outline);
        if (directory.meta && !outline.meta) {
          this.skipEntries([directory.meta], INVALID_META_MESSAGE);
        }
      });
    }
    this.skipEntries(duplicates, DUPLICATE_MESSAGE);
    return unrelated;
  }

  private skipEntries(entries: readonly ZipEntry[], reason: string): void {
    entries.forEach(({ name }) => this.skippedFiles.push({ name, reason }));
  }

  /** Records an invalid backup instead of throwing, so that the others are still imported. */
  private async recordFailure(
    name: string,
    scan: () => Promise<void>,
  ): Promise<void> {
    try {
      await scan();
    } catch (cause) {
      const error = translateZipError(cause);
      if (!hasCode(error, 'unrecognisedBackup')) {
        throw error;
      }
      this.failedBackups.push({ name, reason: error.message });
    }
  }
}

/**
 * Outlines each backup in `file`, identified by content, without reading its sounds.
 * Rejects with `unrecognisedBackup` or `limit`.
 */
export async function openBackupFile(
  file: RangedBytes & { name: string },
  codec: ArchiveCodec,
): Promise<BackupFile> {
  if (file.size === 0) {
    throw createUnrecognisedError(
      'This file is empty. Download or copy it again.',
    );
  }
  if (await hasTarHeader(file)) {
    return {
      backups: [await outlineBareProject(file, file.name)],
      skippedFiles: [],
    };
  }
  try {
    return await new ArchiveScanner(codec).scanArchive(file, file.name);
  } catch (error) {
    throw translateZipError(error);
  }
}
