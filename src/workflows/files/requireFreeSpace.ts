import type { FileStore } from '../../services/FileStore';
import { formatSize } from '../../text/quantities';
import { AppError } from '../../types/errors';
import type { ByteCount } from '../../types/units';

/** Left free, so that staged edits and other records can still be saved. */
const RESERVED_SIZE: ByteCount = 20_000_000;

export async function requireFreeSpace(
  files: Pick<FileStore, 'freeSpace'>,
  requiredSize: ByteCount,
): Promise<void> {
  const shortfall = requiredSize + RESERVED_SIZE - (await files.freeSpace());
  if (shortfall > 0) {
    throw new AppError(
      'storage',
      `This needs about ${formatSize(requiredSize)} of storage on this phone or computer. Free ${formatSize(shortfall)} more, perhaps by deleting old bounces, and try again.`,
    );
  }
}
