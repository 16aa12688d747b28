import type { ByteCount } from '../../types/units';
import { viewOf } from '../bytes';
import type { RangedBytes } from '../rangedBytes';
import {
  END_RECORD,
  getUint64,
  isRecordAt,
  LOCAL_HEADER,
  ZIP64_END_RECORD,
  ZIP64_LOCATOR,
  ZipError,
} from './records';

const MAX_COMMENT_SIZE: ByteCount = 0xffff;
const MAX_TAIL_SIZE: ByteCount =
  ZIP64_END_RECORD.size +
  ZIP64_LOCATOR.size +
  END_RECORD.size +
  MAX_COMMENT_SIZE;

interface DirectoryLocation {
  offset: ByteCount;
  size: ByteCount;
  entryCount: number;
}

export async function hasZipSignature(file: RangedBytes): Promise<boolean> {
  return (
    file.size >= LOCAL_HEADER.size &&
    isRecordAt(await file.read(0, LOCAL_HEADER.size), 0, LOCAL_HEADER)
  );
}

/**
 * Null unless the directory ends exactly where its end record begins. This rejects a
 * signature that occurs in a comment or in a stored nested archive.
 */
function parseEndRecord(
  tail: Uint8Array,
  tailOffset: ByteCount,
  index: ByteCount,
): DirectoryLocation | null {
  const view = viewOf(tail);
  const locatorIndex = index - ZIP64_LOCATOR.size;
  let recordIndex = index;
  let location = {
    entryCount: view.getUint16(index + 10, true),
    size: view.getUint32(index + 12, true),
    offset: view.getUint32(index + 16, true),
  };
  if (isRecordAt(tail, locatorIndex, ZIP64_LOCATOR)) {
    recordIndex = getUint64(view, locatorIndex + 8) - tailOffset;
    if (!isRecordAt(tail, recordIndex, ZIP64_END_RECORD)) {
      return null;
    }
    location = {
      entryCount: getUint64(view, recordIndex + 32),
      size: getUint64(view, recordIndex + 40),
      offset: getUint64(view, recordIndex + 48),
    };
  }
  return location.offset + location.size === tailOffset + recordIndex
    ? location
    : null;
}

export async function findDirectory(
  zip: RangedBytes,
): Promise<DirectoryLocation> {
  if (zip.size < END_RECORD.size) {
    throw new ZipError('notZip');
  }
  const tailOffset = Math.max(0, zip.size - MAX_TAIL_SIZE);
  const tail = await zip.read(tailOffset, zip.size - tailOffset);
  const lastIndex = tail.length - END_RECORD.size;
  for (let index = lastIndex; index >= 0; index--) {
    const location =
      isRecordAt(tail, index, END_RECORD) &&
      parseEndRecord(tail, tailOffset, index);
    if (location) {
      return location;
    }
  }
  if (isRecordAt(tail, lastIndex, END_RECORD)) {
    throw new ZipError('damaged');
  }
  throw new ZipError((await hasZipSignature(zip)) ? 'incomplete' : 'notZip');
}
