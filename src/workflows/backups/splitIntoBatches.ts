import type { ByteCount } from '../../types/units';

const MAX_BATCH_LENGTH = 24;
const MAX_BATCH_SIZE: ByteCount = 1e6;

/** Enough to overlap reading, compression, hashing and writing. This bounds the memory in use. */
export const CONCURRENT_BATCH_COUNT = 6;

/** Splits `files` into consecutive batches. A file over `MAX_BATCH_SIZE` is a batch by itself. */
export function splitIntoBatches<File extends { size: ByteCount }>(
  files: readonly File[],
): File[][] {
  const batches: File[][] = [];
  let batch: File[] = [];
  let batchSize: ByteCount = Infinity;
  for (const file of files) {
    if (
      batch.length === MAX_BATCH_LENGTH ||
      batchSize + file.size > MAX_BATCH_SIZE
    ) {
      batch = [];
      batchSize = 0;
      batches.push(batch);
    }
    batch.push(file);
    batchSize += file.size;
  }
  return batches;
}
