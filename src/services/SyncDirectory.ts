import type { ByteCount } from '../types/units';

/** Twice the largest sound or MIDI file that the app accepts. */
export const MAX_SYNC_FILE_SIZE: ByteCount = 32 * 1024 * 1024;

/** Files below a directory of the user's cloud drive. Every method rejects if the directory is unreachable. */
export interface SyncDirectory {
  /** The names of files and subdirectories, possibly stale. Empty if `path` does not exist. `''` is the directory itself. */
  listEntries(path: string): Promise<string[]>;
  /** Empty if the file is missing or exceeds `MAX_SYNC_FILE_SIZE`. A drive may also deliver it truncated. */
  readFile(path: string): Promise<Uint8Array>;
  /** Creates missing parent directories, and replaces an existing file. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
}

/** Selects the `SyncDirectory`, and persists the selection. */
export interface SyncDirectoryPicker {
  /** Resolves with the directory's name, or with null if the user cancels. */
  pickDirectory(): Promise<string | null>;
  /** Renews the permission, which a browser drops. Call it from a press. Null where the permission persists. */
  requestAccess: (() => Promise<unknown>) | null;
}
