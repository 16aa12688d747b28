import type {
  FileStore,
  ReadableFile,
  SeekableFileWriter,
  StoredFile,
} from '../../src/services/FileStore';
import type { Spec as Safeguards } from '../../src/specs/NativeSafeguards';
import { failingAs, storageError } from '../../src/text/storageErrors';
import type { ContentId } from '../../src/types/ids';
import type { ByteCount } from '../../src/types/units';
import {
  appendBytes,
  folderOf,
  readRange,
  removeIfThere,
  temporaryPaths,
  type FileSystem,
} from './disk';
import { openDraft } from './fileDraft';

/** The app's folder moves with each update on iOS, so this result is never stored. */
export function locate(fs: FileSystem, path: string): string {
  if (path.split('/').some(name => ['', '.', '..'].includes(name))) {
    throw storageError('missing', `Not a plain relative path: ${path}`);
  }
  return `${fs.DocumentDirectoryPath}/files/${path}`;
}

export class NativeFiles implements FileStore {
  private readonly draftPath: () => Promise<string>;

  constructor(
    private readonly fs: FileSystem,
    private readonly safeguards: Pick<Safeguards, 'replaceFile'>,
  ) {
    // Not in the caches, which the system may empty halfway through a write.
    this.draftPath = temporaryPaths(fs, `${fs.DocumentDirectoryPath}/drafts`);
  }

  async read(path: string): Promise<Uint8Array> {
    const file = await this.open(path);
    return file.read(0, file.size);
  }

  async open(path: string): Promise<ReadableFile> {
    const size = await this.sizeOf(path);
    if (size === null) {
      throw storageError('missing', path);
    }
    const file = { path: locate(this.fs, path), size };
    return {
      name: path.slice(path.lastIndexOf('/') + 1),
      size,
      read: (offset, length) =>
        failingAs('notRead', () => readRange(this.fs, file, offset, length)),
    };
  }

  async write(path: string, bytes: Uint8Array): Promise<void> {
    const writer = await this.create(path);
    await writer.append(bytes);
    await writer.close();
  }

  create(path: string): Promise<SeekableFileWriter> {
    return failingAs('notSaved', async () => {
      const target = locate(this.fs, path);
      const draft = await this.draftPath();
      return openDraft(this.fs, draft, async () => {
        await this.fs.mkdir(folderOf(target));
        await this.safeguards.replaceFile(draft, target);
      });
    });
  }

  sizeOf(path: string): Promise<ByteCount | null> {
    return failingAs('notRead', async () => {
      const file = locate(this.fs, path);
      const isThere = await this.fs.exists(file);
      return isThere ? (await this.fs.stat(file)).size : null;
    });
  }

  remove(path: string): Promise<void> {
    return failingAs('notSaved', () =>
      removeIfThere(this.fs, locate(this.fs, path)),
    );
  }

  list(path: string): Promise<StoredFile[]> {
    return failingAs('notRead', async () => {
      const folder = locate(this.fs, path);
      const isThere = await this.fs.exists(folder);
      const entries = isThere ? await this.fs.readDir(folder) : [];
      return entries
        .filter(entry => entry.isFile())
        .map(({ name, size }) => ({ name, size }));
    });
  }

  /** The library hashes only files. */
  digest(bytes: Uint8Array): Promise<ContentId> {
    return failingAs('notSaved', async () => {
      const draft = await this.draftPath();
      try {
        await this.fs.writeFile(draft, '');
        await appendBytes(this.fs, draft, bytes);
        return await this.fs.hash(draft, 'sha256');
      } finally {
        await removeIfThere(this.fs, draft);
      }
    });
  }

  async freeSpace(): Promise<ByteCount> {
    const { freeSpace } = await failingAs('notRead', () => this.fs.getFSInfo());
    return freeSpace;
  }

  /** Neither phone system evicts an app's documents. */
  async keepForever(): Promise<boolean> {
    return true;
  }
}
