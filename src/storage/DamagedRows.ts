import uuid from 'react-native-uuid';
import {
  decodeKey,
  toKey,
  type Row,
  type RowChange,
  type TableRow,
} from './Rows';
import type { TableName } from './schema';

/** Follows the original id in the id of a copy. `toKey` never produces it. */
const COPY_SEPARATOR = '_copy';

/** `row.id` becomes `copyId` once a write has replaced or removed the original. */
export interface DamagedRow extends TableRow {
  copyId: string;
  /** Its `json_file` could not be read, which may have been a transient failure. */
  wasUnreadable: boolean;
}

/** The rows that failed validation since the database was opened, including any that have been replaced since. */
export class DamagedRows {
  private entries: DamagedRow[] = [];

  /** Keeps only the columns, because a raw row also has its adapter's own fields. */
  addRow(
    table: TableName,
    { id, owner, json, json_file, contents }: Row,
    { wasUnreadable }: Pick<DamagedRow, 'wasUnreadable'>,
  ): void {
    if (!this.listRows(table).some(row => row.id === id)) {
      this.entries.push({
        table,
        row: { id, owner, json, json_file, contents },
        copyId: `${id}${COPY_SEPARATOR}${uuid.v4()}`,
        wasUnreadable,
      });
    }
  }

  listEntries(): DamagedRow[] {
    return [...this.entries];
  }

  removeEntries(entries: readonly DamagedRow[]): void {
    this.entries = this.entries.filter(entry => !entries.includes(entry));
  }

  countRows(): number {
    return this.entries.length;
  }

  hasTable(table: TableName): boolean {
    return this.listRows(table).length > 0;
  }

  /** The ids of the damaged records, including those of which only a copy remains. */
  listIds(table: TableName): string[] {
    return this.listRows(table).map(row =>
      decodeKey(row.id.split(COPY_SEPARATOR)[0]),
    );
  }

  hasId(table: TableName, id: string): boolean {
    return this.listIds(table).includes(id);
  }

  hasOwner(table: TableName, owner: string): boolean {
    return this.listRows(table).some(row => row.owner === toKey(owner));
  }

  /** Returns a copy, under another id, of each damaged row that `changes` replace or remove. */
  buildCopies(changes: readonly RowChange[]): RowChange[] {
    return this.entries
      .filter(({ table, row }) =>
        changes.some(change => change.table === table && change.id === row.id),
      )
      .map(({ table, row, copyId: id }) => ({
        table,
        id,
        row: { ...row, id },
      }));
  }

  /** Call once `copies`, a result of `buildCopies`, are durable. */
  markCopied(copies: readonly RowChange[]): void {
    for (const entry of this.entries) {
      if (copies.some(copy => copy.id === entry.copyId)) {
        entry.row = { ...entry.row, id: entry.copyId };
      }
    }
  }

  private listRows(table: TableName): Row[] {
    return this.entries
      .filter(entry => entry.table === table)
      .map(entry => entry.row);
  }
}
