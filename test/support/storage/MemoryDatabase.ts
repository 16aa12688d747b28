import logger from '@nozbe/watermelondb/utils/common/logger';
import { createWebDatabase } from '../../../drivers/web/database';
import type { Batch } from '../../../drivers/web/databaseDisk';
import type {
  DatabaseLayout,
  DatabasePort,
} from '../../../src/services/DatabasePort';
import { storageError } from '../../../src/text/storageErrors';

logger.silence();

/**
 * The browser's adapter with a map in place of IndexedDB. It waits on promises
 * alone, so no virtual time passes during a save. To reload, open it again.
 */
export class MemoryDatabase implements DatabasePort {
  readonly stored = new Map<string, string>();
  version: number | null = null;
  diskFull = false;
  saves = 0;
  /** Awaited before each save, so that a test can hold one up or fail it. */
  beforeSave = async () => {};
  private timesOpened = 0;

  async storedVersion() {
    return this.version;
  }

  open(layout: DatabaseLayout) {
    return createWebDatabase({
      storedVersion: () => this.storedVersion(),
      open: async version => this.openDisk(version),
    }).open(layout);
  }

  private openDisk(version: number) {
    const opening = ++this.timesOpened;
    this.version = version;
    return {
      rows: async () => [...this.stored.values()].map(row => JSON.parse(row)),
      save: (batch: Batch) => this.save(opening, batch),
      close: () => {},
    };
  }

  private async save(opening: number, batch: Batch) {
    await this.beforeSave();
    if (opening !== this.timesOpened) {
      throw storageError('closed');
    }
    if (this.diskFull) {
      throw new Error('QuotaExceededError');
    }
    this.saves++;
    for (const [, table, rawOrId] of batch) {
      if (typeof rawOrId === 'string') {
        this.stored.delete(`${table} ${rawOrId}`);
      } else {
        const row = JSON.stringify([table, rawOrId]);
        this.stored.set(`${table} ${rawOrId.id}`, row);
      }
    }
  }
}
