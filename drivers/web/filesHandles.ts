import { getTotalSize, joinBytes } from '../../src/formats/bytes';
import type { SeekableFileWriter } from '../../src/services/FileStore';
import { storageError } from '../../src/text/storageErrors';
import type { ByteCount } from '../../src/types/units';

export interface FileStream {
  write(position: ByteCount, chunks: readonly Uint8Array[]): Promise<void>;
  close(): Promise<void>;
  abort(): Promise<void>;
}

interface WriterOptions {
  openStream?: (handle: FileSystemFileHandle) => Promise<FileStream>;
  onComplete?: (handle: FileSystemFileHandle) => Promise<void>;
}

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

async function openWritableStream(
  handle: FileSystemFileHandle,
): Promise<FileStream> {
  const stream = await handle.createWritable();
  return {
    write: (position, chunks) => {
      const data = joinBytes(chunks) as BufferSource;
      return stream.write({ type: 'write', position, data });
    },
    close: () => stream.close(),
    abort: () => stream.abort(),
  };
}

/** Writes a new file in the order of the calls, and removes it again if any step fails. */
export async function openWriter(
  directory: FileSystemDirectoryHandle,
  name: string,
  { openStream = openWritableStream, onComplete }: WriterOptions = {},
): Promise<SeekableFileWriter> {
  const handle = await directory.getFileHandle(name, { create: true });
  const stream = await openStream(handle).catch(async error => {
    await directory.removeEntry(name).catch(console.warn);
    throw error;
  });
  let isFinished = false;
  let lastStep = Promise.resolve();
  let size = 0;

  async function abort(): Promise<void> {
    if (!isFinished) {
      isFinished = true;
      // A cleanup error must not hide the error that caused the abort.
      await stream.abort().catch(console.warn);
      await directory.removeEntry(name).catch(console.warn);
    }
  }

  // A failed step stays in the chain, so that a file with a gap can never be closed.
  function queueStep(runStep: () => Promise<void>): Promise<void> {
    lastStep = lastStep
      .then(() => {
        if (isFinished) {
          throw new Error(`${name} is closed`);
        }
        return runStep();
      })
      .catch(async error => {
        await abort();
        throw storageError('notSaved', error);
      });
    return lastStep;
  }

  function writeAt(
    position: ByteCount,
    chunks: readonly Uint8Array[],
  ): Promise<void> {
    size = Math.max(size, position + getTotalSize(chunks));
    return queueStep(() => stream.write(position, chunks));
  }

  return {
    append: bytes => writeAt(size, [bytes]),
    overwrite: (offset, bytes) => writeAt(offset, [bytes]),
    appendChunks: chunks => writeAt(size, chunks),
    close: () =>
      queueStep(async () => {
        await stream.close();
        await onComplete?.(handle);
        isFinished = true;
      }),
    abort,
  };
}
