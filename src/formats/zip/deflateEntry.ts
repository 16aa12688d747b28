import { Deflate } from 'fflate';
import type { ByteCount } from '../../types/units';
import type { Steps } from '../../types/work';
import { crcOf, joinBytes } from '../bytes';

const CHUNK_SIZE: ByteCount = 16384;

export interface DeflatedEntry {
  compressed: Uint8Array;
  /** The CRC-32 and size of the uncompressed content. */
  crc: number;
  size: ByteCount;
}

export function* deflateEntry(content: Uint8Array): Steps<DeflatedEntry> {
  const outputChunks: Uint8Array[] = [];
  const stream = new Deflate(chunk => outputChunks.push(chunk));
  let crc = 0;
  for (let offset = 0; offset < content.length; offset += CHUNK_SIZE) {
    const chunk = content.subarray(offset, offset + CHUNK_SIZE);
    stream.push(chunk);
    crc = crcOf(chunk, crc);
    yield offset / content.length;
  }
  stream.push(new Uint8Array(0), true);
  return { compressed: joinBytes(outputChunks), crc, size: content.length };
}
