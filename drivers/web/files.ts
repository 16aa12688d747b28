import {
  CONTENT_DIRECTORY,
  type FileStore,
  type StoredFile,
} from '../../src/services/FileStore';
import { failingAs, storageError } from '../../src/text/storageErrors';
import type { ByteCount } from '../../src/types/units';
import { toReadableFile } from './documentsReadable';
import { FilesDatabase } from './filesDatabase';
import * as originPrivate from './filesOriginPrivate';

const contentFiles = new FilesDatabase();

/**
 * The app's files. Content files are many and small, so they are in IndexedDB, which stores them
 * several times faster. The others are streamed, so they are in origin-private storage.
 */
export function createWebFiles(): FileStore {
  return {
    read: path => failingAs('notRead', () => readFile(path)),
    open: async path => toReadableFile(await storedFile(path)),
    write: (path, bytes) => failingAs('notSaved', () => writeFile(path, bytes)),
    create: originPrivate.createFile,
    sizeOf: path => failingAs('notRead', () => getSize(path)),
    remove: path => failingAs('notSaved', () => removeFile(path)),
    list: directory => failingAs('notRead', () => listFiles(directory)),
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

/** A stored file as the browser's own `File`. Only a content file is loaded into memory. */
export function storedFile(path: string): Promise<File> {
  return failingAs('notRead', async () => {
    const name = getContentName(path);
    return name
      ? new File([requireFile(await contentFiles.readFile(name), path)], name)
      : requireFile(await originPrivate.findFile(path), path);
  });
}

/** Returns null if `path` is outside the content directory. */
function getContentName(path: string): string | null {
  const [directory, name] = path.split('/');
  return directory === CONTENT_DIRECTORY ? name : null;
}

function requireFile<Value>(file: Value | null, path: string): Value {
  if (file === null) {
    throw storageError('missing', path);
  }
  return file;
}

async function readFile(path: string): Promise<Uint8Array> {
  const name = getContentName(path);
  const buffer = name
    ? requireFile(await contentFiles.readFile(name), path)
    : await (await storedFile(path)).arrayBuffer();
  return new Uint8Array(buffer);
}

async function writeFile(path: string, bytes: Uint8Array): Promise<void> {
  const name = getContentName(path);
  if (name) {
    await contentFiles.writeFile(name, bytes);
    return;
  }
  const writer = await originPrivate.createFile(path);
  await writer.append(bytes);
  await writer.close();
}

async function getSize(path: string): Promise<ByteCount | null> {
  const name = getContentName(path);
  return name
    ? contentFiles.getSize(name)
    : ((await originPrivate.findFile(path))?.size ?? null);
}

function removeFile(path: string): Promise<void> {
  const name = getContentName(path);
  return name ? contentFiles.removeFile(name) : originPrivate.removeFile(path);
}

function listFiles(directory: string): Promise<StoredFile[]> {
  return directory === CONTENT_DIRECTORY
    ? contentFiles.listFiles()
    : originPrivate.listFiles(directory);
}
