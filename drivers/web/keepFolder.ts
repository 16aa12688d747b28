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

interface StoredFolder {
  id: string;
  handle: PickedFolder;
}

interface Stores extends DBSchema {
  folders: { key: 'picked'; value: StoredFolder };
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
  const folder = await loadFolder();
  if (!folder) {
    return null;
  }
  const { id, handle } = folder;
  const permission = await handle.queryPermission(WRITING);
  return { id, name: handle.name, allowed: permission === 'granted' };
}

async function pickFolder(): Promise<boolean> {
  try {
    const handle = await showDirectoryPicker(WRITING);
    const previous = await loadFolder();
    const isUnchanged = previous && (await previous.handle.isSameEntry(handle));
    const id = isUnchanged ? previous.id : crypto.randomUUID();
    await runInDatabase(store =>
      store.put('folders', { id, handle }, 'picked'),
    );
    return true;
  } catch (error) {
    if (isDomError(error, 'AbortError')) {
      return false;
    }
    throw error;
  }
}

async function requestAccess(): Promise<boolean> {
  const folder = await loadFolder();
  return (await folder?.handle.requestPermission(WRITING)) === 'granted';
}

async function createFile(name: string): Promise<FileWriter> {
  const folder = await loadFolder();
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

function loadFolder(): Promise<StoredFolder | undefined> {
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
