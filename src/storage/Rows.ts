import { Database, Model, Q } from '@nozbe/watermelondb';
import type { DatabaseAdapter, RawRecord } from '@nozbe/watermelondb';
import { TABLE_NAMES } from './schema';
import type { TableName } from './schema';

export interface Row {
  id: string;
  owner: string;
  /** Empty when the value is in `json_file`. */
  json: string;
  /** The content file that holds a value too big for a row. */
  json_file: string | null;
  /** The content ids that the value refers to, with spaces between, or the file that lists them. */
  contents: string;
}

export interface TableRow {
  table: TableName;
  row: Row;
}

export interface RowChange {
  table: TableName;
  id: string;
  /** Null removes the row. */
  row: Row | null;
}

type BatchOperation = Parameters<DatabaseAdapter['batch']>[0][number];

/**
 * Any text as an id that WatermelonDB allows, different for different texts.
 * The leading letter keeps LokiJS's index from comparing "1" and "01" as numbers.
 */
export function toKey(text: string): string {
  const escaped = text.replace(
    /[^a-zA-Z0-9.-]/g,
    character => `_${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
  return `k${escaped}`;
}

/** The inverse of `toKey`. */
export function decodeKey(key: string): string {
  return key
    .slice(1)
    .replace(/_([0-9a-f]{4})/g, (_escape, hexCode: string) =>
      String.fromCharCode(parseInt(hexCode, 16)),
    );
}

/**
 * WatermelonDB's tables as plain rows. Its model objects are left out: they
 * change before a save, and stay changed, or marked deleted, when it fails.
 */
export class Rows {
  private readonly database: Database;
  private readonly storedIds = new Map<TableName, Set<string>>();

  constructor(adapter: DatabaseAdapter) {
    const modelClasses = TABLE_NAMES.map(
      name =>
        class extends Model {
          static table = name;
        },
    );
    this.database = new Database({ adapter, modelClasses });
  }

  read(table: TableName, rowId?: string): Promise<Row[]> {
    const clauses = rowId ? [Q.where('id', rowId)] : [];
    return this.database.get(table).query(clauses).unsafeFetchRaw();
  }

  /** One transaction, in which the last change to each row counts. Calls must not overlap. */
  async save(changes: RowChange[]): Promise<void> {
    const lastChanges = new Map(
      changes.map(change => [`${change.table} ${change.id}`, change]),
    );
    const batch: BatchOperation[] = [];
    for (const change of lastChanges.values()) {
      const ids = await this.idsIn(change.table);
      batch.push(toBatchOperation(change, ids.has(change.id)));
    }
    await this.database.adapter.batch(batch);
    for (const { table, id, row } of lastChanges.values()) {
      if (row) {
        this.storedIds.get(table)?.add(id);
      } else {
        this.storedIds.get(table)?.delete(id);
      }
    }
  }

  private async idsIn(table: TableName): Promise<Set<string>> {
    const ids =
      this.storedIds.get(table) ??
      new Set(await this.database.get(table).query().fetchIds());
    this.storedIds.set(table, ids);
    return ids;
  }
}

function toBatchOperation(
  { table, id, row }: RowChange,
  isStored: boolean,
): BatchOperation {
  if (!row) {
    return ['destroyPermanently', table, id];
  }
  const raw: RawRecord = { ...row, _status: 'created', _changed: '' };
  return [isStored ? 'update' : 'create', table, raw];
}
