import type { ProjectFile } from '../../formats/project/projectFile';
import type { ByProject } from '../../music/backup';
import {
  BackupStore,
  listSoundNames,
  summarizeBackup,
  type BackupId,
  type BackupRecord,
  type BackupSummary,
  type SoundName,
} from '../../storage/BackupStore';
import type { Operation, Records } from '../../storage/Records';
import { storageError } from '../../text/storageErrors';
import { AppError } from '../../types/errors';
import type { ContentId } from '../../types/ids';
import { Listeners } from '../../types/Listeners';
import { SerialQueue } from '../../types/SerialQueue';
import { timeNow } from '../stamps';

export type BackupDetails = Pick<BackupSummary, 'name' | 'notes'>;

interface UnsavedBackup {
  record: BackupRecord;
  files: ByProject<ProjectFile>;
}

function createNotFoundError(): AppError {
  return new AppError('storage', 'That backup is no longer in Padloft.');
}

/** The single writer of backups. Summaries are held in memory; manifests are loaded on demand. */
export class BackupLibrary {
  private readonly changes = new Listeners<[BackupId, BackupSummary | null]>();
  private readonly unsavedRecords = new Map<BackupId, UnsavedBackup>();
  private readonly soundNameCache = new Map<BackupId, SoundName[]>();
  private readonly writeQueue = new SerialQueue();

  /** Serializes copies to the keep folder, so that two jobs do not both copy one backup. */
  readonly copyQueue = new SerialQueue();
  /** The summary is null for a backup that was removed. */
  readonly onChange = this.changes.add;

  private constructor(
    private readonly store: BackupStore,
    private readonly summaries: Map<BackupId, BackupSummary>,
  ) {}

  static async open(records: Records): Promise<BackupLibrary> {
    const store = new BackupStore(records);
    const summaries = await store.readSummaries();
    return new BackupLibrary(
      store,
      new Map(summaries.map(summary => [summary.id, summary])),
    );
  }

  getSummaries(): BackupSummary[] {
    return [...this.summaries.values()];
  }

  getSummary(id: BackupId): BackupSummary | null {
    return this.summaries.get(id) ?? null;
  }

  async loadRecord(id: BackupId): Promise<BackupRecord> {
    const manifest =
      this.unsavedRecords.get(id)?.record ??
      (await this.store.readManifest(id));
    const summary = this.summaries.get(id);
    if (!summary) {
      throw createNotFoundError();
    }
    if (!manifest) {
      throw storageError('damaged', `Backup ${id} has no valid manifest row.`);
    }
    return { ...manifest, ...summary };
  }

  async loadSoundNames(id: BackupId): Promise<SoundName[]> {
    if (!this.soundNameCache.has(id)) {
      const names = await this.store.readSoundNames(id);
      // A save that finished during the read has cached newer names.
      this.soundNameCache.set(id, this.soundNameCache.get(id) ?? names);
    }
    return this.soundNameCache.get(id) ?? [];
  }

  /** Null once the backup is saved. Until then, its content files may not exist. */
  getUnsavedBackup(id: BackupId): UnsavedBackup | null {
    const unsaved = this.unsavedRecords.get(id);
    if (!unsaved) {
      return null;
    }
    const record = { ...unsaved.record, ...this.summaries.get(id) };
    return { record, files: unsaved.files };
  }

  /** Lists a backup without storing it, so that an import can be browsed while it runs. */
  addUnsavedRecord(record: BackupRecord, files: ByProject<ProjectFile>): void {
    this.unsavedRecords.set(record.id, { record, files });
    this.publishSummary(summarizeBackup(record));
  }

  /**
   * Adds or replaces a backup, in one transaction with `extraOperations`. A listed backup keeps
   * its name and notes, which the user may have edited while a job was filling it.
   */
  saveRecord(
    record: BackupRecord,
    extraOperations: readonly Operation[] = [],
  ): Promise<void> {
    return this.writeQueue.enqueue(async () => {
      const { name, notes } = this.summaries.get(record.id) ?? record;
      const merged = { ...record, name, notes };
      await this.store.writeRecord(merged, extraOperations);
      this.unsavedRecords.delete(record.id);
      this.soundNameCache.set(record.id, listSoundNames(record));
      this.publishSummary(summarizeBackup(merged));
    });
  }

  updateDetails(id: BackupId, details: BackupDetails): Promise<void> {
    return this.updateSummary(id, { ...details, updatedAt: timeNow() });
  }

  markCopied(id: BackupId, keepFolderId: string): Promise<void> {
    return this.updateSummary(id, { keepFolderId });
  }

  /** The content files stay until a sweep. Resolves with the ids of the manifest's own files. */
  removeRecord(id: BackupId): Promise<ContentId[]> {
    return this.writeQueue.enqueue(async () => {
      const isUnsaved = this.unsavedRecords.delete(id);
      const manifestIds = isUnsaved ? [] : await this.store.removeRecord(id);
      this.summaries.delete(id);
      this.soundNameCache.delete(id);
      this.changes.emit(id, null);
      return manifestIds;
    });
  }

  private updateSummary(
    id: BackupId,
    changes: Partial<BackupSummary>,
  ): Promise<void> {
    return this.writeQueue.enqueue(async () => {
      const summary = this.summaries.get(id);
      if (!summary) {
        throw createNotFoundError();
      }
      const updated = { ...summary, ...changes };
      if (!this.unsavedRecords.has(id)) {
        await this.store.writeSummary(updated);
      }
      this.publishSummary(updated);
    });
  }

  private publishSummary(summary: BackupSummary): void {
    this.summaries.set(summary.id, summary);
    this.changes.emit(summary.id, summary);
  }
}
