import uuid from 'react-native-uuid';
import type { FileStore } from '../services/FileStore';
import { AppError } from '../types/errors';
import { Listeners } from '../types/Listeners';
import { SerialQueue } from '../types/SerialQueue';
import type { BounceId, BounceRecord, Stem } from './BounceRecord';
import type { Records, Table } from './Records';
import { isBounceRecord } from './recordValidators';

export const BOUNCE_DIRECTORY = 'bounces';

export function listStemPaths(stems: readonly Stem[]): string[] {
  return stems.flatMap(stem => stem.file?.path ?? []);
}

/** Bounce records and their WAV files. A file is written before the record that names it, and removed after it. */
export class BounceStore {
  private readonly table: Table<BounceRecord>;
  private readonly updateQueue = new SerialQueue();
  private readonly createdPaths = new Set<string>();
  private readonly changes = new Listeners<[BounceId, BounceRecord | null]>();

  /** The record is null after a removal. */
  readonly onChange = this.changes.add;

  constructor(
    private readonly records: Records,
    private readonly files: FileStore,
  ) {
    this.table = records.table<BounceRecord>({
      name: 'bounces',
      isValid: isBounceRecord,
      idOf: record => record.id,
      contentsOf: record => [record.score],
    });
  }

  createFilePath(): string {
    const path = `${BOUNCE_DIRECTORY}/${uuid.v4()}.wav`;
    this.createdPaths.add(path);
    return path;
  }

  listRecords(): Promise<BounceRecord[]> {
    return this.table.all();
  }

  async getRecord(id: BounceId): Promise<BounceRecord> {
    const record = await this.table.get(id);
    if (!record) {
      throw new AppError('storage', 'That bounce has been deleted.');
    }
    return record;
  }

  async saveRecord(record: BounceRecord): Promise<void> {
    await this.records.write([this.table.put(record)]);
    this.changes.emit(record.id, record);
  }

  /** Also removes the files that the updated record no longer names. */
  updateRecord(
    id: BounceId,
    update: (record: BounceRecord) => BounceRecord,
  ): Promise<void> {
    return this.updateQueue.enqueue(async () => {
      const previous = await this.getRecord(id);
      const updated = update(previous);
      await this.saveRecord(updated);
      const usedPaths = listStemPaths(updated.stems);
      await this.removeFiles(
        listStemPaths(previous.stems).filter(path => !usedPaths.includes(path)),
      );
    });
  }

  removeRecord(id: BounceId): Promise<void> {
    return this.updateQueue.enqueue(async () => {
      const record = await this.getRecord(id);
      await this.records.write([this.table.remove(id)]);
      this.changes.emit(id, null);
      await this.removeFiles(listStemPaths(record.stems));
    });
  }

  /** Never rejects: `removeOrphanFiles` retries at the next start. */
  async removeFiles(paths: readonly string[]): Promise<void> {
    await Promise.allSettled(paths.map(path => this.files.remove(path)));
  }

  /** The files of earlier runs that no valid record names. */
  async listOrphanPaths(): Promise<string[]> {
    const entries = await this.files.list(BOUNCE_DIRECTORY);
    const usedPaths = new Set(
      (await this.listRecords()).flatMap(record => listStemPaths(record.stems)),
    );
    return entries
      .map(({ name }) => `${BOUNCE_DIRECTORY}/${name}`)
      .filter(path => !usedPaths.has(path) && !this.createdPaths.has(path));
  }

  async removeOrphanFiles(): Promise<void> {
    const paths = await this.listOrphanPaths();
    // Any file may belong to a damaged record.
    if (!this.records.damagedRows.hasTable('bounces')) {
      await this.removeFiles(paths);
    }
  }
}
