import type { KeepFolder } from '../../src/services/Documents';
import type { FileWriter } from '../../src/services/FileStore';
import { numberedFileName, safeFileName } from '../../src/text/fileNames';
import { failingAs, storageError } from '../../src/text/storageErrors';
import { isDomError, openWriter } from './filesHandles';
import {
  hasDirectoryPicker,
  PickedDirectory,
  READ_WRITE,
} from './PickedDirectory';

const STORAGE_NAME = 'padloft-keep-folder';
const keepDirectory = new PickedDirectory(STORAGE_NAME);

export function createKeepFolder(): KeepFolder | null {
  if (!hasDirectoryPicker()) {
    return null;
  }
  return {
    current: () => failingAs('folder', getFolderStatus),
    pick: () =>
      failingAs(
        'folder',
        async () => (await keepDirectory.showPicker()) !== null,
      ),
    allow: () => failingAs('folder', () => keepDirectory.requestAccess()),
    create: name => failingAs('folder', () => createFile(name)),
  };
}

async function getFolderStatus(): ReturnType<KeepFolder['current']> {
  const folder = await keepDirectory.loadSelection();
  if (!folder) {
    return null;
  }
  const { id, handle } = folder;
  const permission = await handle.queryPermission(READ_WRITE);
  return { id, name: handle.name, allowed: permission === 'granted' };
}

async function createFile(name: string): Promise<FileWriter> {
  const folder = await keepDirectory.loadSelection();
  if (!folder) {
    throw storageError('folder');
  }
  const { handle } = folder;
  // Two files made at once would otherwise find the same name free.
  return navigator.locks.request(STORAGE_NAME, async () =>
    openWriter(handle, await findFreeName(handle, safeFileName(name))),
  );
}

async function findFreeName(
  folder: FileSystemDirectoryHandle,
  name: string,
): Promise<string> {
  let copy = 1;
  while (await isTaken(folder, numberedFileName(name, copy))) {
    copy++;
  }
  return numberedFileName(name, copy);
}

/** Only the file system knows which names it takes to be the same. */
async function isTaken(
  folder: FileSystemDirectoryHandle,
  name: string,
): Promise<boolean> {
  try {
    await folder.getFileHandle(name);
    return true;
  } catch (error) {
    const isFolder = isDomError(error, 'TypeMismatchError');
    if (isFolder || isDomError(error, 'NotFoundError')) {
      return isFolder;
    }
    throw error;
  }
}
