import { strFromU8, strToU8 } from 'fflate';
import type { FileStore } from '../../src/services/FileStore';
import type { Serial } from '../../src/types/ids';
import { SerialQueue } from '../../src/types/SerialQueue';
import type { UnitContents } from '../sampler/contents';

const MANIFEST_NAME = 'contents.json';

/** Replaces a byte array in the manifest. */
interface BlobReference {
  blobName: string;
}

function isBlobReference(value: unknown): value is BlobReference {
  return typeof value === 'object' && value !== null && 'blobName' in value;
}

function listBlobs({ projects, sounds, unsaved }: UnitContents): Uint8Array[] {
  return [
    ...Object.values(projects),
    ...Object.values(sounds).map(sound => sound.pcm),
    ...(unsaved ? [unsaved] : []),
  ];
}

/** Persists one fake unit as a JSON manifest, and one file per byte array, named by its digest. */
export class ContentsStore {
  private readonly queue = new SerialQueue();
  private readonly blobNames = new WeakMap<Uint8Array, string>();
  private readonly directory: string;

  constructor(
    private readonly files: FileStore,
    serial: Serial,
  ) {
    this.directory = `fake-${serial}`;
  }

  /** Resolves with null if the unit was never saved. */
  async load(): Promise<UnitContents | null> {
    const fileNames = await this.listFileNames();
    const blobs = new Map<string, Uint8Array>();
    for (const name of fileNames) {
      const blob = await this.files.read(this.getPath(name));
      blobs.set(name, blob);
      this.blobNames.set(blob, name);
    }
    const manifest = blobs.get(MANIFEST_NAME);
    if (!manifest) {
      return null;
    }
    return JSON.parse(strFromU8(manifest), (_key, value) =>
      isBlobReference(value) ? blobs.get(value.blobName) : value,
    );
  }

  save(contents: UnitContents): Promise<void> {
    return this.queue.enqueue(() => this.writeContents(contents));
  }

  waitUntilSaved(): Promise<void> {
    return this.queue.waitUntilIdle();
  }

  /** The order of the steps leaves a complete unit on disk if the page is closed between them. */
  private async writeContents(contents: UnitContents): Promise<void> {
    const existingNames = new Set(await this.listFileNames());
    const usedNames = new Set([MANIFEST_NAME]);
    for (const blob of listBlobs(contents)) {
      const name = this.blobNames.get(blob) ?? (await this.files.digest(blob));
      this.blobNames.set(blob, name);
      usedNames.add(name);
      if (!existingNames.has(name)) {
        await this.files.write(this.getPath(name), blob);
        existingNames.add(name);
      }
    }
    const manifest = JSON.stringify(contents, (_key, value) =>
      value instanceof Uint8Array
        ? { blobName: this.blobNames.get(value) }
        : value,
    );
    await this.files.write(this.getPath(MANIFEST_NAME), strToU8(manifest));
    for (const name of existingNames) {
      if (!usedNames.has(name)) {
        await this.files.remove(this.getPath(name));
      }
    }
  }

  private async listFileNames(): Promise<string[]> {
    const storedFiles = await this.files.list(this.directory);
    return storedFiles.map(file => file.name);
  }

  private getPath(fileName: string): string {
    return `${this.directory}/${fileName}`;
  }
}
