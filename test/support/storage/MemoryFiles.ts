import { createHash } from 'node:crypto';
import type { FileStore } from '../../../src/services/FileStore';
import { storageError } from '../../../src/text/storageErrors';

export class MemoryFiles implements FileStore {
  /** By path. Tests may read, damage or remove files here. */
  readonly stored = new Map<string, Uint8Array>();
  diskFull = false;
  free = 8_000_000_000;
  agreesToKeep = true;
  /** Awaited before each write, append and removal, so that a test can delay one. */
  beforeChange = async () => {};

  async read(path: string) {
    const bytes = this.stored.get(path);
    if (!bytes) {
      throw storageError('missing', path);
    }
    return new Uint8Array(bytes);
  }

  async open(path: string) {
    const bytes = await this.read(path);
    return {
      name: path.slice(path.lastIndexOf('/') + 1),
      size: bytes.length,
      read: async (offset: number, length: number) =>
        bytes.slice(offset, offset + length),
    };
  }

  async write(path: string, bytes: Uint8Array) {
    await this.beforeChange();
    this.checkRoom();
    this.stored.set(path, new Uint8Array(bytes));
  }

  async create(path: string) {
    const pieces: Uint8Array[] = [];
    return {
      append: async (bytes: Uint8Array) => {
        await this.beforeChange();
        this.checkRoom();
        pieces.push(new Uint8Array(bytes));
      },
      appendChunks: async (chunks: readonly Uint8Array[]) => {
        await this.beforeChange();
        this.checkRoom();
        pieces.push(...chunks);
      },
      overwrite: async (offset: number, bytes: Uint8Array) => {
        const content = Buffer.concat(pieces.splice(0));
        content.set(bytes, offset);
        pieces.push(content);
      },
      close: () => this.write(path, Buffer.concat(pieces)),
      abort: async () => {
        pieces.length = 0;
      },
    };
  }

  async sizeOf(path: string) {
    return this.stored.get(path)?.length ?? null;
  }

  async remove(path: string) {
    await this.beforeChange();
    this.stored.delete(path);
  }

  async list(folder: string) {
    return [...this.stored]
      .filter(([path]) => path.startsWith(`${folder}/`))
      .map(([path, bytes]) => ({
        name: path.slice(folder.length + 1),
        size: bytes.length,
      }))
      .filter(({ name }) => !name.includes('/'));
  }

  async digest(bytes: Uint8Array) {
    return createHash('sha256').update(bytes).digest('hex');
  }

  async freeSpace() {
    return this.diskFull ? 0 : this.free;
  }

  async keepForever() {
    return this.agreesToKeep;
  }

  private checkRoom() {
    if (this.diskFull) {
      throw storageError('full');
    }
  }
}
