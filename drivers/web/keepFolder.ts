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
    current: () => failingAs('folder', current),
    pick: () => failingAs('folder', pick),
    allow: () => failingAs('folder', allow),
    create: name => failingAs('folder', () => create(name)),
  };
}

async function current(): ReturnType<KeepFolder['current']> {
  const folder = await pickedFolder();
  if (!folder) {
    return null;
  }
  const permission = await folder.queryPermission(WRITING);
  return { name: folder.name, allowed: permission === 'granted' };
}

async function pick(): Promise<boolean> {
  try {
    const folder = await showDirectoryPicker(WRITING);
    await withStore(store => store.put('folders', folder, 'picked'));
    return true;
  } catch (error) {
    if (isDomError(error, 'AbortError')) {
      return false;
    }
    throw error;
  }
}

async function allow(): Promise<boolean> {
  const folder = await pickedFolder();
  return (await folder?.requestPermission(WRITING)) === 'granted';
}

async function create(name: string): Promise<FileWriter> {
  const folder = await pickedFolder();
  if (!folder) {
    throw storageError('folder');
  }
  // Two files made at once would otherwise find the same name free.
  return navigator.locks.request(STORAGE_NAME, async () =>
    openWriter(folder, await freeName(folder, safeFileName(name))),
  );
}

async function freeName(folder: PickedFolder, name: string): Promise<string> {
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

function pickedFolder(): Promise<PickedFolder | undefined> {
  return withStore(store => store.get('folders', 'picked'));
}

async function withStore<Result>(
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
