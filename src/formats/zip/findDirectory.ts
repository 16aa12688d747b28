import type { ByteCount } from '../../types/units';
import { viewOf } from '../bytes';
import type { RangedBytes } from './rangedBytes';
import {
  END_RECORD,
  getUint64,
  isRecordAt,
  LOCAL_HEADER,
  ZIP64_END_RECORD,
  ZIP64_LOCATOR,
  ZipFault,
} from './records';

const LONGEST_COMMENT: ByteCount = 0xffff;
const LONGEST_TAIL: ByteCount =
  ZIP64_END_RECORD.size +
  ZIP64_LOCATOR.size +
  END_RECORD.size +
  LONGEST_COMMENT;

export interface DirectoryPlace {
  offset: ByteCount;
  size: ByteCount;
  count: number;
}

export async function beginsAsZip(file: RangedBytes): Promise<boolean> {
  return (
    file.size >= LOCAL_HEADER.size &&
    isRecordAt(await file.read(0, LOCAL_HEADER.size), 0, LOCAL_HEADER)
  );
}

/**
 * Null unless the directory ends right where its end record begins. That tells the real
 * record from one in a comment, or in an archive stored inside this one.
 */
function placeStatedAt(
  tail: Uint8Array,
  tailOffset: ByteCount,
  at: ByteCount,
): DirectoryPlace | null {
  const view = viewOf(tail);
  const locatorAt = at - ZIP64_LOCATOR.size;
  let recordAt = at;
  let place = {
    count: view.getUint16(at + 10, true),
    size: view.getUint32(at + 12, true),
    offset: view.getUint32(at + 16, true),
  };
  if (isRecordAt(tail, locatorAt, ZIP64_LOCATOR)) {
    recordAt = getUint64(view, locatorAt + 8) - tailOffset;
    if (!isRecordAt(tail, recordAt, ZIP64_END_RECORD)) {
      return null;
    }
    place = {
      count: getUint64(view, recordAt + 32),
      size: getUint64(view, recordAt + 40),
      offset: getUint64(view, recordAt + 48),
    };
  }
  return place.offset + place.size === tailOffset + recordAt ? place : null;
}

export async function findDirectory(zip: RangedBytes): Promise<DirectoryPlace> {
  if (zip.size < END_RECORD.size) {
    throw new ZipFault('notZip');
  }
  const tailOffset = Math.max(0, zip.size - LONGEST_TAIL);
  const tail = await zip.read(tailOffset, zip.size - tailOffset);
  const lastAt = tail.length - END_RECORD.size;
  for (let at = lastAt; at >= 0; at--) {
    const place =
      isRecordAt(tail, at, END_RECORD) && placeStatedAt(tail, tailOffset, at);
    if (place) {
      return place;
    }
  }
  if (isRecordAt(tail, lastAt, END_RECORD)) {
    throw new ZipFault('damaged');
  }
  throw new ZipFault((await beginsAsZip(zip)) ? 'incomplete' : 'notZip');
}
