import type {
  SeekableFileWriter,
  StoredFile,
} from '../../src/services/FileStore';
import { failingAs } from '../../src/text/storageErrors';
import { openWriter, orNullIfMissing, type FileStream } from './filesHandles';
import { FileWriterClient } from './FileWriterClient';

/** The app empties this directory when it starts, which clears what a closed window left. */
const DRAFT_DIRECTORY = 'scratch';

/** TypeScript's DOM types lack `move`, which replaces a file in one step. */
interface MovableHandle extends FileSystemFileHandle {
  move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
}

/** Finding a directory again would take as long as reading a small file. */
const openDirectories = new Map<string, FileSystemDirectoryHandle>();

let fileWriter: FileWriterClient | null = null;

export function findFile(path: string): Promise<File | null> {
  return orNullIfMissing(async () => {
    const { directory, name } = await resolvePath(path);
    return (await directory.getFileHandle(name)).getFile();
  });
}

/** A new file is there, empty, before anything is written to it, so it is made elsewhere and moved. */
export function createFile(path: string): Promise<SeekableFileWriter> {
  return failingAs('notSaved', async () => {
    const [target, drafts] = await Promise.all([
      resolvePath(path, { create: true }),
      openDirectory([DRAFT_DIRECTORY], { create: true }),
    ]);
    return openWriter(drafts, crypto.randomUUID(), {
      openStream: openWorkerStream,
      onComplete: draft =>
        (draft as MovableHandle).move(target.directory, target.name),
    });
  });
}

export async function removeFile(path: string): Promise<void> {
  await orNullIfMissing(async () => {
    const { directory, name } = await resolvePath(path);
    await directory.removeEntry(name);
  });
}

export async function listFiles(path: string): Promise<StoredFile[]> {
  const directory = await orNullIfMissing(() => openDirectory(path.split('/')));
  const handles: FileSystemFileHandle[] = [];
  for await (const handle of directory?.values() ?? []) {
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

function openWorkerStream(handle: FileSystemFileHandle): Promise<FileStream> {
  if (!fileWriter || fileWriter.hasCrashed) {
    fileWriter = new FileWriterClient();
  }
  return fileWriter.openStream(handle);
}

async function resolvePath(
  path: string,
  options?: FileSystemGetDirectoryOptions,
): Promise<{ directory: FileSystemDirectoryHandle; name: string }> {
  const names = path.split('/');
  const directory = await openDirectory(names.slice(0, -1), options);
  return { directory, name: names[names.length - 1] };
}

async function openDirectory(
  names: string[],
  options?: FileSystemGetDirectoryOptions,
): Promise<FileSystemDirectoryHandle> {
  const path = names.join('/');
  let directory = openDirectories.get(path);
  if (!directory) {
    directory = await navigator.storage.getDirectory();
    for (const name of names) {
      directory = await directory.getDirectoryHandle(name, options);
    }
    openDirectories.set(path, directory);
  }
  return directory;
}
