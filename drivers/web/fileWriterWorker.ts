import { expose, transfer } from 'comlink';
import type { ByteCount } from '../../src/types/units';

// TypeScript declares these only in its `webworker` library, which conflicts with `dom`.
interface SyncAccessHandle {
  write(bytes: Uint8Array, options: { at: ByteCount }): ByteCount;
  close(): void;
}

interface WorkerFileHandle extends FileSystemFileHandle {
  createSyncAccessHandle(): Promise<SyncAccessHandle>;
}

const accessHandlesByName = new Map<string, SyncAccessHandle>();

const fileWriter = {
  async openFile(handle: FileSystemFileHandle): Promise<void> {
    const access = await (handle as WorkerFileHandle).createSyncAccessHandle();
    accessHandlesByName.set(handle.name, access);
  },

  /** Returns the buffer of `bytes`, for the page to reuse. */
  writeBytes(
    fileName: string,
    position: ByteCount,
    bytes: Uint8Array<ArrayBuffer>,
  ): ArrayBuffer {
    const access = accessHandlesByName.get(fileName);
    if (!access) {
      throw new Error(`${fileName} is not open`);
    }
    // A disk that fills up during the call gives a wrong count, not an exception.
    if (access.write(bytes, { at: position }) !== bytes.length) {
      throw new DOMException(
        `Could not write ${bytes.length} bytes to ${fileName}`,
        'QuotaExceededError',
      );
    }
    return transfer(bytes.buffer, [bytes.buffer]);
  },

  closeFile(fileName: string): void {
    accessHandlesByName.get(fileName)?.close();
    accessHandlesByName.delete(fileName);
  },
};

export type FileWriterApi = typeof fileWriter;

expose(fileWriter);
