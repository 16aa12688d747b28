import type { DatabaseAdapter, RawRecord } from '@nozbe/watermelondb';
import { openDB } from 'idb';
import type { DBSchema, IDBPDatabase } from 'idb';
import { storageError } from '../../src/text/storageErrors';
import { runDurably, type WriteTransaction } from './runDurably';

export type Batch = Parameters<DatabaseAdapter['batch']>[0];
export type StoredRow = [table: string, raw: RawRecord];

export interface OpenDisk {
  rows(): Promise<StoredRow[]>;
  /** All or nothing, and durable once it resolves. Refused once the disk has been opened again. */
  save(batch: Batch): Promise<void>;
  close(): void;
}

/** Where the browser's database keeps its rows. */
export interface Disk {
  storedVersion(): Promise<number | null>;
  open(version: number): Promise<OpenDisk>;
}

interface Stores extends DBSchema {
  rows: { key: [table: string, id: string]; value: StoredRow };
  facts: { key: 'schemaVersion' | 'writer'; value: number };
}

type WriterMark = number | undefined;
type Connection = IDBPDatabase<Stores>;

export function indexedDbDisk(name = 'padloft'): Disk {
  return {
    async storedVersion() {
      const connection = await connect(name);
      try {
        return await readVersion(connection);
      } finally {
        connection.close();
      }
    },
    async open(version) {
      const connection = await connect(name);
      await raiseVersion(connection, version);
      const writer = await becomeWriter(connection);
      return {
        rows: () => connection.getAll('rows'),
        save: batch => save(connection, writer, batch),
        close: () => connection.close(),
      };
    },
  };
}

async function connect(name: string): Promise<Connection> {
  const connection: Connection = await openDB<Stores>(name, 1, {
    upgrade(created) {
      created.createObjectStore('rows');
      created.createObjectStore('facts');
    },
    blocking: () => connection.close(),
  });
  return connection;
}

async function readVersion(connection: Connection): Promise<number | null> {
  const version = await connection.get('facts', 'schemaVersion');
  if (version === undefined && (await connection.count('rows')) > 0) {
    throw storageError('notRead', 'Rows without a schema version');
  }
  return version ?? null;
}

function raiseVersion(connection: Connection, version: number): Promise<void> {
  return runDurably(connection, async transaction => {
    const facts = transaction.objectStore('facts');
    if (((await facts.get('schemaVersion')) ?? 0) < version) {
      await facts.put(version, 'schemaVersion');
    }
  });
}

/** Replaces the mark that every save checks, which shuts out the windows that opened the disk before. */
async function becomeWriter(connection: Connection): Promise<WriterMark> {
  try {
    const writer = Math.random();
    await connection.put('facts', writer, 'writer');
    return writer;
  } catch {
    // A full disk allows only deleting, and the app must open for the user to make room.
    await connection.delete('facts', 'writer');
    return undefined;
  }
}

function save(
  connection: Connection,
  writer: WriterMark,
  batch: Batch,
): Promise<void> {
  return runDurably(connection, async transaction => {
    // A window that thaws may write before it hears that it lost the lock.
    const latest = await transaction.objectStore('facts').get('writer');
    if (latest !== writer) {
      throw storageError('closed');
    }
    await Promise.all(batch.map(operation => apply(transaction, operation)));
  });
}

async function apply(
  transaction: WriteTransaction<Stores>,
  [, table, rawOrId]: Batch[number],
): Promise<void> {
  const rows = transaction.objectStore('rows');
  if (typeof rawOrId === 'string') {
    await rows.delete([table, rawOrId]);
  } else {
    await rows.put([table, rawOrId], [table, rawOrId.id]);
  }
}
