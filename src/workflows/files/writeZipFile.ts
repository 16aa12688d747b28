import { strToU8, Zip, ZipPassThrough } from 'fflate';
import type {
  FileStore,
  FileWriter,
  ReadableFile,
} from '../../services/FileStore';
import { AppError } from '../../types/errors';
import { sumSizes } from '../../types/numbers';
import type { ByteCount } from '../../types/units';
import { throwIfCancelled } from '../../types/work';
import { requireFreeSpace } from './requireFreeSpace';
import type { Job } from '../jobs/Job';
import { writeAndClose } from './writeAndClose';

const CHUNK_SIZE: ByteCount = 2 ** 19;
/** fflate writes no ZIP64 records. The margin below 4 GiB is for headers. */
const MAX_ARCHIVE_SIZE: ByteCount = 4_200_000_000;

export function createTextEntry(name: string, text: string): ReadableFile {
  const bytes = strToU8(text);
  return {
    name,
    size: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}

async function appendEntries(
  writer: FileWriter,
  entries: readonly ReadableFile[],
  job: Job,
): Promise<void> {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    pendingChunks.push(chunk);
  });
  const flushChunks = async (): Promise<void> => {
    for (const chunk of pendingChunks.splice(0)) {
      await writer.append(chunk);
    }
  };

  const totalSize = sumSizes(entries);
  let writtenSize = 0;
  for (const entry of entries) {
    await job.checkpoint();
    const zipEntry = new ZipPassThrough(entry.name);
    zip.add(zipEntry);
    for (let offset = 0; offset < entry.size; offset += CHUNK_SIZE) {
      throwIfCancelled(job.signal);
      const chunk = await entry.read(offset, CHUNK_SIZE);
      zipEntry.push(chunk);
      await flushChunks();
      writtenSize += chunk.length;
      job.onProgress(writtenSize / totalSize);
    }
    zipEntry.push(new Uint8Array(0), true);
  }
  zip.end();
  await flushChunks();
}

/**
 * Streams `entries` into an uncompressed ZIP file at `path`, each under its `name`.
 * `ZipWriter` is unsuitable here, because it deflates each entry and holds it in memory.
 */
export async function writeZipFile(
  files: FileStore,
  path: string,
  entries: readonly ReadableFile[],
  job: Job,
): Promise<void> {
  if (sumSizes(entries) > MAX_ARCHIVE_SIZE) {
    throw new AppError(
      'limit',
      'One file can hold up to 4.2 GB. Share one group at a time, or as M4A.',
    );
  }
  await requireFreeSpace(files, sumSizes(entries));
  const writer = await files.create(path);
  await writeAndClose(writer, () => appendEntries(writer, entries, job));
}
