import { openRecords } from '../../../src/storage/Records';
import { MemoryDatabase } from './MemoryDatabase';
import { MemoryFiles } from './MemoryFiles';
import { MemoryKeyValues } from './MemoryKeyValues';

/** Everything that one install keeps. */
export class MemoryStorage {
  readonly database = new MemoryDatabase();
  readonly files = new MemoryFiles();
  readonly keyValues = new MemoryKeyValues();

  /** Each further call is a reload: it finds what was durable, and earlier `Records` can write no more. */
  open() {
    return openRecords(this);
  }

  copyFrom(source: MemoryStorage) {
    this.database.version = source.database.version;
    for (const part of ['database', 'files', 'keyValues']) {
      source[part].stored.forEach((value, key) =>
        this[part].stored.set(key, value),
      );
    }
  }

  setDiskFull(isFull: boolean) {
    this.database.diskFull = isFull;
    this.files.diskFull = isFull;
  }
}
