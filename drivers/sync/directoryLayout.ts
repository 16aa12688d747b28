import type { SyncDirectory } from '../../src/services/SyncDirectory';
import type { ContentId } from '../../src/types/ids';

export const ROOT_DIRECTORY = 'Padloft Sync';
const INSTALL_ID_PATTERN = /^[0-9a-f-]{36}$/;
const PAGE_NAME_PATTERN = /^\d+$/;
/** Also matches the names that drives give to duplicates, such as `… (1).json`. */
const CHANGE_FILE_PATTERN = /^([0-9a-f]{64}).*\.json$/;

/** Change files per page directory. A full page need not be listed again. */
export const PAGE_SIZE = 32;

export interface ChangeFile {
  path: string;
  checksum: ContentId;
}

export function getContentPath(installId: string, id: ContentId): string {
  return `${ROOT_DIRECTORY}/${installId}/content/${id.slice(0, 2)}/${id}`;
}

function getChangesPath(installId: string): string {
  return `${ROOT_DIRECTORY}/${installId}/changes`;
}

export function getChangeFilePath(
  pagePath: string,
  checksum: ContentId,
): string {
  return `${pagePath}/${checksum}.json`;
}

export function getPageInstallId(pagePath: string): string {
  return pagePath.split('/')[1];
}

export async function listInstallIds(
  directory: SyncDirectory,
): Promise<string[]> {
  const names = await directory.listEntries(ROOT_DIRECTORY);
  return names.filter(name => INSTALL_ID_PATTERN.test(name));
}

async function listPageIndexes(
  directory: SyncDirectory,
  installId: string,
): Promise<number[]> {
  const names = await directory.listEntries(getChangesPath(installId));
  return names.filter(name => PAGE_NAME_PATTERN.test(name)).map(Number);
}

/** The page directories of every install. */
export async function listPagePaths(
  directory: SyncDirectory,
): Promise<string[]> {
  const pagePaths: string[] = [];
  for (const installId of await listInstallIds(directory)) {
    for (const index of await listPageIndexes(directory, installId)) {
      pagePaths.push(`${getChangesPath(installId)}/${index}`);
    }
  }
  return pagePaths;
}

export async function listChangeFiles(
  directory: SyncDirectory,
  pagePath: string,
): Promise<ChangeFile[]> {
  const names = await directory.listEntries(pagePath);
  return names.flatMap(name => {
    const match = CHANGE_FILE_PATTERN.exec(name);
    return match ? [{ path: `${pagePath}/${name}`, checksum: match[1] }] : [];
  });
}

/** The page directory that takes the next change file of `installId`. */
export async function findOpenPagePath(
  directory: SyncDirectory,
  installId: string,
): Promise<string> {
  const changesPath = getChangesPath(installId);
  const lastIndex = Math.max(
    0,
    ...(await listPageIndexes(directory, installId)),
  );
  const files = await listChangeFiles(directory, `${changesPath}/${lastIndex}`);
  const isFull = new Set(files.map(file => file.checksum)).size >= PAGE_SIZE;
  return `${changesPath}/${isFull ? lastIndex + 1 : lastIndex}`;
}
