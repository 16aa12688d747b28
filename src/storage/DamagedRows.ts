import uuid from 'react-native-uuid';
import { toKey, type Row, type RowChange } from './Rows';
import type { TableName } from './schema';

/** Follows the original id in the id of a copy. `toKey` never produces it. */
const COPY_SEPARATOR = '_copy';

interface DamagedRow {
  table: TableName;
  row: Row;
  copyId: string;
}

/** The rows that failed validation since the database was opened, including any that have been replaced since. */
export class DamagedRows {
  private readonly entries: DamagedRow[] = [];

  /** Keeps only the columns, because a raw row also has its adapter's own fields. */
  addRow(
    table: TableName,
    { id, owner, json, json_file, contents }: Row,
  ): void {
    if (!this.listRows(table).some(row => row.id === id)) {
      this.entries.push({
        table,
        row: { id, owner, json, json_file, contents },
        copyId: `${id}${COPY_SEPARATOR}${uuid.v4()}`,
      });
    }
  }

  countRows(): number {
    return this.entries.length;
  }

  hasTable(table: TableName): boolean {
    return this.listRows(table).length > 0;
  }

  /** Also true if only a copy of the damaged record `id` remains. */
  hasId(table: TableName, id: string): boolean {
    return this.listRows(table).some(
      row => row.id.split(COPY_SEPARATOR)[0] === toKey(id),
    );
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

  private listRows(table: TableName): Row[] {
    return this.entries
      .filter(entry => entry.table === table)
      .map(entry => entry.row);
  }
}
