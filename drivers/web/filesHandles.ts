import { joinBytes } from '../../src/formats/bytes';
import type { SeekableFileWriter } from '../../src/services/FileStore';
import { storageError } from '../../src/text/storageErrors';

export function isDomError(error: unknown, name: string): boolean {
  return error instanceof DOMException && error.name === name;
}

export async function orNullIfMissing<Result>(
  work: () => Promise<Result>,
): Promise<Result | null> {
  try {
    return await work();
  } catch (error) {
    if (isDomError(error, 'NotFoundError')) {
      return null;
    }
    throw error;
  }
}

/** Writes a new file, and removes it again if any step fails. */
export async function openWriter(
  folder: FileSystemDirectoryHandle,
  name: string,
  onWhole?: (handle: FileSystemFileHandle) => Promise<void>,
): Promise<SeekableFileWriter> {
  const handle = await folder.getFileHandle(name, { create: true });
  const stream = await handle.createWritable().catch(async error => {
    await folder.removeEntry(name);
    throw error;
  });
  let isFinished = false;
  let size = 0;

  async function abort(): Promise<void> {
    if (!isFinished) {
      isFinished = true;
      // A failure to tidy up must not hide the failure that led here.
      await stream.abort().catch(console.warn);
      await folder.removeEntry(name).catch(console.warn);
    }
  }

  async function step(work: () => Promise<void>): Promise<void> {
    try {
      await work();
    } catch (error) {
      await abort();
      throw storageError('notSaved', error);
    }
  }

  function writeAt(position: number, bytes: Uint8Array): Promise<void> {
    size = Math.max(size, position + bytes.length);
    return step(() =>
      stream.write({ type: 'write', position, data: bytes as BufferSource }),
    );
  }

  return {
    append: bytes => writeAt(size, bytes),
    overwrite: writeAt,
    appendChunks: chunks => writeAt(size, joinBytes(chunks)),
    close: () =>
      step(async () => {
        await stream.close();
        await onWhole?.(handle);
        isFinished = true;
      }),
    abort,
  };
}
