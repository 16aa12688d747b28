import type { ReadableFile } from '../src/services/FileStore';
import { storageError } from '../src/text/storageErrors';

/** A file whose reads reject with `cause`, so that an import reports it by name and continues. */
export function createUnreadableFile(
  name: string,
  cause: unknown,
): ReadableFile {
  const error = storageError('document', cause);
  return { name, size: 0, read: () => Promise.reject(error) };
}
