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
  onWhole?: (handle: FileSystemFileHandle) => Promise<void>;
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

/** Writes a new file, and removes it again if any step fails. */
export async function openWriter(
  folder: FileSystemDirectoryHandle,
  name: string,
  { openStream = openWritableStream, onWhole }: WriterOptions = {},
): Promise<SeekableFileWriter> {
  const handle = await folder.getFileHandle(name, { create: true });
  const stream = await openStream(handle).catch(async error => {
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

  function writeAt(
    position: ByteCount,
    chunks: readonly Uint8Array[],
  ): Promise<void> {
    size = Math.max(size, position + getTotalSize(chunks));
    return step(() => stream.write(position, chunks));
  }

  return {
    append: bytes => writeAt(size, [bytes]),
    overwrite: (offset, bytes) => writeAt(offset, [bytes]),
    appendChunks: chunks => writeAt(size, chunks),
    close: () =>
      step(async () => {
        await stream.close();
        await onWhole?.(handle);
        isFinished = true;
      }),
    abort,
  };
}
