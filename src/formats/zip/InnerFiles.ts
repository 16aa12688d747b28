import type { RunSteps } from '../../types/steps';
import type { ByteCount } from '../../types/units';
import type { Steps } from '../../types/work';
import { crcOf, joinBytes } from '../bytes';
import { Inflater } from './Inflater';
import type { RangedBytes } from './rangedBytes';
import { METHOD, readStated, type ZipEntry, ZipFault } from './records';
import { findPacked } from './unpackEntry';

const READ_SIZE: ByteCount = 256 * 1024;
/** Enough to step back from an archive's end to its directory without starting over. */
const LOOK_BACK: ByteCount = 1024 * 1024;

/** One pass through a deflated entry, which remembers only what it passed last. */
class Pass {
  private readonly inflater: Inflater;
  private readonly pieces: { offset: ByteCount; bytes: Uint8Array }[] = [];
  private crc = 0;
  private keptFrom: ByteCount = 0;
  private unread: Uint8Array = new Uint8Array(0);

  constructor(
    private readonly entry: ZipEntry,
    private readonly packed: RangedBytes,
  ) {
    this.inflater = new Inflater(entry, (bytes, offset) => {
      this.pieces.push({ offset, bytes });
      this.crc = crcOf(bytes, this.crc);
    });
  }

  hasEndedWrongly(): boolean {
    return (
      this.inflater.given === this.entry.size && this.crc !== this.entry.crc
    );
  }

  canReach(entry: ZipEntry, offset: ByteCount): boolean {
    return entry === this.entry && offset >= this.keptFrom;
  }

  async read(
    from: ByteCount,
    to: ByteCount,
    run: RunSteps,
  ): Promise<Uint8Array> {
    while (this.inflater.given < to) {
      if (this.unread.length === 0) {
        await this.readOn();
      }
      await run(this.inflate(from, to));
    }
    return joinBytes(
      this.pieces
        .filter(({ offset }) => offset < to)
        .map(({ offset, bytes }) =>
          bytes.subarray(Math.max(0, from - offset), to - offset),
        ),
    );
  }

  private async readOn(): Promise<void> {
    const { taken } = this.inflater;
    const length = Math.min(READ_SIZE, this.packed.size - taken);
    this.unread = await this.packed.read(taken, length);
    if (this.unread.length === 0) {
      throw new ZipFault('damaged');
    }
  }

  private *inflate(from: ByteCount, to: ByteCount): Steps<void> {
    const { inflater, pieces } = this;
    while (inflater.given < to && this.unread.length > 0) {
      inflater.take(this.unread.subarray(0, inflater.biteSize));
      this.unread = this.unread.subarray(inflater.biteSize);
      while (pieces.length > 1 && pieces[1].offset <= from - LOOK_BACK) {
        pieces.shift();
        this.keptFrom = pieces[0].offset;
      }
      yield Math.min(1, inflater.given / to);
    }
  }
}

export interface InnerFile extends RangedBytes {
  /**
   * Set once a deflated one has been read to its end. Its own entries can still be proved, but
   * not their names, since one bad bit can change both copies of a name.
   */
  failedItsCrc: boolean;
}

/**
 * Ranged reads of the archives inside an archive, which may each be a whole unit's worth.
 * Reading onwards is cheap; going far back in a deflated one starts it over.
 */
export class InnerFiles {
  private pass: Pass | null = null;

  constructor(
    private readonly zip: RangedBytes,
    private readonly run: RunSteps,
  ) {}

  async open(entry: ZipEntry): Promise<InnerFile> {
    const start = await findPacked(this.zip, entry);
    const packed: RangedBytes = {
      size: entry.packedSize,
      read: (offset, length) => readStated(this.zip, start + offset, length),
    };
    if (entry.method === METHOD.stored) {
      return { ...packed, failedItsCrc: false };
    }
    const read: RangedBytes['read'] = async (offset, length) => {
      const pass = this.pass?.canReach(entry, offset)
        ? this.pass
        : new Pass(entry, packed);
      // A pass is kept only between reads: never shared by two, nor used after a failure.
      this.pass = null;
      const bytes = await pass.read(offset, offset + length, this.run);
      this.pass = pass;
      file.failedItsCrc = file.failedItsCrc || pass.hasEndedWrongly();
      return bytes;
    };
    const file: InnerFile = { size: entry.size, read, failedItsCrc: false };
    return file;
  }
}
