import {
  MAX_SYNC_FILE_SIZE,
  type SyncDirectory,
  type SyncDirectoryPicker,
} from '../../src/services/SyncDirectory';
import { failingAs } from '../../src/text/storageErrors';
import { openWriter, orNullIfMissing } from './filesHandles';
import { hasDirectoryPicker, PickedDirectory } from './PickedDirectory';

const rootDirectory = new PickedDirectory('padloft-sync-directory');

async function openDirectory(
  names: readonly string[],
  options?: FileSystemGetDirectoryOptions,
): Promise<FileSystemDirectoryHandle> {
  const selection = await rootDirectory.loadSelection();
  if (!selection) {
    throw new Error('No sync directory is selected');
  }
  let directory: FileSystemDirectoryHandle = selection.handle;
  for (const name of names) {
    directory = await directory.getDirectoryHandle(name, options);
  }
  return directory;
}

function splitPath(path: string): { parentNames: string[]; fileName: string } {
  const names = path.split('/');
  return { parentNames: names.slice(0, -1), fileName: names[names.length - 1] };
}

async function listEntries(path: string): Promise<string[]> {
  const directoryNames = path.split('/').filter(Boolean);
  const directory = await orNullIfMissing(() => openDirectory(directoryNames));
  const names: string[] = [];
  for await (const name of directory?.keys() ?? []) {
    names.push(name);
  }
  return names;
}

async function readFile(path: string): Promise<Uint8Array> {
  const { parentNames, fileName } = splitPath(path);
  const file = await orNullIfMissing(async () => {
    const directory = await openDirectory(parentNames);
    const handle = await directory.getFileHandle(fileName);
    return handle.getFile();
  });
  if (!file || file.size > MAX_SYNC_FILE_SIZE) {
    return new Uint8Array();
  }
  return new Uint8Array(await file.arrayBuffer());
}

async function writeFile(path: string, bytes: Uint8Array): Promise<void> {
  const { parentNames, fileName } = splitPath(path);
  const directory = await openDirectory(parentNames, { create: true });
  const writer = await openWriter(directory, fileName);
  await writer.append(bytes);
  await writer.close();
}

/** Null in a browser without the File System Access API. */
export function createWebSyncDirectory():
  (SyncDirectory & SyncDirectoryPicker) | null {
  if (!hasDirectoryPicker()) {
    return null;
  }
  return {
    pickDirectory: () => failingAs('folder', () => rootDirectory.showPicker()),
    requestAccess: () =>
      failingAs('folder', () => rootDirectory.requestAccess()),
    listEntries,
    readFile,
    writeFile,
  };
}
