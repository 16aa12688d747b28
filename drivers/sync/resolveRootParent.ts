import type { SyncDirectory } from '../../src/services/SyncDirectory';
import {
  listInstallIds,
  listPagePaths,
  ROOT_DIRECTORY,
} from './directoryLayout';

/** Presents a picked `ROOT_DIRECTORY` as if its parent had been picked. */
function createParentView(root: SyncDirectory): SyncDirectory {
  const stripRoot = (path: string): string =>
    path.slice(`${ROOT_DIRECTORY}/`.length);
  return {
    listEntries: path => root.listEntries(stripRoot(path)),
    readFile: path => root.readFile(stripRoot(path)),
    writeFile: (path, bytes) => root.writeFile(stripRoot(path), bytes),
  };
}

/** The parent of `ROOT_DIRECTORY`. On a second device, a user may pick `ROOT_DIRECTORY` itself. */
export async function resolveRootParent(
  picked: SyncDirectory,
): Promise<SyncDirectory> {
  if ((await listInstallIds(picked)).length > 0) {
    return picked;
  }
  const parentView = createParentView(picked);
  return (await listPagePaths(parentView)).length > 0 ? parentView : picked;
}
