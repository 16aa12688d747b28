import type { ReadableFile } from '../../src/services/FileStore';
import { failingAs } from '../../src/text/storageErrors';
import type { ByteCount } from '../../src/types/units';
import { releaseArrays } from './releaseArrays';
import { streamBlobRange } from './streamBlobRange';

const MIN_READ_AHEAD: ByteCount = 64 * 1024;
const MAX_READ_AHEAD: ByteCount = 1024 * 1024;

/**
 * Each read of a `File` is a round trip to the browser process, so reads are served from a cache.
 * Its size doubles for as long as they are sequential.
 */
export function toReadableFile(file: File): ReadableFile {
  let cache: Uint8Array = new Uint8Array(0);
  let cacheOffset: ByteCount = 0;

  async function readUncached(
    offset: ByteCount,
    length: ByteCount,
  ): Promise<Uint8Array> {
    const blob = file.slice(offset, offset + length);
    return new Uint8Array(await blob.arrayBuffer());
  }

  async function readRange(
    offset: ByteCount,
    length: ByteCount,
  ): Promise<Uint8Array> {
    const start = offset - cacheOffset;
    if (start >= 0 && start + length <= cache.length) {
      return cache.slice(start, start + length);
    }
    // The cache could not serve a second read of this length.
    if (length > MAX_READ_AHEAD / 2) {
      return readUncached(offset, length);
    }
    const isSequential = start >= 0 && start <= 2 * cache.length;
    const readAhead = isSequential
      ? Math.min(2 * cache.length, MAX_READ_AHEAD)
      : 0;
    const bytes = await readUncached(
      offset,
      Math.max(length, readAhead, MIN_READ_AHEAD),
    );
    releaseArrays([cache]);
    cache = bytes;
    cacheOffset = offset;
    return cache.slice(0, length);
  }

  return {
    name: file.name,
    size: file.size,
    read: (offset, length) =>
      failingAs('document', () => readRange(offset, length)),
    streamRange: (range, onChunk) =>
      failingAs('document', () => streamBlobRange(file, range, onChunk)),
  };
}
