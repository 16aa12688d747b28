import { transfer, wrap, type Remote } from 'comlink';
import { copyPieces, getTotalSize } from '../../src/formats/bytes';
import type { ByteCount } from '../../src/types/units';
import type { FileStream } from './filesHandles';
import type { FileWriterApi } from './fileWriterWorker';

/** Larger buffers are not kept between writes. */
const MAX_SPARE_SIZE: ByteCount = 8 * 1024 * 1024;

/**
 * Writes origin-private files through synchronous access handles, which exist only in workers
 * and are about ten times as fast as `createWritable`.
 */
export class FileWriterClient {
  hasCrashed = false;
  private readonly remote: Remote<FileWriterApi>;
  private readonly pendingRejects = new Set<(error: Error) => void>();
  private spareBuffer: ArrayBuffer | null = null;

  constructor() {
    const worker = new Worker(
      new URL('./fileWriterWorker.ts', import.meta.url),
      { type: 'module' },
    );
    worker.onerror = () => {
      this.hasCrashed = true;
      worker.terminate();
      this.rejectPendingCalls();
    };
    this.remote = wrap(worker);
  }

  /** The names of all open files must differ. */
  async openStream(handle: FileSystemFileHandle): Promise<FileStream> {
    const { remote } = this;
    await this.awaitReply(remote.openFile(handle));
    const closeFile = (): Promise<void> =>
      this.awaitReply(remote.closeFile(handle.name));
    return {
      write: (position, chunks) =>
        this.writeChunks(handle.name, position, chunks),
      close: closeFile,
      abort: closeFile,
    };
  }

  private async writeChunks(
    fileName: string,
    position: ByteCount,
    chunks: readonly Uint8Array[],
  ): Promise<void> {
    const size = getTotalSize(chunks);
    const bytes = new Uint8Array(this.takeBuffer(size), 0, size);
    copyPieces(chunks, bytes);
    const buffer = await this.awaitReply(
      this.remote.writeBytes(
        fileName,
        position,
        transfer(bytes, [bytes.buffer]),
      ),
    );
    this.spareBuffer = buffer.byteLength <= MAX_SPARE_SIZE ? buffer : null;
  }

  private takeBuffer(size: ByteCount): ArrayBuffer {
    const buffer = this.spareBuffer;
    this.spareBuffer = null;
    return buffer && buffer.byteLength >= size ? buffer : new ArrayBuffer(size);
  }

  /** Comlink never settles a call to a worker that failed to load or crashed. */
  private awaitReply<Result>(reply: Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.pendingRejects.add(reject);
      reply
        .then(resolve, reject)
        .finally(() => this.pendingRejects.delete(reject));
      if (this.hasCrashed) {
        this.rejectPendingCalls();
      }
    });
  }

  private rejectPendingCalls(): void {
    const error = new Error('The file writer worker stopped');
    this.pendingRejects.forEach(reject => reject(error));
    this.pendingRejects.clear();
  }
}
