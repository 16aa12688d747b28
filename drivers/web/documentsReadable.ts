import type { ReadableFile } from '../../src/services/FileStore';
import { failingAs } from '../../src/text/storageErrors';
import type { ByteCount } from '../../src/types/units';

/** Each read is a round trip to the browser process, so small reads are served from a larger one. */
const MAX_CACHED_READ_SIZE: ByteCount = 16 * 1024;
const READ_AHEAD_SIZE: ByteCount = 64 * 1024;

export function toReadableFile(file: File): ReadableFile {
  let cache = new ArrayBuffer(0);
  let cacheOffset: ByteCount = 0;

  async function readRange(
    offset: ByteCount,
    length: ByteCount,
  ): Promise<ArrayBuffer> {
    if (length > MAX_CACHED_READ_SIZE) {
      return file.slice(offset, offset + length).arrayBuffer();
    }
    const isCached =
      offset >= cacheOffset &&
      offset + length <= cacheOffset + cache.byteLength;
    if (!isCached) {
      cache = await file.slice(offset, offset + READ_AHEAD_SIZE).arrayBuffer();
      cacheOffset = offset;
    }
    const start = offset - cacheOffset;
    return cache.slice(start, start + length);
  }

  return {
    name: file.name,
    size: file.size,
    read: (offset, length) =>
      failingAs(
        'document',
        async () => new Uint8Array(await readRange(offset, length)),
      ),
  };
}
