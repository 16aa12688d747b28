import { strFromU8, strToU8 } from 'fflate';
import type { DatabasePort, OpenDatabase } from '../services/DatabasePort';
import type { FileStore } from '../services/FileStore';
import { failingAs, storageError } from '../text/storageErrors';
import type { ContentId } from '../types/ids';
import { SerialQueue } from '../types/SerialQueue';
import { ContentStore } from './ContentStore';
import { migrations } from './migrations';
import { openDatabase } from './openDatabase';
import { Rows, toKey } from './Rows';
import type { Row, RowChange } from './Rows';
import { schema, TABLE_NAMES } from './schema';
import type { TableName } from './schema';

/** Android cannot read a row over 2 MB, and a character takes up to 3 bytes. */
const MOST_CHARACTERS_IN_ROW = 250_000;

/** About 250 ids. A browser loads every row at start-up, so a longer list goes to a content file. */
const MAX_CONTENTS_LENGTH = 16_000;
/** Starts a `contents` column that holds the id of such a file. */
const LIST_FILE_PREFIX = 'list:';

/** A change that does nothing until it is given to `Records.write`. */
export type Operation = RowChange;

export interface TableDefinition<Value> {
  name: TableName;
  idOf(value: Value): string;
  ownerOf?(value: Value): string;
  /** The content files that must stay for as long as this record does. */
  contentsOf?(value: Value): readonly ContentId[];
}

/** Records of one kind. Values are plain JSON; bytes go in the `ContentStore`. */
export interface Table<Value> {
  get(id: string): Promise<Value | null>;
  all(): Promise<Value[]>;
  put(value: Value): Operation;
  remove(id: string): Operation;
}

interface Save {
  writes: Operation[][];
  done: Promise<void>;
}

/** The app's database. Reads and writes take effect in call order, and reads see only what is durable. */
export class Records {
  readonly contents: ContentStore;
  private readonly database: OpenDatabase;
  private readonly rows: Rows;
  private readonly queue = new SerialQueue();
  /** The save that waits last in line, which further writes can still join. */
  private nextSave: Save | null = null;
  private isClosed = false;

  constructor(database: OpenDatabase, files: FileStore) {
    this.database = database;
    this.rows = new Rows(database.adapter);
    this.contents = new ContentStore(files, () =>
      this.listReferencedContents(TABLE_NAMES),
    );
  }

  table<Value>(definition: TableDefinition<Value>): Table<Value> {
    const { name } = definition;
    return {
      get: async id => (await this.values<Value>(name, toKey(id)))[0] ?? null,
      all: () => this.values(name),
      put: value => {
        const row = toRow(definition, value);
        return { table: name, id: row.id, row };
      },
      remove: id => ({ table: name, id: toKey(id), row: null }),
    };
  }

  /** Applies all of the operations or none, and resolves once they are durable. */
  write(operations: readonly Operation[]): Promise<void> {
    if (this.isClosed) {
      return Promise.reject(storageError('closed'));
    }
    this.contents.spare(operations.flatMap(({ row }) => contentsOfRow(row)));
    this.nextSave ??= this.queueSave();
    this.nextSave.writes.push([...operations]);
    return this.nextSave.done;
  }

  /** Finishes the writes already asked for, and refuses any more. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.contents.stopSweeping();
    await this.queue.enqueue(async () => this.database.close());
  }

  private queueSave(): Save {
    const writes: Operation[][] = [];
    const done = this.queue.enqueue(() => {
      if (this.nextSave?.writes === writes) {
        this.nextSave = null;
      }
      return failingAs('notSaved', async () => {
        const changes = writes
          .flat()
          .map(change => this.moveLargeColumns(change));
        await this.rows.save(await Promise.all(changes));
      });
    });
    return { writes, done };
  }

  private async moveLargeColumns(change: RowChange): Promise<RowChange> {
    if (!change.row) {
      return change;
    }
    const row = { ...change.row };
    if (row.json.length > MOST_CHARACTERS_IN_ROW) {
      row.json_file = await this.contents.put(strToU8(row.json));
      row.json = '';
    }
    if (row.contents.length > MAX_CONTENTS_LENGTH) {
      const listId = await this.contents.put(strToU8(row.contents));
      row.contents = `${LIST_FILE_PREFIX}${listId}`;
    }
    return { ...change, row };
  }

  /** Every content file that a stored row refers to. */
  private async readContentIds(row: Row): Promise<ContentId[]> {
    if (!row.contents.startsWith(LIST_FILE_PREFIX)) {
      return contentsOfRow(row);
    }
    const listId = row.contents.slice(LIST_FILE_PREFIX.length);
    const contents = strFromU8(await this.contents.get(listId));
    return [listId, ...contentsOfRow({ ...row, contents })];
  }

  private enqueueRead<Result>(read: () => Promise<Result>): Promise<Result> {
    this.nextSave = null;
    return this.queue.enqueue(() => failingAs('notRead', read));
  }

  private values<Value>(table: TableName, rowId?: string): Promise<Value[]> {
    return this.enqueueRead(async () => {
      const rows = await this.rows.read(table, rowId);
      for (const row of rows) {
        // A record whose list file is unreadable must still be readable, so that it can be deleted.
        const ids = await this.readContentIds(row).catch(() => []);
        this.contents.spare(ids);
      }
      // SQLite and LokiJS would each give an order of their own.
      const sorted = [...rows].sort((a, b) => (a.id < b.id ? -1 : 1));
      return Promise.all(sorted.map(row => this.parse<Value>(row)));
    });
  }

  private async parse<Value>(row: Row): Promise<Value> {
    return row.json_file
      ? this.contents.getJson(row.json_file)
      : JSON.parse(row.json);
  }

  /**
   * The content files that the records in `tableNames` refer to. Rejects if a list file is
   * unreadable, which stops a sweep before it removes anything.
   */
  async listReferencedContents(
    tableNames: readonly TableName[],
  ): Promise<Set<ContentId>> {
    const tables = await this.enqueueRead(() =>
      Promise.all(tableNames.map(name => this.rows.read(name))),
    );
    const referredIds = new Set<ContentId>();
    for (const row of tables.flat()) {
      const ids = await this.readContentIds(row);
      ids.forEach(id => referredIds.add(id));
    }
    return referredIds;
  }
}

function toRow<Value>(definition: TableDefinition<Value>, value: Value): Row {
  return {
    id: toKey(definition.idOf(value)),
    owner: toKey(definition.ownerOf?.(value) ?? ''),
    json: JSON.stringify(value),
    json_file: null,
    contents: [...new Set(definition.contentsOf?.(value))].join(' '),
  };
}

function contentsOfRow(row: Row | null): ContentId[] {
  const ids = row?.contents ? row.contents.split(' ') : [];
  return row?.json_file ? [...ids, row.json_file] : ids;
}

/** Opens the database and empties `scratch/`, or refuses with a `storage` error and changes nothing. */
export async function openRecords(ports: {
  database: DatabasePort;
  files: FileStore;
}): Promise<Records> {
  const database = await openDatabase(ports.database, { schema, migrations });
  const records = new Records(database, ports.files);
  await records.contents.emptyScratch();
  return records;
}
