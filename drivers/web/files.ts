import type {
  FileStore,
  SeekableFileWriter,
  StoredFile,
} from '../../src/services/FileStore';
import { failingAs, storageError } from '../../src/text/storageErrors';
import { toReadableFile } from './documentsReadable';
import { openWriter, orNullIfMissing } from './filesHandles';

/** The app empties this folder when it starts, which clears what a closed window left. */
const UNFINISHED_FOLDER = 'scratch';

/** TypeScript's DOM types lack `move`, which replaces a file in one step. */
interface MovableHandle extends FileSystemFileHandle {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
}

/** Finding a folder again would take as long as reading a small file. */
const openedFolders = new Map<string, FileSystemDirectoryHandle>();

/** The app's files, in the browser's origin-private storage. */
export function createWebFiles(): FileStore {
  return {
    read: path =>
      failingAs('notRead', async () => {
        const file = await storedFile(path);
        return new Uint8Array(await file.arrayBuffer());
      }),
    open: async path => toReadableFile(await storedFile(path)),
    async write(path, bytes) {
      const writer = await create(path);
      await writer.append(bytes);
      await writer.close();
    },
    create,
    sizeOf: async path => (await findFile(path))?.size ?? null,
    remove: path => failingAs('notSaved', () => remove(path)),
    list: folder => failingAs('notRead', () => list(folder)),
    async digest(bytes) {
      const hash = await crypto.subtle.digest('SHA-256', bytes as BufferSource);
      return Array.from(new Uint8Array(hash), byte =>
        byte.toString(16).padStart(2, '0'),
      ).join('');
    },
    freeSpace: () =>
      failingAs('notRead', async () => {
        const { quota = 0, usage = 0 } = await navigator.storage.estimate();
        return Math.max(0, quota - usage);
      }),
    keepForever: () => navigator.storage.persist(),
  };
}

/** A stored file as the browser's own `File`, whose bytes stay on the disk. */
export async function storedFile(path: string): Promise<File> {
  const file = await findFile(path);
  if (!file) {
    throw storageError('missing', path);
  }
  return file;
}

function findFile(path: string): Promise<File | null> {
  return failingAs('notRead', () =>
    orNullIfMissing(async () => {
      const { folder, name } = await locate(path);
      return (await folder.getFileHandle(name)).getFile();
    }),
  );
}

/** A new file is there, empty, before anything is written to it, so it is made elsewhere and moved. */
function create(path: string): Promise<SeekableFileWriter> {
  return failingAs('notSaved', async () => {
    const [target, unfinished] = await Promise.all([
      locate(path, { create: true }),
      openFolder([UNFINISHED_FOLDER], { create: true }),
    ]);
    return openWriter(unfinished, crypto.randomUUID(), whole =>
      (whole as MovableHandle).move(target.folder, target.name),
    );
  });
}

async function remove(path: string): Promise<void> {
  await orNullIfMissing(async () => {
    const { folder, name } = await locate(path);
    await folder.removeEntry(name);
  });
}

async function list(path: string): Promise<StoredFile[]> {
  const folder = await orNullIfMissing(() => openFolder(path.split('/')));
  const handles: FileSystemFileHandle[] = [];
  for await (const handle of folder?.values() ?? []) {
    if (handle instanceof FileSystemFileHandle) {
      handles.push(handle);
    }
  }
  const files = await Promise.all(
    handles.map(handle => orNullIfMissing(() => handle.getFile())),
  );
  return files
    .filter(file => file !== null)
    .map(({ name, size }) => ({ name, size }));
}

async function locate(
  path: string,
  options?: FileSystemGetDirectoryOptions,
): Promise<{ folder: FileSystemDirectoryHandle; name: string }> {
  const names = path.split('/');
  const folder = await openFolder(names.slice(0, -1), options);
  return { folder, name: names[names.length - 1] };
}

async function openFolder(
  names: string[],
  options?: FileSystemGetDirectoryOptions,
): Promise<FileSystemDirectoryHandle> {
  const path = names.join('/');
  let folder = openedFolders.get(path);
  if (!folder) {
    folder = await navigator.storage.getDirectory();
    for (const name of names) {
      folder = await folder.getDirectoryHandle(name, options);
    }
    openedFolders.set(path, folder);
  }
  return folder;
}
