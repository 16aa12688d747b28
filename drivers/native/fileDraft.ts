import { fromByteArray } from 'base64-js';
import type { SeekableFileWriter } from '../../src/services/FileStore';
import { failingAs, storageError } from '../../src/text/storageErrors';
import {
  appendBytes,
  appendChunks,
  removeIfThere,
  type FileSystem,
} from './disk';

/** Writes to `path` in the order of the calls, and calls `finish` only if every piece arrived. */
export async function openDraft(
  fs: FileSystem,
  path: string,
  finish: () => Promise<void>,
): Promise<SeekableFileWriter> {
  let lastStep = Promise.resolve();
  let isOpen = true;

  // A failed step stays in the chain, so that nothing after a gap can succeed.
  function step(work: () => Promise<void>): Promise<void> {
    if (!isOpen) {
      return Promise.reject(storageError('notSaved', `${path} is closed`));
    }
    lastStep = lastStep.then(work).catch(async error => {
      await removeIfThere(fs, path).catch(console.warn);
      throw storageError('notSaved', error);
    });
    return lastStep;
  }

  await step(() => fs.writeFile(path, ''));
  return {
    append: bytes => step(() => appendBytes(fs, path, bytes)),
    appendChunks: chunks => step(() => appendChunks(fs, path, chunks)),
    overwrite: (offset, bytes) =>
      step(() => fs.write(path, fromByteArray(bytes), offset, 'base64')),
    close() {
      const finished = step(finish);
      isOpen = false;
      return finished;
    },
    async abort() {
      isOpen = false;
      await Promise.allSettled([lastStep]);
      await failingAs('notSaved', () => removeIfThere(fs, path));
    },
  };
}
