import type { RunSteps } from '../../types/steps';
import type { ByteCount } from '../../types/units';
import type { Steps } from '../../types/work';
import { crcOf, joinBytes } from '../bytes';
import type { RangedBytes } from '../rangedBytes';
import { findDataOffset } from './inflateEntry';
import { Inflater } from './Inflater';
import { METHOD, readCheckedRange, type ZipEntry, ZipError } from './records';

const READ_SIZE: ByteCount = 256 * 1024;
/** Enough to seek from an archive's end back to its directory without restarting. */
const LOOKBACK_SIZE: ByteCount = 1024 * 1024;

/** A forward-only position in a deflated entry, which buffers its most recent output. */
class InflateCursor {
  private readonly inflater: Inflater;
  private readonly buffer: { offset: ByteCount; bytes: Uint8Array }[] = [];
  private bufferOffset: ByteCount = 0;
  private pendingInput: Uint8Array = new Uint8Array(0);
  private crc = 0;

  constructor(
    private readonly entry: ZipEntry,
    private readonly compressed: RangedBytes,
  ) {
    this.inflater = new Inflater(entry, (bytes, offset) => {
      this.buffer.push({ offset, bytes });
      this.crc = crcOf(bytes, this.crc);
    });
  }

  hasCrcMismatch(): boolean {
    return (
      this.inflater.outputOffset === this.entry.size &&
      this.crc !== this.entry.crc
    );
  }

  canReach(entry: ZipEntry, offset: ByteCount): boolean {
    return entry === this.entry && offset >= this.bufferOffset;
  }

  async readRange(
    start: ByteCount,
    end: ByteCount,
    runSteps: RunSteps,
  ): Promise<Uint8Array> {
    while (this.inflater.outputOffset < end) {
      if (this.pendingInput.length === 0) {
        await this.readInput();
      }
      await runSteps(this.inflateInput(start, end));
    }
    return joinBytes(
      this.buffer
        .filter(({ offset }) => offset < end)
        .map(({ offset, bytes }) =>
          bytes.subarray(Math.max(0, start - offset), end - offset),
        ),
    );
  }

  private async readInput(): Promise<void> {
    const { inputOffset } = this.inflater;
    const length = Math.min(READ_SIZE, this.compressed.size - inputOffset);
    this.pendingInput = await this.compressed.read(inputOffset, length);
    if (this.pendingInput.length === 0) {
      throw new ZipError('damaged');
    }
  }

  private *inflateInput(start: ByteCount, end: ByteCount): Steps<void> {
    const { inflater, buffer } = this;
    while (inflater.outputOffset < end && this.pendingInput.length > 0) {
      inflater.pushChunk(this.pendingInput.subarray(0, inflater.chunkSize));
      this.pendingInput = this.pendingInput.subarray(inflater.chunkSize);
      while (buffer.length > 1 && buffer[1].offset <= start - LOOKBACK_SIZE) {
        buffer.shift();
        this.bufferOffset = buffer[0].offset;
      }
      yield Math.min(1, inflater.outputOffset / end);
    }
  }
}

export interface NestedFile extends RangedBytes {
  /**
   * Set once a deflated file has been read to its end. The content of its entries can still be
   * verified, but not their names: one flipped bit can change both copies of a name.
   */
  hasCrcMismatch: boolean;
}

/**
 * Ranged reads of the files inside an archive, without holding one in memory. Forward reads are
 * cheap; a seek of more than `LOOKBACK_SIZE` backwards restarts a deflated file.
 */
export class NestedFiles {
  private cursor: InflateCursor | null = null;

  constructor(
    private readonly zip: RangedBytes,
    private readonly runSteps: RunSteps,
  ) {}

  async openEntry(entry: ZipEntry): Promise<NestedFile> {
    const dataOffset = await findDataOffset(this.zip, entry);
    const compressed: RangedBytes = {
      size: entry.compressedSize,
      read: (offset, length) =>
        readCheckedRange(this.zip, dataOffset + offset, length),
    };
    if (entry.method === METHOD.stored) {
      return { ...compressed, hasCrcMismatch: false };
    }
    const read: RangedBytes['read'] = async (offset, length) => {
      const cursor = this.cursor?.canReach(entry, offset)
        ? this.cursor
        : new InflateCursor(entry, compressed);
      // A cursor must not be shared by concurrent reads, or reused after a failure.
      this.cursor = null;
      const bytes = await cursor.readRange(
        offset,
        offset + length,
        this.runSteps,
      );
      this.cursor = cursor;
      file.hasCrcMismatch = file.hasCrcMismatch || cursor.hasCrcMismatch();
      return bytes;
    };
    const file: NestedFile = { size: entry.size, read, hasCrcMismatch: false };
    return file;
  }
}
