import type { Unsubscribe } from '../types/work';
import type { FileWriter, ReadableFile } from './FileStore';

export interface KeepFolderStatus {
  /** Changes when a different directory is picked. */
  id: string;
  name: string;
  /** Whether the directory can be written now. */
  allowed: boolean;
}

/** A folder of the user's, outside the storage that a browser may evict. */
export interface KeepFolder {
  /** Null until a directory is picked. */
  current(): Promise<KeepFolderStatus | null>;
  /** Resolves false if the user backs out. */
  pick(): Promise<boolean>;
  /** Asks again for leave to write, which a browser forgets. Call it from a press. */
  allow(): Promise<boolean>;
  /** Never replaces a file: a taken name gets a number. */
  create(name: string): Promise<FileWriter>;
}

export interface SharedFile {
  /** A `FileStore` path. */
  path: string;
  name: string;
}

/** Files that come from, and go to, the user's own places. */
export interface Documents {
  /** Empty if the user backs out. */
  pick(): Promise<ReadableFile[]>;
  /** Files dropped on the window. Null where nothing can be dropped. */
  drops: {
    onHover(listener: (hovering: boolean) => void): Unsubscribe;
    onFiles(listener: (files: ReadableFile[]) => void): Unsubscribe;
  } | null;
  /** Files that the system or another app opens in this one. They are queued until there is a listener. */
  onOpened(listener: (files: ReadableFile[]) => void): Unsubscribe;
  /**
   * Hands over a file of the `FileStore` under a name: the share sheet, or a download. A download outlasts
   * this call, so leave the file in place. Rejects with `cancelled` if the user dismisses the sheet.
   */
  share(path: string, name: string, mimeType: string): Promise<void>;
  /** Like `share`, for several files in one share sheet. Null where the caller must archive them as one download. */
  shareAll:
    ((files: readonly SharedFile[], mimeType: string) => Promise<void>) | null;
  /** Null where the app's own storage is safe. */
  keepFolder: KeepFolder | null;
}
