import type { ReadableFile } from '../../src/services/FileStore';
import { failingAs } from '../../src/text/storageErrors';

export function toReadableFile(file: File): ReadableFile {
  return {
    name: file.name,
    size: file.size,
    read: (offset, length) =>
      failingAs('document', async () => {
        const range = file.slice(offset, offset + length);
        return new Uint8Array(await range.arrayBuffer());
      }),
  };
}
