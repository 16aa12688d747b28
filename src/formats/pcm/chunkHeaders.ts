import type { ByteCount } from '../../types/units';
import { viewOf } from '../bytes';
import type { RangedBytes } from '../rangedBytes';
import { beginsChunk, CHUNK_HEADER_SIZE, tagAt } from './chunks';

export const FILE_HEADER_SIZE: ByteCount = 12;
/** Bounds the reads for a corrupt file. Real files have about a dozen chunks. */
const MAX_CHUNK_COUNT = 256;
const MAX_METADATA_SIZE: ByteCount = 65536;

export interface ChunkHeader {
  id: string;
  /** The file offset of the body. */
  offset: ByteCount;
  /** Less than the declared size if the file is truncated. */
  size: ByteCount;
}

/** Lists the top-level chunks of a RIFF or IFF file without reading their bodies. */
export async function readChunkHeaders(
  file: RangedBytes,
  byteOrder: 'little' | 'big',
): Promise<ChunkHeader[]> {
  const headers: ChunkHeader[] = [];
  let position = FILE_HEADER_SIZE;
  let mayBePadded = false;
  while (position < file.size && headers.length < MAX_CHUNK_COUNT) {
    const bytes = await file.read(
      position,
      Math.min(CHUNK_HEADER_SIZE + 1, file.size - position),
    );
    // Some writers omit the padding byte after a chunk of odd size.
    const padding: number = mayBePadded && !beginsChunk(bytes, 0) ? 1 : 0;
    if (!beginsChunk(bytes, padding)) {
      break;
    }
    const offset = position + padding + CHUNK_HEADER_SIZE;
    const size = Math.min(
      viewOf(bytes).getUint32(padding + 4, byteOrder === 'little'),
      file.size - offset,
    );
    headers.push({ id: tagAt(bytes, padding), offset, size });
    position = offset + size;
    mayBePadded = size % 2 === 1;
  }
  return headers;
}

export function readMetadataChunk(
  file: RangedBytes,
  { offset, size }: ChunkHeader,
): Promise<Uint8Array> {
  return file.read(offset, Math.min(size, MAX_METADATA_SIZE));
}
