import type { DatabaseAdapter } from '@nozbe/watermelondb';
import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import { sanitizedRaw } from '@nozbe/watermelondb/RawRecord';
import logger from '@nozbe/watermelondb/utils/common/logger';
import type {
  DatabaseLayout,
  DatabasePort,
} from '../../src/services/DatabasePort';
import { indexedDbDisk } from './databaseDisk';
import type { Batch, Disk, OpenDisk, StoredRow } from './databaseDisk';

// WatermelonDB logs each step of opening. Its warnings and errors stay enabled.
logger.log = () => {};

type BatchCallback = Parameters<DatabaseAdapter['batch']>[1];

/** LokiJS options, with a persistence adapter that holds nothing. */
const IN_MEMORY_ONLY = {
  autosave: false,
  adapter: {
    loadDatabase: (_name: string, done: (saved: null) => void) => done(null),
    deleteDatabase: (_name: string, done: () => void) => done(),
  },
};

/**
 * WatermelonDB's browser adapter, with each batch stored before it is applied.
 * LokiJS only answers queries. Its own saves come late, copy every row, are not
 * flushed to the disk, and leave the change in memory when they fail.
 */
class WriteAheadAdapter extends LokiJSAdapter {
  private readonly disk: OpenDisk;

  constructor(layout: DatabaseLayout, disk: OpenDisk) {
    super({
      ...layout,
      useWebWorker: false,
      useIncrementalIndexedDB: true,
      extraLokiOptions: IN_MEMORY_ONLY,
    });
    this.disk = disk;
  }

  batch(batch: Batch, callback: BatchCallback): void {
    this.disk.save(batch).then(
      () => super.batch(batch, callback),
      error => callback({ error }),
    );
  }

  /** Fitting each row to today's columns is all that a migration does in a browser. */
  load(rows: StoredRow[]): Promise<void> {
    const batch: Batch = rows.map(([table, raw]) => [
      'create',
      table,
      // A null entry becomes an empty row, which `Records` reports as damaged.
      sanitizedRaw(raw ?? {}, this.schema.tables[table]),
    ]);
    return new Promise((resolve, reject) => {
      super.batch(batch, result =>
        'error' in result ? reject(result.error) : resolve(),
      );
    });
  }
}

export function createWebDatabase(disk: Disk = indexedDbDisk()): DatabasePort {
  return {
    storedVersion: () => disk.storedVersion(),
    async open(layout) {
      const opened = await disk.open(layout.schema.version);
      try {
        const adapter = new WriteAheadAdapter(layout, opened);
        await adapter.load(await opened.rows());
        return { adapter, close: () => opened.close() };
      } catch (error) {
        opened.close();
        throw error;
      }
    },
  };
}
