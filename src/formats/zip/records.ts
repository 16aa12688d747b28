import { strFromU8 } from 'fflate';
import type { ByteCount } from '../../types/units';
import { viewOf } from '../bytes';
import type { RangedBytes } from '../rangedBytes';

interface RecordKind {
  signature: number;
  /** The size of the fixed-length part. */
  size: ByteCount;
}

export const LOCAL_HEADER: RecordKind = { signature: 0x04034b50, size: 30 };
export const DIRECTORY_HEADER: RecordKind = { signature: 0x02014b50, size: 46 };
export const END_RECORD: RecordKind = { signature: 0x06054b50, size: 22 };
export const ZIP64_END_RECORD: RecordKind = { signature: 0x06064b50, size: 56 };
export const ZIP64_LOCATOR: RecordKind = { signature: 0x07064b50, size: 20 };

export const METHOD = { stored: 0, deflated: 8 };
export const FLAG = { encrypted: 0x1, descriptor: 0x8, utf8: 0x800 };

export interface ZipEntry {
  /** With forward slashes. */
  name: string;
  method: number;
  encrypted: boolean;
  crc: number;
  compressedSize: ByteCount;
  size: ByteCount;
  /** The offset of the local header. */
  offset: ByteCount;
}

export type ZipErrorReason =
  | 'notZip'
  | 'incomplete'
  | 'damaged'
  | 'encrypted'
  | 'unknownMethod'
  | 'tooManyEntries';

/** A malformed or unsupported archive, as opposed to an I/O failure. */
export class ZipError extends Error {
  readonly reason: ZipErrorReason;

  constructor(reason: ZipErrorReason) {
    super(reason);
    this.name = 'ZipError';
    this.reason = reason;
  }
}

export function isRecordAt(
  bytes: Uint8Array,
  offset: ByteCount,
  { signature, size }: RecordKind,
): boolean {
  return (
    bytes[offset] === (signature & 0xff) &&
    offset + size <= bytes.length &&
    viewOf(bytes).getUint32(offset, true) === signature
  );
}

export function getUint64(view: DataView, offset: ByteCount): number {
  return (
    view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32
  );
}

/** Bounds-checks a range that came from the archive itself. */
export async function readCheckedRange(
  zip: RangedBytes,
  offset: ByteCount,
  length: ByteCount,
): Promise<Uint8Array> {
  if (offset + length > zip.size) {
    throw new ZipError('damaged');
  }
  return length === 0 ? new Uint8Array(0) : zip.read(offset, length);
}

const NON_ASCII = /[\x80-\xff]/;
const UTF8 =
  /^(?:[^\x80-\xff]|[\xc2-\xdf][\x80-\xbf]|[\xe0-\xef][\x80-\xbf]{2}|[\xf0-\xf4][\x80-\xbf]{3})*$/;

export function decodeName(bytes: Uint8Array): string {
  // macOS writes UTF-8 without setting the UTF-8 flag, so the flag is ignored.
  const latin1 = strFromU8(bytes, true);
  const isUtf8 = NON_ASCII.test(latin1) && UTF8.test(latin1);
  const name = isUtf8 ? strFromU8(bytes) : latin1;
  // Some Windows programs use a backslash as the path separator.
  return name.includes('/') ? name : name.replace(/\\/g, '/');
}
