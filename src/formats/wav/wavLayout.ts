import type { ByteCount } from '../../types/units';
import type { ChunkHeader } from '../pcm/chunkHeaders';
import { tagAt } from '../pcm/chunks';
import { damagedWav } from './sampleFormat';

interface WavLayout {
  formatChunk: ChunkHeader;
  dataChunk: ChunkHeader;
}

export function isWav(bytes: Uint8Array): boolean {
  return (
    ['RIFF', 'RF64'].includes(tagAt(bytes, 0)) && tagAt(bytes, 8) === 'WAVE'
  );
}

/** Selects the first `fmt ` and `data` chunks among a file's top-level `headers`. */
export function findWavLayout(
  headers: Iterable<ChunkHeader>,
  fileSize: ByteCount,
): WavLayout {
  let formatChunk: ChunkHeader | undefined;
  let dataChunk: ChunkHeader | undefined;
  let lastChunk: ChunkHeader | undefined;
  for (const header of headers) {
    if (header.id === 'fmt ') {
      formatChunk ??= header;
    } else if (header.id === 'data') {
      dataChunk ??= header;
    }
    lastChunk = header;
  }
  if (!formatChunk || !dataChunk) {
    throw damagedWav();
  }
  // An interrupted recorder leaves a size of 0 before its samples.
  const isUnfinished = dataChunk.size === 0 && dataChunk === lastChunk;
  const size = isUnfinished ? fileSize - dataChunk.offset : dataChunk.size;
  return { formatChunk, dataChunk: { ...dataChunk, size } };
}
