import { Inflate } from 'fflate';
import { clamp } from '../../music/limits';
import type { ByteCount } from '../../types/units';
import { METHOD, type ZipEntry, ZipFault } from './records';

const UNPACKED_PER_STEP: ByteCount = 16384;
const SMALLEST_BITE: ByteCount = 64;

/** Unpacks one entry bite by bite, and stops at the first bite that passes its stated size. */
export class Inflater {
  /** How many packed bytes make one short step. */
  readonly biteSize: ByteCount;
  taken: ByteCount = 0;
  given: ByteCount = 0;
  private readonly entry: ZipEntry;
  private readonly stream: Pick<Inflate, 'push'>;

  constructor(
    entry: ZipEntry,
    onPiece: (piece: Uint8Array, offset: ByteCount) => void,
  ) {
    const give = (piece: Uint8Array): void => {
      if (this.given + piece.length > entry.size) {
        throw new ZipFault('damaged');
      }
      onPiece(piece, this.given);
      this.given += piece.length;
    };
    const ratio = entry.packedSize / Math.max(1, entry.size);
    this.entry = entry;
    this.biteSize = clamp(
      Math.ceil(UNPACKED_PER_STEP * ratio),
      SMALLEST_BITE,
      UNPACKED_PER_STEP,
    );
    this.stream =
      entry.method === METHOD.stored ? { push: give } : new Inflate(give);
  }

  take(bite: Uint8Array): void {
    this.taken += bite.length;
    try {
      this.stream.push(bite, this.taken === this.entry.packedSize);
    } catch {
      throw new ZipFault('damaged');
    }
  }
}
