import { Deflate, strToU8 } from 'fflate';
import type { ByteCount } from '../../types/units';
import type { Steps } from '../../types/work';
import { crcOf, joinBytes } from '../bytes';
import { type Field, littleEndian, u16, u32 } from './fields';
import {
  DIRECTORY_HEADER,
  END_RECORD,
  FLAG,
  LOCAL_HEADER,
  METHOD,
} from './records';
import { dosTime, timeFields } from './timestamps';

const VERSION = u16(20);
const FIRST_DISK = u16(0);
const NO_COMMENT = u16(0);
const NO_ATTRIBUTES = [u16(0), u32(0)];
const NOT_KNOWN_YET = [u32(0), u32(0), u32(0)];
const STEP_SIZE: ByteCount = 16384;

function* deflate(
  content: Uint8Array,
): Steps<{ packed: Uint8Array; crc: number }> {
  const pieces: Uint8Array[] = [];
  const stream = new Deflate(piece => pieces.push(piece));
  let crc = 0;
  for (let at = 0; at < content.length; at += STEP_SIZE) {
    const bite = content.subarray(at, at + STEP_SIZE);
    stream.push(bite);
    crc = crcOf(bite, crc);
    yield at / content.length;
  }
  stream.push(new Uint8Array(0), true);
  return { packed: joinBytes(pieces), crc };
}

/**
 * Makes an archive as pieces to append to a file, in the official tool's layout: every entry
 * deflated, with its CRC and sizes after it in a descriptor that has no signature.
 */
export class ZipWriter {
  private readonly directory: Uint8Array[] = [];
  private written: ByteCount = 0;

  constructor(private readonly time: Date) {}

  *add(name: string, content: Uint8Array): Steps<Uint8Array> {
    const { packed, crc } = yield* deflate(content);
    const nameBytes = strToU8(name);
    const extra = timeFields(this.time);
    const descriptor = [u32(crc), u32(packed.length), u32(content.length)];
    const describe = (crcAndSizes: Field[]): Field[] => [
      VERSION,
      u16(FLAG.descriptor | FLAG.utf8),
      u16(METHOD.deflated),
      u32(dosTime(this.time)),
      ...crcAndSizes,
      u16(nameBytes.length),
      u16(extra.length),
    ];
    const header = (fields: Field[]): Uint8Array =>
      joinBytes([littleEndian(fields), nameBytes, extra]);

    this.directory.push(
      header([
        u32(DIRECTORY_HEADER.signature),
        VERSION,
        ...describe(descriptor),
        NO_COMMENT,
        FIRST_DISK,
        ...NO_ATTRIBUTES,
        u32(this.written),
      ]),
    );
    const piece = joinBytes([
      header([u32(LOCAL_HEADER.signature), ...describe(NOT_KNOWN_YET)]),
      packed,
      littleEndian(descriptor),
    ]);
    this.written += piece.length;
    return piece;
  }

  /** The last piece. */
  finish(): Uint8Array {
    const directory = joinBytes(this.directory);
    const count = u16(this.directory.length);
    const end = littleEndian([
      u32(END_RECORD.signature),
      FIRST_DISK,
      FIRST_DISK,
      count,
      count,
      u32(directory.length),
      u32(this.written),
      NO_COMMENT,
    ]);
    return joinBytes([directory, end]);
  }
}
