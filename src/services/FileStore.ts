import type { RangedBytes } from '../formats/rangedBytes';
import type { ContentId } from '../types/ids';
import type { ByteCount } from '../types/units';

/** Holds many small immutable files. They are written whole, with `write` and never `create`. */
export const CONTENT_DIRECTORY = 'content';

/** A file that is read in ranges, so that a large one never sits in memory. */
export interface ReadableFile extends RangedBytes {
  name: string;
  /** Set on a phone for a picked file, so that the system's codecs can open it. */
  absolutePath?: string;
}

/** A file written piece by piece. It appears whole at `close`, or not at all. */
export interface FileWriter {
  append(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
  abort(): Promise<void>;
}

export interface SeekableFileWriter extends FileWriter {
  /** Replaces bytes that were already appended, such as a header whose sizes were unknown. */
  overwrite(offset: ByteCount, bytes: Uint8Array): Promise<void>;
  /** Appends small arrays that are never modified afterwards. An array that recurs costs a phone much less. */
  appendChunks(chunks: readonly Uint8Array[]): Promise<void>;
}

export interface StoredFile {
  name: string;
  size: ByteCount;
}

/** The app's private files. Paths are relative, such as `content/ab12`. Failures have the code `storage`. */
export interface FileStore {
  read(path: string): Promise<Uint8Array>;
  /** For ranged reads of a file that is too large for `read`. */
  open(path: string): Promise<ReadableFile>;
  /** Durable once it resolves, and never leaves half a file. Makes the folders that it needs. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  create(path: string): Promise<SeekableFileWriter>;
  /** Null when there is no such file. */
  sizeOf(path: string): Promise<ByteCount | null>;
  remove(path: string): Promise<void>;
  list(folder: string): Promise<StoredFile[]>;
  /** By the platform's own SHA-256. */
  digest(bytes: Uint8Array): Promise<ContentId>;
  freeSpace(): Promise<ByteCount>;
  /** Asks the platform never to evict the app's data, and says whether it agreed. */
  keepForever(): Promise<boolean>;
}
