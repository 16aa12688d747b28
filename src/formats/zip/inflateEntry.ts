import type { ByteCount } from '../../types/units';
import type { Steps } from '../../types/work';
import { crcOf, viewOf } from '../bytes';
import type { RangedBytes } from '../rangedBytes';
import { Inflater } from './Inflater';
import {
  decodeName,
  isRecordAt,
  LOCAL_HEADER,
  METHOD,
  readCheckedRange,
  type ZipEntry,
  ZipError,
  type ZipErrorReason,
} from './records';

/** Covers the extra fields that common tools write. The official tool's take 45 bytes. */
const TYPICAL_EXTRA_SIZE: ByteCount = 128;

/** An entry with its compressed bytes. Plain data, so that it can be posted to a worker. */
export interface CompressedEntry {
  entry: ZipEntry;
  data: Uint8Array;
}

/** Deflate uses at most nine bits per byte, plus a small header per block. */
function getMaxCompressedSize(size: ByteCount): ByteCount {
  return size * 1.25 + 1024;
}

/** Null if the entry uses only supported features. */
export function getUnsupportedReason({
  encrypted,
  method,
}: ZipEntry): ZipErrorReason | null {
  if (encrypted) {
    return 'encrypted';
  }
  return Object.values(METHOD).includes(method) ? null : 'unknownMethod';
}

/** Reads and validates an entry's local header, with up to `readAhead` bytes after its name. */
async function readLocalHeader(
  zip: RangedBytes,
  entry: ZipEntry,
  readAhead: ByteCount,
): Promise<{ bytes: Uint8Array; headerSize: ByteCount }> {
  const reason = getUnsupportedReason(entry);
  if (reason) {
    throw new ZipError(reason);
  }
  const remainingSize = zip.size - entry.offset;
  if (
    remainingSize <= 0 ||
    entry.compressedSize > getMaxCompressedSize(entry.size)
  ) {
    throw new ZipError('damaged');
  }
  const maxNameSize = 3 * entry.name.length;
  const readSize = LOCAL_HEADER.size + maxNameSize + readAhead;
  const bytes = await zip.read(entry.offset, Math.min(remainingSize, readSize));
  if (!isRecordAt(bytes, 0, LOCAL_HEADER)) {
    throw new ZipError('damaged');
  }
  const view = viewOf(bytes);
  const nameEnd = LOCAL_HEADER.size + view.getUint16(26, true);
  // No CRC covers a name, but it is stored twice.
  if (decodeName(bytes.subarray(LOCAL_HEADER.size, nameEnd)) !== entry.name) {
    throw new ZipError('damaged');
  }
  return { bytes, headerSize: nameEnd + view.getUint16(28, true) };
}

export async function findDataOffset(
  zip: RangedBytes,
  entry: ZipEntry,
): Promise<ByteCount> {
  const { headerSize } = await readLocalHeader(zip, entry, 0);
  return entry.offset + headerSize;
}

/** Usually takes one read: each read is a round trip to the platform. */
export async function readCompressedData(
  zip: RangedBytes,
  entry: ZipEntry,
): Promise<Uint8Array> {
  const { offset, compressedSize } = entry;
  const readAhead = TYPICAL_EXTRA_SIZE + compressedSize;
  const { bytes, headerSize } = await readLocalHeader(zip, entry, readAhead);
  const dataEnd = headerSize + compressedSize;
  return dataEnd <= bytes.length
    ? bytes.subarray(headerSize, dataEnd)
    : readCheckedRange(zip, offset + headerSize, compressedSize);
}

/**
 * Verifies the size and CRC. A stored entry is returned without a copy. Any other allocates
 * `entry.size` bytes, so the caller must limit that.
 */
export function* inflateEntry(
  compressed: Uint8Array,
  entry: ZipEntry,
): Steps<Uint8Array> {
  const isStored = entry.method === METHOD.stored;
  const content = isStored ? compressed : new Uint8Array(entry.size);
  let crc = 0;
  const inflater = new Inflater(entry, (chunk, offset) => {
    if (!isStored) {
      content.set(chunk, offset);
    }
    crc = crcOf(chunk, crc);
  });
  while (inflater.inputOffset < compressed.length) {
    const { inputOffset, chunkSize } = inflater;
    inflater.pushChunk(
      compressed.subarray(inputOffset, inputOffset + chunkSize),
    );
    yield inflater.inputOffset / compressed.length;
  }
  if (inflater.outputOffset !== entry.size || crc !== entry.crc) {
    throw new ZipError('damaged');
  }
  return content;
}
