import { Listeners } from '../types/Listeners';
import { SerialQueue } from '../types/SerialQueue';
import type { Records, Table, TableDefinition } from './Records';
import type { TableName } from './schema';

/** A small table that is mirrored in memory. The mirror changes only after a durable write. */
export class RecordCollection<Value extends { id: string }> {
  private readonly changes = new Listeners<
    [id: string, record: Value | null]
  >();
  private readonly writeQueue = new SerialQueue();
  private recordList: readonly Value[] | null = null;
  /** `record` is null after a removal. */
  readonly onChange = this.changes.add;

  private constructor(
    private readonly records: Records,
    private readonly tableName: TableName,
    private readonly table: Table<Value>,
    private readonly recordsById: Map<string, Value>,
  ) {}

  static async open<Value extends { id: string }>(
    records: Records,
    definition: Omit<TableDefinition<Value>, 'idOf'>,
  ): Promise<RecordCollection<Value>> {
    const table = records.table<Value>({
      ...definition,
      idOf: value => value.id,
    });
    const values = await table.all();
    const recordsById = new Map(values.map(value => [value.id, value]));
    return new RecordCollection(records, definition.name, table, recordsById);
  }

  /** Returns the same array until the next change. */
  readonly listRecords = (): readonly Value[] => {
    this.recordList ??= [...this.recordsById.values()];
    return this.recordList;
  };

  findRecord(id: string): Value | null {
    return this.recordsById.get(id) ?? null;
  }

  wasDamaged(id: string): boolean {
    return this.records.damagedRows.hasId(this.tableName, id);
  }

  saveRecord(record: Value): Promise<void> {
    return this.writeQueue.enqueue(() => this.writeRecord(record.id, record));
  }

  /** `update` receives the result of every earlier write. Does nothing if the record has been removed. */
  updateRecord(id: string, update: (record: Value) => Value): Promise<void> {
    return this.writeQueue.enqueue(async () => {
      const record = this.findRecord(id);
      if (record) {
        await this.writeRecord(id, update(record));
      }
    });
  }

  removeRecord(id: string): Promise<void> {
    return this.writeQueue.enqueue(() => this.writeRecord(id, null));
  }

  /** Writes `record`, or removes it if null, only if `predicate` accepts the result of every earlier write. */
  replaceRecordIf(
    id: string,
    predicate: (current: Value | null) => boolean,
    record: Value | null,
  ): Promise<boolean> {
    return this.writeQueue.enqueue(async () => {
      const isAccepted = predicate(this.findRecord(id));
      if (isAccepted) {
        await this.writeRecord(id, record);
      }
      return isAccepted;
    });
  }

  private async writeRecord(id: string, record: Value | null): Promise<void> {
    await this.records.write([
      record ? this.table.put(record) : this.table.remove(id),
    ]);
    this.recordsById.delete(id);
    if (record) {
      this.recordsById.set(id, record);
    }
    this.recordList = null;
    this.changes.emit(id, record);
  }
}
