import { version } from '../../../package.json';
import { CONTENT_DIRECTORY } from '../../services/FileStore';
import { contentPath } from '../../storage/ContentStore';
import type { DamagedRow } from '../../storage/DamagedRows';
import { readDamageScope, type DamageScope } from '../../storage/damageScope';
import type { TableRow } from '../../storage/Rows';
import { TABLE_NAMES } from '../../storage/schema';
import type { Context } from '../Context';
import { createScratchPath } from '../files/createScratchPath';
import { createTextEntry, writeZipFile } from '../files/writeZipFile';
import type { Job } from '../jobs/Job';

function encodeRows(tableRows: readonly TableRow[]): string {
  const rows = tableRows.map(({ table, row }) => {
    const { id, owner, json, json_file, contents } = row;
    return { table, id, owner, json, json_file, contents };
  });
  return JSON.stringify({ appVersion: version, rows }, null, 2);
}

/** Damage can erase a reference, so this includes every file that no other row refers to. */
async function listContentPaths(
  { records, services }: Context,
  { rows, contentIds }: DamageScope,
): Promise<string[]> {
  const otherIds = await records.listReferencedContents(TABLE_NAMES, rows);
  const storedFiles = await services.files.list(CONTENT_DIRECTORY);
  return storedFiles
    .map(file => file.name)
    .filter(id => contentIds.includes(id) || !otherIds.has(id))
    .map(contentPath);
}

/** Shares one archive with the damaged rows and their files, and resolves with the rows that it holds. */
export async function exportDamagedRows(
  context: Context,
  job: Job,
): Promise<DamagedRow[]> {
  const { bounces, records, services } = context;
  const { documents, files } = services;
  // First, because reading the bounces can find more damaged rows.
  const stemPaths = await bounces.listOrphanPaths();
  const damagedRows = records.damagedRows.listEntries();
  const scope = await readDamageScope(records, damagedRows);
  const contentPaths = await listContentPaths(context, scope);

  const entries = [createTextEntry('rows.json', encodeRows(scope.rows))];
  for (const path of [...contentPaths, ...stemPaths]) {
    entries.push({ ...(await files.open(path)), name: path });
  }
  const archivePath = createScratchPath('zip');
  await writeZipFile(files, archivePath, entries, job);
  await documents.share(
    archivePath,
    'Padloft damaged items.zip',
    'application/zip',
  );
  return damagedRows;
}
