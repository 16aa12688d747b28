import type { StoredSound } from '../../storage/SoundStore';
import { hasCode } from '../../types/errors';
import type { Slot } from '../../types/ids';
import type { Context } from '../Context';
import type { Job } from '../jobs/Job';
import type { SoundSource } from './SoundCache';

/** Retries once after a CRC mismatch, which a transient cable error can cause. */
export async function downloadWithRetry(
  { soundCache }: Context,
  source: SoundSource,
  slot: Slot,
  { onProgress }: Job,
): Promise<StoredSound> {
  // No signal: a cancelled transfer runs to its end anyway, and its result is worth keeping.
  try {
    return await soundCache.download(source, slot, { onProgress });
  } catch (error) {
    if (!hasCode(error, 'damagedSound')) {
      throw error;
    }
    return soundCache.download(source, slot, { onProgress });
  }
}
