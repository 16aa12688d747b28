import { strToU8 } from 'fflate';
import type { ByteCount } from '../../types/units';
import { joinBytes } from '../bytes';
import type { DeflatedEntry } from './deflateEntry';
import { encodeFields, type Field, u16, u32 } from './fields';
import {
  DIRECTORY_HEADER,
  END_RECORD,
  FLAG,
  LOCAL_HEADER,
  METHOD,
} from './records';
import { encodeDosTime, encodeTimeFields } from './timestamps';

const VERSION = u16(20);
const FIRST_DISK = u16(0);
const NO_COMMENT = u16(0);
const NO_ATTRIBUTES = [u16(0), u32(0)];
const EMPTY_DESCRIPTOR = [u32(0), u32(0), u32(0)];

/**
 * Produces an archive as chunks to append to a file, in the official tool's layout: every entry
 * is deflated, and followed by a data descriptor without a signature.
 */
export class ZipWriter {
  private readonly directory: Uint8Array[] = [];
  private offset: ByteCount = 0;

  constructor(private readonly time: Date) {}

  /** Returns the entry's local header, data and descriptor. */
  addEntry(name: string, { compressed, crc, size }: DeflatedEntry): Uint8Array {
    const nameBytes = strToU8(name);
    const extra = encodeTimeFields(this.time);
    const descriptor = [u32(crc), u32(compressed.length), u32(size)];
    const getCommonFields = (crcAndSizes: Field[]): Field[] => [
      VERSION,
      u16(FLAG.descriptor | FLAG.utf8),
      u16(METHOD.deflated),
      u32(encodeDosTime(this.time)),
      ...crcAndSizes,
      u16(nameBytes.length),
      u16(extra.length),
    ];
    const encodeHeader = (fields: Field[]): Uint8Array =>
      joinBytes([encodeFields(fields), nameBytes, extra]);

    this.directory.push(
      encodeHeader([
        u32(DIRECTORY_HEADER.signature),
        VERSION,
        ...getCommonFields(descriptor),
        NO_COMMENT,
        FIRST_DISK,
        ...NO_ATTRIBUTES,
        u32(this.offset),
      ]),
    );
    const chunk = joinBytes([
      encodeHeader([
        u32(LOCAL_HEADER.signature),
        ...getCommonFields(EMPTY_DESCRIPTOR),
      ]),
      compressed,
      encodeFields(descriptor),
    ]);
    this.offset += chunk.length;
    return chunk;
  }

  /** Returns the central directory and the end record. */
  finish(): Uint8Array {
    const directory = joinBytes(this.directory);
    const entryCount = u16(this.directory.length);
    const endRecord = encodeFields([
      u32(END_RECORD.signature),
      FIRST_DISK,
      FIRST_DISK,
      entryCount,
      entryCount,
      u32(directory.length),
      u32(this.offset),
      NO_COMMENT,
    ]);
    return joinBytes([directory, endRecord]);
  }
}
