import type { ContentId } from '../types/ids';
import type { Records } from './Records';
import { readReferencedIds } from './rowContents';
import type { TableRow } from './Rows';
import type { TableName } from './schema';

/** A row of these is unreachable while its parent row is damaged. */
const CHILD_TABLES = [
  { table: 'staged_edits', parentTable: 'projects', foreignKey: 'owner' },
  { table: 'backup_manifests', parentTable: 'backups', foreignKey: 'id' },
] as const;

/** All that belongs to some damaged rows. */
export interface DamageScope {
  /** The damaged rows and their child rows. */
  rows: TableRow[];
  /** The content files that `rows` name. A row whose list is damaged contributes none. */
  contentIds: ContentId[];
}

export async function readDamageScope(
  records: Records,
  damagedRows: readonly TableRow[],
): Promise<DamageScope> {
  const isDamaged = (table: TableName, rowId: string): boolean =>
    damagedRows.some(entry => entry.table === table && entry.row.id === rowId);

  const rows = [...damagedRows];
  for (const { table, parentTable, foreignKey } of CHILD_TABLES) {
    for (const row of await records.readRawRows(table)) {
      if (
        isDamaged(parentTable, row[foreignKey]) &&
        !isDamaged(table, row.id)
      ) {
        rows.push({ table, row });
      }
    }
  }
  const idLists = await Promise.all(
    rows.map(({ table, row }) =>
      readReferencedIds(records.contents, table, row).catch(() => []),
    ),
  );
  return { rows, contentIds: idLists.flat() };
}
