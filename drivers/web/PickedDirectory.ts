import { openDB } from 'idb';
import type { DBSchema, IDBPDatabase } from 'idb';
import { isDomError } from './filesHandles';

export const READ_WRITE = { mode: 'readwrite' } as const;

// Only Chromium has these, so TypeScript's DOM types leave them out.
interface PickedHandle extends FileSystemDirectoryHandle {
  queryPermission(access: typeof READ_WRITE): Promise<PermissionState>;
  requestPermission(access: typeof READ_WRITE): Promise<PermissionState>;
}
declare function showDirectoryPicker(
  options: typeof READ_WRITE,
): Promise<PickedHandle>;

interface DirectorySelection {
  /** Changes when a different directory is picked. */
  id: string;
  handle: PickedHandle;
}

interface Stores extends DBSchema {
  folders: { key: 'picked'; value: DirectorySelection };
}

export function hasDirectoryPicker(): boolean {
  return 'showDirectoryPicker' in window;
}

/** A directory that the user picked, persisted in the IndexedDB database `databaseName`. */
export class PickedDirectory {
  constructor(private readonly databaseName: string) {}

  loadSelection(): Promise<DirectorySelection | undefined> {
    return this.runInDatabase(store => store.get('folders', 'picked'));
  }

  /** Resolves with the directory's name, or with null if the user cancels. */
  async showPicker(): Promise<string | null> {
    try {
      const handle = await showDirectoryPicker(READ_WRITE);
      const previous = await this.loadSelection();
      const isUnchanged =
        previous && (await previous.handle.isSameEntry(handle));
      const id = isUnchanged ? previous.id : crypto.randomUUID();
      await this.runInDatabase(store =>
        store.put('folders', { id, handle }, 'picked'),
      );
      return handle.name;
    } catch (error) {
      if (isDomError(error, 'AbortError')) {
        return null;
      }
      throw error;
    }
  }

  async requestAccess(): Promise<boolean> {
    const selection = await this.loadSelection();
    return (
      (await selection?.handle.requestPermission(READ_WRITE)) === 'granted'
    );
  }

  private async runInDatabase<Result>(
    operation: (store: IDBPDatabase<Stores>) => Promise<Result>,
  ): Promise<Result> {
    const store = await openDB<Stores>(this.databaseName, 1, {
      upgrade: created => created.createObjectStore('folders'),
    });
    try {
      return await operation(store);
    } finally {
      store.close();
    }
  }
}
