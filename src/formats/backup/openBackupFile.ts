import { hasCode } from '../../types/errors';
import type { RunSteps } from '../../types/steps';
import { beginsAsZip } from '../zip/findDirectory';
import { type InnerFile, InnerFiles } from '../zip/InnerFiles';
import type { RangedBytes } from '../zip/rangedBytes';
import { type ZipEntry, ZipFault } from '../zip/records';
import { whyUnreadable } from '../zip/unpackEntry';
import { Allowance } from './Allowance';
import { beginsAsTar, outlineBareProject } from './bareProject';
import { isClutter, titleOf } from './entryNames';
import type { BackupFile, BackupOutline, LeftOut } from './outline';
import { holdsNoBackup, outlineFolder } from './outlineFolder';
import { refusalFor, unrecognised } from './refusals';
import { sortEntries } from './sortEntries';

const STRAY = 'This file is not part of a backup.';
const REPEATED = 'An earlier file has its place in the backup.';
const PARTLY_DAMAGED =
  'This file is damaged in part. What is whole was kept, but may have a wrong name or number.';

function inWords(error: unknown): unknown {
  return error instanceof ZipFault ? refusalFor(error.reason) : error;
}

/** Finds the backups in an archive, and in the archives directly inside it. */
class Search {
  private readonly allowance = new Allowance();
  private readonly backups: BackupOutline[] = [];
  /** What looked like a backup but could not be opened. */
  private readonly failed: LeftOut[] = [];
  private readonly strays: LeftOut[] = [];

  constructor(private readonly run: RunSteps) {}

  async through(zip: RangedBytes, name: string): Promise<BackupFile> {
    const entries = await this.allowance.list(zip, 0);
    const innerFiles = new InnerFiles(zip, this.run);
    for (const entry of await this.takeFolders(zip, name, entries)) {
      await this.attempt(entry.name, async () =>
        this.takeInner(await innerFiles.open(entry), entry),
      );
    }
    if (this.backups.length === 0) {
      const [first] = this.failed;
      throw first ? unrecognised(first.reason) : holdsNoBackup();
    }
    return { backups: this.backups, leftOut: [...this.failed, ...this.strays] };
  }

  private async takeInner(file: InnerFile, entry: ZipEntry): Promise<void> {
    if (!(await beginsAsZip(file))) {
      this.leaveOut([entry], STRAY);
      return;
    }
    const entries = await this.allowance.list(file, entry.size);
    this.leaveOut(await this.takeFolders(file, entry.name, entries), STRAY);
    if (file.failedItsCrc) {
      this.leaveOut([entry], PARTLY_DAMAGED);
    }
  }

  /** Resolves with the entries that belong to no backup. */
  private async takeFolders(
    zip: RangedBytes,
    archiveName: string,
    entries: readonly ZipEntry[],
  ): Promise<ZipEntry[]> {
    for (const entry of entries) {
      const reason = whyUnreadable(entry);
      if (reason && !isClutter(entry.name)) {
        throw refusalFor(reason, `“${entry.name}”`);
      }
    }
    const { folders, repeated, others } = sortEntries(entries);
    for (const folder of folders) {
      const name = (folders.length > 1 && folder.path) || archiveName;
      await this.attempt(name, async () => {
        const source = { zip, run: this.run };
        this.backups.push(await outlineFolder(source, folder, titleOf(name)));
      });
    }
    this.leaveOut(repeated, REPEATED);
    return others;
  }

  private leaveOut(entries: readonly ZipEntry[], reason: string): void {
    entries.forEach(({ name }) => this.strays.push({ name, reason }));
  }

  /** One bad backup does not cost the others. */
  private async attempt(
    name: string,
    work: () => Promise<void>,
  ): Promise<void> {
    try {
      await work();
    } catch (fault) {
      const error = inWords(fault);
      if (!hasCode(error, 'unrecognisedBackup')) {
        throw error;
      }
      this.failed.push({ name, reason: error.message });
    }
  }
}

/**
 * Outlines each backup in a file, going by its content and reading none of its sounds.
 * Rejects with `unrecognisedBackup` or `limit`. All heavy work, now and when a sound is read
 * later, goes through `run`.
 */
export async function openBackupFile(
  file: RangedBytes & { name: string },
  run: RunSteps,
): Promise<BackupFile> {
  if (file.size === 0) {
    throw unrecognised('This file is empty. Download or copy it again.');
  }
  if (await beginsAsTar(file)) {
    return {
      backups: [await outlineBareProject(file, file.name)],
      leftOut: [],
    };
  }
  try {
    return await new Search(run).through(file, file.name);
  } catch (error) {
    throw inWords(error);
  }
}
