import { computePeaks } from '../../music/peaks';
import type { ContentStore } from '../../storage/ContentStore';
import { BoundedCache } from '../../types/BoundedCache';
import type { ContentId } from '../../types/ids';
import { SerialQueue } from '../../types/SerialQueue';
import type { ByteCount } from '../../types/units';
import { throwIfCancelled } from '../../types/work';

const PEAK_COUNT = 128;
/** Holds the peaks of two full units. */
const CACHE_SIZE: ByteCount = 1024 * 1024;

// A content id is a hash of the audio, so an entry never becomes stale.
const cache = new BoundedCache<ContentId, Float32Array>(CACHE_SIZE);
// One read at a time, so that rows that have scrolled out of view are cancelled before theirs.
const readQueue = new SerialQueue();

export function getCachedPeaks(id: ContentId): Float32Array | null {
  return cache.get(id) ?? null;
}

/** The thumbnail peaks of stored PCM. */
export function loadPeaks(
  content: ContentStore,
  id: ContentId,
  signal?: AbortSignal,
): Promise<Float32Array> {
  return readQueue.enqueue(async () => {
    throwIfCancelled(signal);
    const peaks =
      cache.get(id) ?? computePeaks(await content.get(id), PEAK_COUNT);
    cache.set(id, peaks, peaks.byteLength);
    return peaks;
  });
}
