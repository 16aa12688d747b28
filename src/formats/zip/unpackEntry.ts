import type { ByteCount } from '../../types/units';
import type { Steps } from '../../types/work';
import { crcOf, viewOf } from '../bytes';
import { Inflater } from './Inflater';
import type { RangedBytes } from './rangedBytes';
import {
  decodeName,
  isRecordAt,
  LOCAL_HEADER,
  METHOD,
  readStated,
  type ZipEntry,
  ZipFault,
  type ZipFaultReason,
} from './records';

/** Deflate spends at most nine bits on a byte, and a little on each block. */
function largestPackedSize(size: ByteCount): ByteCount {
  return size * 1.25 + 1024;
}

/** What the directory alone says against an entry. */
export function whyUnreadable({
  encrypted,
  method,
}: ZipEntry): ZipFaultReason | null {
  if (encrypted) {
    return 'encrypted';
  }
  return Object.values(METHOD).includes(method) ? null : 'unknownMethod';
}

/** Where an entry's packed bytes begin. */
export async function findPacked(
  zip: RangedBytes,
  entry: ZipEntry,
): Promise<ByteCount> {
  const reason = whyUnreadable(entry);
  if (reason) {
    throw new ZipFault(reason);
  }
  const room = zip.size - entry.offset;
  if (room <= 0 || entry.packedSize > largestPackedSize(entry.size)) {
    throw new ZipFault('damaged');
  }
  const longestHeader = LOCAL_HEADER.size + 3 * entry.name.length;
  const header = await zip.read(entry.offset, Math.min(room, longestHeader));
  if (!isRecordAt(header, 0, LOCAL_HEADER)) {
    throw new ZipFault('damaged');
  }
  const view = viewOf(header);
  const nameEnd = LOCAL_HEADER.size + view.getUint16(26, true);
  // No CRC covers a name, but it is stored twice.
  if (decodeName(header.subarray(LOCAL_HEADER.size, nameEnd)) !== entry.name) {
    throw new ZipFault('damaged');
  }
  return entry.offset + nameEnd + view.getUint16(28, true);
}

export async function readPacked(
  zip: RangedBytes,
  entry: ZipEntry,
): Promise<Uint8Array> {
  return readStated(zip, await findPacked(zip, entry), entry.packedSize);
}

/** Proved by its size and CRC. It sets aside the stated size, so check that first. */
export function* unpackEntry(
  packed: Uint8Array,
  entry: ZipEntry,
): Steps<Uint8Array> {
  const content = new Uint8Array(entry.size);
  let crc = 0;
  const inflater = new Inflater(entry, (piece, offset) => {
    content.set(piece, offset);
    crc = crcOf(piece, crc);
  });
  for (let at = 0; at < packed.length; at += inflater.biteSize) {
    inflater.take(packed.subarray(at, at + inflater.biteSize));
    yield inflater.taken / packed.length;
  }
  if (inflater.given !== entry.size || crc !== entry.crc) {
    throw new ZipFault('damaged');
  }
  return content;
}
