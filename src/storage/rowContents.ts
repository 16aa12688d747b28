import { strFromU8 } from 'fflate';
import { isContentId } from '../formats/sync/validators';
import { storageError } from '../text/storageErrors';
import type { ContentId } from '../types/ids';
import type { ContentStore } from './ContentStore';
import type { Row } from './Rows';
import type { TableName } from './schema';

/** Starts a `contents` column that holds the id of a file with the list. */
export const LIST_FILE_PREFIX = 'list:';

const CONTENT_ID_PATTERN = /[0-9a-f]{64}/g;
/** Their values keep no content file from a sweep, so they are neither read nor searched. */
const UNSEARCHED_TABLES: readonly TableName[] = [
  'sounds',
  'staged_edits',
  'sync_entries',
  'sync_cursor',
  'thumbnails',
];

export function contentsOfRow(row: Row | null): ContentId[] {
  const ids = row?.contents ? row.contents.split(' ') : [];
  return row?.json_file ? [...ids, row.json_file] : ids;
}

export async function readRowJson(
  store: ContentStore,
  row: Row,
): Promise<string> {
  return row.json_file ? strFromU8(await store.get(row.json_file)) : row.json;
}

/** The content files that the columns of a stored row list. */
export async function readListedIds(
  store: ContentStore,
  row: Row,
): Promise<ContentId[]> {
  if (!row.contents.startsWith(LIST_FILE_PREFIX)) {
    return contentsOfRow(row);
  }
  const listId = row.contents.slice(LIST_FILE_PREFIX.length);
  const contents = strFromU8(await store.get(listId));
  return [listId, ...contentsOfRow({ ...row, contents })];
}

/** The files that the `contents` column or the value of `row` names, since either one may be damaged. */
export async function readReferencedIds(
  store: ContentStore,
  table: TableName,
  row: Row,
): Promise<ContentId[]> {
  const listedIds = await readListedIds(store, row);
  if (UNSEARCHED_TABLES.includes(table)) {
    return listedIds;
  }
  const json = await readRowJson(store, row).catch(() => '');
  const namedIds: ContentId[] = json.match(CONTENT_ID_PATTERN) ?? [];
  // A manifest row's value does not name the backup's sounds, so only an intact column protects them.
  if (table === 'backup_manifests' && !isIntactList(listedIds, namedIds)) {
    throw storageError(
      'damaged',
      `The contents column of ${table} row ${row.id} is incomplete.`,
    );
  }
  return [...listedIds, ...namedIds];
}

function isIntactList(
  listedIds: readonly ContentId[],
  expectedIds: readonly ContentId[],
): boolean {
  return (
    listedIds.every(isContentId) &&
    expectedIds.every(id => listedIds.includes(id))
  );
}
