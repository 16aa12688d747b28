import { CONTENT_DIRECTORY } from '../../services/FileStore';
import { BOUNCE_DIRECTORY } from '../../storage/BounceStore';
import { TABLE_NAMES, type TableName } from '../../storage/schema';
import { AppError } from '../../types/errors';
import { sumSizes } from '../../types/numbers';
import type { ByteCount } from '../../types/units';
import type { Context } from '../Context';

const CACHE_TABLE: TableName = 'unit_sounds';

export interface StorageUsage {
  totalBytes: ByteCount;
  /** Content files other than `cacheBytes`. */
  libraryBytes: ByteCount;
  bounceBytes: ByteCount;
  /** Content files that only the sound cache refers to. */
  cacheBytes: ByteCount;
  freeBytes: ByteCount;
}

export async function measureStorageUsage({
  records,
  services: { files },
}: Context): Promise<StorageUsage> {
  const cachedIds = await records.listReferencedContents([CACHE_TABLE]);
  const libraryIds = await records.listReferencedContents(
    TABLE_NAMES.filter(name => name !== CACHE_TABLE),
  );
  const contentFiles = await files.list(CONTENT_DIRECTORY);
  const contentBytes = sumSizes(contentFiles);
  const cacheBytes = sumSizes(
    contentFiles.filter(
      ({ name }) => cachedIds.has(name) && !libraryIds.has(name),
    ),
  );
  const bounceBytes = sumSizes(await files.list(BOUNCE_DIRECTORY));
  return {
    totalBytes: contentBytes + bounceBytes,
    libraryBytes: contentBytes - cacheBytes,
    bounceBytes,
    cacheBytes,
    freeBytes: await files.freeSpace(),
  };
}

/** Removes cached PCM, except files that another record or the upload queue refers to. */
export async function clearSoundCache({
  content,
  jobs,
  soundCache,
}: Context): Promise<void> {
  const evictedIds = await soundCache.evictAudio();
  // A running job may hold a content id that no record has yet.
  if (jobs.isBusy()) {
    throw new AppError(
      'storage',
      'Padloft is busy, so it will free the space at its next start.',
    );
  }
  await content.sweepWhileIdle(evictedIds);
}
