import { strFromU8, strToU8 } from 'fflate';
import { CONTENT_DIRECTORY, type FileStore } from '../services/FileStore';
import { storageError } from '../text/storageErrors';
import type { ContentId } from '../types/ids';
import { SerialQueue } from '../types/SerialQueue';
import type { Unsubscribe } from '../types/work';

/** For files that matter only until the app closes, such as an export on its way out. It has no subfolders. */
export const SCRATCH_FOLDER = 'scratch';

/** Where the `FileStore` keeps a content file. */
export function contentPath(id: ContentId): string {
  return `${CONTENT_DIRECTORY}/${id}`;
}

/** Sounds, projects and other bytes, each stored once under its SHA-256. */
export class ContentStore {
  private readonly files: FileStore;
  private readonly referred: () => Promise<Set<ContentId>>;
  /** Ids that running work has seen, and so may be about to put in a record. */
  private readonly spared = new Set<ContentId>();
  private readonly retainers = new Set<(id: ContentId) => boolean>();
  /** Sparing cannot stop a removal that has begun, so `put` and `has` wait for it. */
  private readonly removals = new SerialQueue();
  private readonly storing = new Map<ContentId, Promise<void>>();
  private sweepsUnderWay = 0;
  private maySweep = true;

  constructor(files: FileStore, referred: () => Promise<Set<ContentId>>) {
    this.files = files;
    this.referred = referred;
  }

  /** Durable once it resolves. A damaged copy is replaced. Several at once are quicker than one by one. */
  async put(bytes: Uint8Array): Promise<ContentId> {
    const id = await this.files.digest(bytes);
    this.spared.add(id);
    const stored =
      this.storing.get(id) ??
      this.store(id, bytes).finally(() => this.storing.delete(id));
    this.storing.set(id, stored);
    await stored;
    return id;
  }

  async get(id: ContentId): Promise<Uint8Array> {
    this.spared.add(id);
    const path = contentPath(id);
    const bytes = await this.files.read(path);
    if ((await this.files.digest(bytes)) !== id) {
      throw storageError('damaged', path);
    }
    return bytes;
  }

  putJson(value: unknown): Promise<ContentId> {
    return this.put(strToU8(JSON.stringify(value)));
  }

  async getJson<Value>(id: ContentId): Promise<Value> {
    return JSON.parse(strFromU8(await this.get(id)));
  }

  /** Whether the file is there. Its content is not checked. */
  async has(id: ContentId): Promise<boolean> {
    this.spared.add(id);
    await this.removals.waitUntilIdle();
    return (await this.files.sizeOf(contentPath(id))) !== null;
  }

  /** Whether the file can be read and matches its digest. */
  isIntact(id: ContentId): Promise<boolean> {
    return this.get(id).then(
      () => true,
      () => false,
    );
  }

  spare(ids: readonly ContentId[]): void {
    ids.forEach(id => this.spared.add(id));
  }

  /** No sweep removes a file that `isInUse` accepts. For work that is neither a job nor a record. */
  retainFiles(isInUse: (id: ContentId) => boolean): Unsubscribe {
    this.retainers.add(isInUse);
    return () => this.retainers.delete(isInUse);
  }

  /** Removes the files that no record refers to and no work has seen. Safe at any time. */
  async sweep(): Promise<void> {
    this.sweepsUnderWay++;
    try {
      const referred = await this.referred();
      for (const { name } of await this.files.list(CONTENT_DIRECTORY)) {
        if (!referred.has(name)) {
          await this.removals.enqueue(() => this.removeUnlessSpared(name));
        }
      }
    } finally {
      this.sweepsUnderWay--;
    }
  }

  /** A sweep that no longer spares `ids`, by default all. Start it only while no job is running. */
  sweepWhileIdle(ids: readonly ContentId[] = [...this.spared]): Promise<void> {
    // An earlier sweep knows only earlier records, and relies on what was spared since.
    if (this.sweepsUnderWay === 0) {
      ids.forEach(id => this.spared.delete(id));
    }
    return this.sweep();
  }

  /** For a window that hands over, whose records will no longer tell what is in use. */
  stopSweeping(): Promise<void> {
    this.maySweep = false;
    return this.removals.waitUntilIdle();
  }

  async emptyScratch(): Promise<void> {
    const leftovers = await this.files.list(SCRATCH_FOLDER);
    // A frozen window may still hold one open. It goes at a later start.
    await Promise.allSettled(
      leftovers.map(({ name }) =>
        this.files.remove(`${SCRATCH_FOLDER}/${name}`),
      ),
    );
  }

  private async store(id: ContentId, bytes: Uint8Array): Promise<void> {
    const isIntact = await this.verifyFile(id).catch(() => false);
    if (!isIntact) {
      await this.files.write(contentPath(id), bytes);
    }
  }

  /** Resolves with false if the file is missing, and rejects if it is damaged or unreadable. */
  private async verifyFile(id: ContentId): Promise<boolean> {
    const exists = await this.has(id);
    if (exists) {
      await this.get(id);
    }
    return exists;
  }

  private async removeUnlessSpared(id: ContentId): Promise<void> {
    const isRetained = [...this.retainers].some(isInUse => isInUse(id));
    if (this.maySweep && !this.spared.has(id) && !isRetained) {
      await this.files.remove(contentPath(id));
    }
  }
}
