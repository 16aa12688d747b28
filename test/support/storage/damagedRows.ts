import type { Row } from '../../../src/storage/Rows';
import type { TableName } from '../../../src/storage/schema';
import type { MemoryStorage } from './MemoryStorage';

export function listRows({ database }: MemoryStorage, table: TableName): Row[] {
  return [...database.stored.values()]
    .map(entry => JSON.parse(entry))
    .filter(([name]) => name === table)
    .map(([, row]) => row);
}

/** Replaces `columns` in the first row of `table` whose JSON includes `text`. By default the JSON is truncated. */
export function damageRow(
  storage: MemoryStorage,
  table: TableName,
  { text = '', ...columns }: Partial<Row> & { text?: string } = {},
) {
  const row = listRows(storage, table).find(({ json }) => json.includes(text))!;
  const hasColumns = Object.keys(columns).length > 0;
  const damagedRow = {
    ...row,
    ...(hasColumns ? columns : { json: row.json.slice(0, -5) }),
  };
  storage.database.stored.set(
    `${table} ${row.id}`,
    JSON.stringify([table, damagedRow]),
  );
  return damagedRow;
}
