import { strFromU8, strToU8 } from 'fflate';
import type { ByteCount } from '../../types/units';
import { joinBytes, viewOf } from '../bytes';

export const CHUNK_HEADER_SIZE: ByteCount = 8;

export interface Chunk {
  id: string;
  /** Where the body begins, in the bytes that were walked. */
  start: ByteCount;
  /** Shorter than the header says if the file ends early. */
  body: Uint8Array;
}

export function tagAt(bytes: Uint8Array, offset: ByteCount): string {
  return strFromU8(bytes.subarray(offset, offset + 4), true);
}

export function beginsChunk(bytes: Uint8Array, offset: ByteCount): boolean {
  return (
    offset + CHUNK_HEADER_SIZE <= bytes.length &&
    /^[!-~][ -~]{3}$/.test(tagAt(bytes, offset))
  );
}

/** Walks to the end of the bytes, or to the first thing that is no chunk. */
export function* chunksOf(
  bytes: Uint8Array,
  from: ByteCount,
): Generator<Chunk> {
  const view = viewOf(bytes);
  let offset = from;
  while (beginsChunk(bytes, offset)) {
    const size = view.getUint32(offset + 4, true);
    const start = offset + CHUNK_HEADER_SIZE;
    const end = start + size;
    yield { id: tagAt(bytes, offset), start, body: bytes.subarray(start, end) };
    // An odd chunk is followed by a byte of padding, which some programs leave out.
    const padded = size % 2 === 1 && !beginsChunk(bytes, end);
    offset = padded ? end + 1 : end;
  }
}

export function chunkHeader(id: string, size: ByteCount): Uint8Array {
  const header = new Uint8Array(CHUNK_HEADER_SIZE);
  header.set(strToU8(id));
  viewOf(header).setUint32(4, size, true);
  return header;
}

/** The body must be of even length. */
export function makeChunk(id: string, body: Uint8Array): Uint8Array {
  return joinBytes([chunkHeader(id, body.length), body]);
}
