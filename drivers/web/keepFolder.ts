import { openDB } from 'idb';
import type { DBSchema, IDBPDatabase } from 'idb';
import type { KeepFolder } from '../../src/services/Documents';
import type { FileWriter } from '../../src/services/FileStore';
import { numberedFileName, safeFileName } from '../../src/text/fileNames';
import { failingAs, storageError } from '../../src/text/storageErrors';
import { isDomError, openWriter } from './filesHandles';

const WRITING = { mode: 'readwrite' } as const;
const STORAGE_NAME = 'padloft-keep-folder';

// Only Chromium has these, so TypeScript's DOM types leave them out.
interface PickedFolder extends FileSystemDirectoryHandle {
  queryPermission(access: typeof WRITING): Promise<PermissionState>;
  requestPermission(access: typeof WRITING): Promise<PermissionState>;
}
declare function showDirectoryPicker(
  options: typeof WRITING,
): Promise<PickedFolder>;

interface Stores extends DBSchema {
  folders: { key: 'picked'; value: PickedFolder };
}

export function createKeepFolder(): KeepFolder | null {
  if (!('showDirectoryPicker' in window)) {
    return null;
  }
  return {
    current: () => failingAs('folder', getFolderStatus),
    pick: () => failingAs('folder', pickFolder),
    allow: () => failingAs('folder', requestAccess),
    create: name => failingAs('folder', () => createFile(name)),
  };
}

async function getFolderStatus(): ReturnType<KeepFolder['current']> {
  const folder = await loadFolderHandle();
  if (!folder) {
    return null;
  }
  const permission = await folder.queryPermission(WRITING);
  return { name: folder.name, allowed: permission === 'granted' };
}

async function pickFolder(): Promise<boolean> {
  try {
    const folder = await showDirectoryPicker(WRITING);
    await runInDatabase(store => store.put('folders', folder, 'picked'));
    return true;
  } catch (error) {
    if (isDomError(error, 'AbortError')) {
      return false;
    }
    throw error;
  }
}

async function requestAccess(): Promise<boolean> {
  const folder = await loadFolderHandle();
  return (await folder?.requestPermission(WRITING)) === 'granted';
}

async function createFile(name: string): Promise<FileWriter> {
  const folder = await loadFolderHandle();
  if (!folder) {
    throw storageError('folder');
  }
  // Two files made at once would otherwise find the same name free.
  return navigator.locks.request(STORAGE_NAME, async () =>
    openWriter(folder, await findFreeName(folder, safeFileName(name))),
  );
}

async function findFreeName(
  folder: PickedFolder,
  name: string,
): Promise<string> {
  let copy = 1;
  while (await isTaken(folder, numberedFileName(name, copy))) {
    copy++;
  }
  return numberedFileName(name, copy);
}

/** Only the file system knows which names it takes to be the same. */
async function isTaken(folder: PickedFolder, name: string): Promise<boolean> {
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

function loadFolderHandle(): Promise<PickedFolder | undefined> {
  return runInDatabase(store => store.get('folders', 'picked'));
}

async function runInDatabase<Result>(
  work: (store: IDBPDatabase<Stores>) => Promise<Result>,
): Promise<Result> {
  const store = await openDB<Stores>(STORAGE_NAME, 1, {
    upgrade: created => created.createObjectStore('folders'),
  });
  try {
    return await work(store);
  } finally {
    store.close();
  }
}
