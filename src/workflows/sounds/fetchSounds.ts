import { formatSlot } from '../../music/backup';
import type { ListedSound } from '../../services/DeviceLink';
import type { StoredSound } from '../../storage/SoundStore';
import { AppError, hasCode } from '../../types/errors';
import type { Slot } from '../../types/ids';
import type { Context } from '../Context';
import type { Job } from '../jobs/Job';
import { downloadWithRetry } from './downloadWithRetry';
import type { SoundSource } from './SoundCache';

interface FetchedSounds {
  /** In slot order. */
  sounds: StoredSound[];
  unreadableSlots: Slot[];
}

async function fetchIntactSound(
  context: Context,
  source: SoundSource,
  entry: ListedSound,
  job: Job,
): Promise<StoredSound> {
  const { slot, info, content } = await context.soundCache.describe(
    source,
    entry,
  );
  return content && (await context.content.isIntact(content))
    ? { slot, info, content }
    : downloadWithRetry(context, source, slot, job);
}

/** Makes the app hold a verified copy of each sound in `slots`. Throws if all of them are empty. */
export async function fetchSounds(
  context: Context,
  source: SoundSource,
  slots: readonly Slot[],
  job: Job,
): Promise<FetchedSounds> {
  const listing = await context.soundCache.list(source);
  const entries = listing.filter(({ slot }) => slots.includes(slot));
  if (entries.length === 0) {
    throw new AppError(
      'conflict',
      'Those sounds are no longer on the sampler.',
    );
  }
  const fetched: FetchedSounds = { sounds: [], unreadableSlots: [] };
  for (const [index, entry] of entries.entries()) {
    await job.checkpoint();
    const soundJob = job.part(
      index / entries.length,
      (index + 1) / entries.length,
      `Copying sound ${index + 1} of ${entries.length}`,
    );
    try {
      fetched.sounds.push(
        await fetchIntactSound(context, source, entry, soundJob),
      );
    } catch (error) {
      if (!hasCode(error, 'damagedSound') && !hasCode(error, 'refused')) {
        throw error;
      }
      fetched.unreadableSlots.push(entry.slot);
    }
  }
  return fetched;
}

export function requireAllSounds({
  sounds,
  unreadableSlots,
}: FetchedSounds): StoredSound[] {
  if (unreadableSlots.length > 0) {
    throw new AppError(
      'damagedSound',
      `Sound ${formatSlot(unreadableSlots[0])} could not be read from the sampler. Nothing has changed. Leave it out and try again.`,
    );
  }
  return sounds;
}
