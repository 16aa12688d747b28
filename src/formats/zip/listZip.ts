import type { ByteCount } from '../../types/units';
import { viewOf } from '../bytes';
import { findDirectory } from './findDirectory';
import type { RangedBytes } from './rangedBytes';
import {
  decodeName,
  DIRECTORY_HEADER,
  FLAG,
  getUint64,
  isRecordAt,
  readStated,
  type ZipEntry,
  ZipFault,
} from './records';

const ZIP64_FIELD = 0x0001;
const SEE_ZIP64 = 0xffffffff;
/** Far more than real names, extra fields and comments take on average. */
const ROOM_PER_ENTRY: ByteCount = 2048;

function zip64FieldIn(extra: Uint8Array): Uint8Array {
  const view = viewOf(extra);
  let at = 0;
  while (at + 4 <= extra.length) {
    const end = at + 4 + view.getUint16(at + 2, true);
    if (view.getUint16(at, true) === ZIP64_FIELD) {
      return extra.subarray(at + 4, end);
    }
    at = end;
  }
  throw new ZipFault('damaged');
}

/** The field holds, in this order, just the values that the header left to it. */
function withZip64Values(entry: ZipEntry, extra: Uint8Array): ZipEntry {
  const keys = (['size', 'packedSize', 'offset'] as const).filter(
    key => entry[key] === SEE_ZIP64,
  );
  if (keys.length === 0) {
    return entry;
  }
  const field = zip64FieldIn(extra);
  if (field.length < 8 * keys.length) {
    throw new ZipFault('damaged');
  }
  const widened = { ...entry };
  keys.forEach((key, index) => {
    widened[key] = getUint64(viewOf(field), 8 * index);
  });
  return widened;
}

function readHeader(
  directory: Uint8Array,
  at: ByteCount,
): { entry: ZipEntry; end: ByteCount } {
  if (!isRecordAt(directory, at, DIRECTORY_HEADER)) {
    throw new ZipFault('damaged');
  }
  const view = viewOf(directory);
  const nameAt = at + DIRECTORY_HEADER.size;
  const extraAt = nameAt + view.getUint16(at + 28, true);
  const commentAt = extraAt + view.getUint16(at + 30, true);
  const entry: ZipEntry = {
    name: decodeName(directory.subarray(nameAt, extraAt)),
    encrypted: (view.getUint16(at + 8, true) & FLAG.encrypted) !== 0,
    method: view.getUint16(at + 10, true),
    crc: view.getUint32(at + 16, true),
    packedSize: view.getUint32(at + 20, true),
    size: view.getUint32(at + 24, true),
    offset: view.getUint32(at + 42, true),
  };
  return {
    entry: withZip64Values(entry, directory.subarray(extraAt, commentAt)),
    end: commentAt + view.getUint16(at + 32, true),
  };
}

/** Reads the central directory alone. The entries come in the order in which they lie in the file. */
export async function listZip(
  zip: RangedBytes,
  mostEntries: number,
): Promise<ZipEntry[]> {
  const { offset, size, count } = await findDirectory(zip);
  if (count > mostEntries) {
    throw new ZipFault('tooManyEntries');
  }
  if (size > count * ROOM_PER_ENTRY) {
    throw new ZipFault('damaged');
  }
  const directory = await readStated(zip, offset, size);
  const entries: ZipEntry[] = [];
  let at = 0;
  while (at < size) {
    const { entry, end } = readHeader(directory, at);
    entries.push(entry);
    at = end;
  }
  if (entries.length !== count) {
    throw new ZipFault('damaged');
  }
  return entries.sort((a, b) => a.offset - b.offset);
}
