import type { ByteCount } from '../../types/units';
import { viewOf } from '../bytes';
import type { RangedBytes } from '../rangedBytes';
import { findDirectory } from './findDirectory';
import {
  decodeName,
  DIRECTORY_HEADER,
  FLAG,
  getUint64,
  isRecordAt,
  readCheckedRange,
  type ZipEntry,
  ZipError,
} from './records';

const ZIP64_FIELD = 0x0001;
const ZIP64_MARKER = 0xffffffff;
/** Far more than real names, extra fields and comments take on average. */
const MAX_AVERAGE_HEADER_SIZE: ByteCount = 2048;

function findZip64Field(extra: Uint8Array): Uint8Array {
  const view = viewOf(extra);
  let index = 0;
  while (index + 4 <= extra.length) {
    const end = index + 4 + view.getUint16(index + 2, true);
    if (view.getUint16(index, true) === ZIP64_FIELD) {
      return extra.subarray(index + 4, end);
    }
    index = end;
  }
  throw new ZipError('damaged');
}

/** The ZIP64 field holds, in this order, only the values that overflowed in the header. */
function applyZip64Values(entry: ZipEntry, extra: Uint8Array): ZipEntry {
  const keys = (['size', 'compressedSize', 'offset'] as const).filter(
    key => entry[key] === ZIP64_MARKER,
  );
  if (keys.length === 0) {
    return entry;
  }
  const field = findZip64Field(extra);
  if (field.length < 8 * keys.length) {
    throw new ZipError('damaged');
  }
  const widened = { ...entry };
  keys.forEach((key, index) => {
    widened[key] = getUint64(viewOf(field), 8 * index);
  });
  return widened;
}

function readHeader(
  directory: Uint8Array,
  index: ByteCount,
): { entry: ZipEntry; end: ByteCount } {
  if (!isRecordAt(directory, index, DIRECTORY_HEADER)) {
    throw new ZipError('damaged');
  }
  const view = viewOf(directory);
  const nameIndex = index + DIRECTORY_HEADER.size;
  const extraIndex = nameIndex + view.getUint16(index + 28, true);
  const commentIndex = extraIndex + view.getUint16(index + 30, true);
  const entry: ZipEntry = {
    name: decodeName(directory.subarray(nameIndex, extraIndex)),
    encrypted: (view.getUint16(index + 8, true) & FLAG.encrypted) !== 0,
    method: view.getUint16(index + 10, true),
    crc: view.getUint32(index + 16, true),
    compressedSize: view.getUint32(index + 20, true),
    size: view.getUint32(index + 24, true),
    offset: view.getUint32(index + 42, true),
  };
  return {
    entry: applyZip64Values(
      entry,
      directory.subarray(extraIndex, commentIndex),
    ),
    end: commentIndex + view.getUint16(index + 32, true),
  };
}

/** Reads only the central directory. The entries are sorted by offset. */
export async function listZip(
  zip: RangedBytes,
  maxEntryCount: number,
): Promise<ZipEntry[]> {
  const { offset, size, entryCount } = await findDirectory(zip);
  if (entryCount > maxEntryCount) {
    throw new ZipError('tooManyEntries');
  }
  if (size > entryCount * MAX_AVERAGE_HEADER_SIZE) {
    throw new ZipError('damaged');
  }
  const directory = await readCheckedRange(zip, offset, size);
  const entries: ZipEntry[] = [];
  let index = 0;
  while (index < size) {
    const { entry, end } = readHeader(directory, index);
    entries.push(entry);
    index = end;
  }
  if (entries.length !== entryCount) {
    throw new ZipError('damaged');
  }
  return entries.sort((a, b) => a.offset - b.offset);
}
