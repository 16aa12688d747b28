import {
  openDB,
  type DBSchema,
  type IDBPDatabase,
  type IDBPTransaction,
} from 'idb';
import type { StoredFile } from '../../src/services/FileStore';
import type { ByteCount } from '../../src/types/units';
import { runDurably, type WriteTransaction } from './runDurably';

const DATABASE_NAME = 'padloft-content';

interface Stores extends DBSchema {
  bytes: { key: string; value: ArrayBuffer };
  /** Separate from `bytes`, so that a listing loads no audio. */
  entries: { key: string; value: StoredFile };
}

type ReadTransaction = IDBPTransaction<Stores, ('bytes' | 'entries')[]>;

interface WriteBatch {
  files: Map<string, Uint8Array>;
  done: Promise<void>;
}

async function putFile(
  transaction: WriteTransaction<Stores>,
  name: string,
  bytes: Uint8Array,
): Promise<void> {
  // Storing a view would store the whole of the buffer behind it.
  const { buffer } = bytes.slice();
  const requests = [
    transaction.objectStore('bytes').put(buffer, name),
    transaction.objectStore('entries').put({ name, size: bytes.length }, name),
  ];
  // `put` has cloned the copy. An import would otherwise accumulate one of every sound.
  buffer.transfer(0);
  await Promise.all(requests);
}

/** One flat directory of immutable files in IndexedDB, where many writes can share one disk flush. */
export class FilesDatabase {
  private connection: Promise<IDBPDatabase<Stores>> | null = null;
  /** The batch that further writes can still join. */
  private nextBatch: WriteBatch | null = null;
  /** The transaction that further reads can still join. */
  private nextRead: Promise<ReadTransaction> | null = null;

  async readFile(name: string): Promise<ArrayBuffer | null> {
    const transaction = await this.joinRead();
    return (await transaction.objectStore('bytes').get(name)) ?? null;
  }

  async getSize(name: string): Promise<ByteCount | null> {
    const transaction = await this.joinRead();
    return (await transaction.objectStore('entries').get(name))?.size ?? null;
  }

  async listFiles(): Promise<StoredFile[]> {
    const database = await this.connect();
    return database.getAll('entries');
  }

  /** Durable once it resolves. Concurrent writes share a transaction, and fail together. */
  writeFile(name: string, bytes: Uint8Array): Promise<void> {
    this.nextBatch ??= this.queueBatch();
    this.nextBatch.files.set(name, bytes);
    return this.nextBatch.done;
  }

  /** Not flushed to disk: a removal that a power cut undoes is repeated by the next sweep. */
  async removeFile(name: string): Promise<void> {
    const database = await this.connect();
    const transaction = database.transaction(['bytes', 'entries'], 'readwrite');
    await Promise.all([
      transaction.objectStore('bytes').delete(name),
      transaction.objectStore('entries').delete(name),
      transaction.done,
    ]);
  }

  /** Reads that start together share a transaction. */
  private joinRead(): Promise<ReadTransaction> {
    this.nextRead ??= this.startRead();
    return this.nextRead;
  }

  private async startRead(): Promise<ReadTransaction> {
    const database = await this.connect().finally(() => {
      this.nextRead = null;
    });
    const transaction = database.transaction(['bytes', 'entries']);
    // Each request reports its own failure.
    transaction.done.catch(() => {});
    return transaction;
  }

  private queueBatch(): WriteBatch {
    const files: WriteBatch['files'] = new Map();
    const closeBatch = (): void => {
      if (this.nextBatch?.files === files) {
        this.nextBatch = null;
      }
    };
    const done = this.connect().then(database =>
      runDurably(database, async transaction => {
        // A request completes only after all earlier transactions. Until then, writes join this batch.
        await transaction.objectStore('entries').getKey('');
        closeBatch();
        await Promise.all(
          [...files].map(([name, bytes]) => putFile(transaction, name, bytes)),
        );
      }),
    );
    return { files, done: done.finally(closeBatch) };
  }

  private connect(): Promise<IDBPDatabase<Stores>> {
    this.connection ??= openDB<Stores>(DATABASE_NAME, 1, {
      upgrade(database) {
        database.createObjectStore('bytes');
        database.createObjectStore('entries');
      },
    });
    return this.connection;
  }
}
