import { strToU8 } from 'fflate';
import type { Validator } from '../formats/sync/validators';
import type { DatabasePort, OpenDatabase } from '../services/DatabasePort';
import type { FileStore } from '../services/FileStore';
import { failingAs, storageError } from '../text/storageErrors';
import type { ContentId } from '../types/ids';
import { SerialQueue } from '../types/SerialQueue';
import { ContentStore } from './ContentStore';
import { DamagedRows, type DamagedRow } from './DamagedRows';
import { migrations } from './migrations';
import { openDatabase } from './openDatabase';
import {
  contentsOfRow,
  LIST_FILE_PREFIX,
  readListedIds,
  readReferencedIds,
  readRowJson,
} from './rowContents';
import { Rows, toKey } from './Rows';
import type { Row, RowChange, TableRow } from './Rows';
import { schema, TABLE_NAMES } from './schema';
import type { TableName } from './schema';

/** Android cannot read a row over 2 MB, and a character takes up to 3 bytes. */
const MOST_CHARACTERS_IN_ROW = 250_000;

/** About 250 ids. A browser loads every row at start-up, so a longer list goes to a content file. */
const MAX_CONTENTS_LENGTH = 16_000;

/** A change that does nothing until it is given to `Records.write`. */
export type Operation = RowChange;

export interface TableDefinition<Value> {
  name: TableName;
  /** A row whose value fails is damaged, and is not returned by any read. */
  isValid: Validator;
  /** Its values can be fetched again, so a damaged row is neither kept nor reported. */
  isCache?: boolean;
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
  readonly damagedRows = new DamagedRows();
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
      get: async id =>
        (await this.readValues(definition, toKey(id)))[0] ?? null,
      all: () => this.readValues(definition),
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

  /** The stored rows of `table`, without validation. */
  readRawRows(table: TableName): Promise<Row[]> {
    return this.enqueueRead(() => this.rows.read(table));
  }

  /** Removes `entries` and leaves no copy. A backup's manifest row is removed with its summary row. */
  removeDamagedRows(entries: readonly DamagedRow[]): Promise<void> {
    if (this.isClosed) {
      return Promise.reject(storageError('closed'));
    }
    this.nextSave = null;
    return this.queue.enqueue(async () => {
      // Resolved in the queue, because an earlier write may store a valid record under an entry's original id.
      const removals = this.damagedRows
        .listEntries()
        .filter(entry => entries.includes(entry))
        .flatMap(buildRemovals);
      await failingAs('notSaved', () => this.rows.save(removals));
      this.damagedRows.removeEntries(entries);
    });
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
        const changes = await Promise.all(
          writes.flat().map(change => this.moveLargeColumns(change)),
        );
        const copies = this.damagedRows.buildCopies(changes);
        await this.rows.save([...copies, ...changes]);
        this.damagedRows.markCopied(copies);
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

  private enqueueRead<Result>(read: () => Promise<Result>): Promise<Result> {
    this.nextSave = null;
    return this.queue.enqueue(() => failingAs('notRead', read));
  }

  private readValues<Value>(
    definition: TableDefinition<Value>,
    rowId?: string,
  ): Promise<Value[]> {
    return this.enqueueRead(async () => {
      const rows = await this.rows.read(definition.name, rowId);
      for (const row of rows) {
        // A record whose list file is unreadable must still be readable, so that it can be deleted.
        const ids = await readListedIds(this.contents, row).catch(() => []);
        this.contents.spare(ids);
      }
      // SQLite and LokiJS would each give an order of their own.
      const sorted = [...rows].sort((a, b) => (a.id < b.id ? -1 : 1));
      const values = await Promise.all(
        sorted.map(row => this.parseRow(definition, row)),
      );
      return values.filter(value => value !== null);
    });
  }

  /** Resolves with null if `row` is damaged. */
  private async parseRow<Value>(
    { name, isValid, isCache, idOf }: TableDefinition<Value>,
    row: Row,
  ): Promise<Value | null> {
    let json: string | null = null;
    try {
      json = await readRowJson(this.contents, row);
      const value: Value = JSON.parse(json);
      if (isValid(value) && toKey(idOf(value)) === row.id) {
        return value;
      }
    } catch {
      // The JSON is malformed or unreadable, or its id is not a string.
    }
    if (!isCache) {
      this.damagedRows.addRow(name, row, { wasUnreadable: json === null });
    }
    return null;
  }

  /**
   * The content files that the rows in `tableNames` refer to, damaged rows included. Rejects if
   * those of a row cannot be determined, which stops a sweep before it removes anything.
   */
  async listReferencedContents(
    tableNames: readonly TableName[],
    excludedRows: readonly TableRow[] = [],
  ): Promise<Set<ContentId>> {
    const tables = await this.enqueueRead(() =>
      Promise.all(tableNames.map(name => this.rows.read(name))),
    );
    const referredIds = new Set<ContentId>();
    for (const [index, table] of tableNames.entries()) {
      const excludedIds = excludedRows
        .filter(excluded => excluded.table === table)
        .map(({ row }) => row.id);
      const rows = tables[index].filter(row => !excludedIds.includes(row.id));
      for (const row of rows) {
        const ids = await readReferencedIds(this.contents, table, row);
        ids.forEach(id => referredIds.add(id));
      }
    }
    return referredIds;
  }
}

function buildRemovals({ table, row: { id } }: TableRow): RowChange[] {
  const removal = { table, id, row: null };
  return table === 'backups'
    ? [removal, { ...removal, table: 'backup_manifests' }]
    : [removal];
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
