import {
  inheritsStaleSettings,
  listFreeSlots,
  selectFreeSlots,
} from '../../music/samples/freeSlots';
import type { SoundInfo } from '../../music/sound';
import { count } from '../../text/quantities';
import { AppError } from '../../types/errors';
import type { ProjectNumber, Slot } from '../../types/ids';
import {
  createVisitReader,
  readSnapshot,
  type UnitSnapshot,
} from '../backups/readUnitContents';
import type { Context } from '../Context';
import type { Job } from '../jobs/Job';
import type { UnitVisit } from '../unit/UnitVisit';

/** Reads all nine projects and the list of sounds, and metadata only for `tunedProjects`. Playback stops. */
export function scanSlots(
  context: Context,
  visit: UnitVisit,
  job: Job,
  tunedProjects: readonly ProjectNumber[] = [],
): Promise<UnitSnapshot> {
  return readSnapshot(context, createVisitReader(visit, job), {
    ...job.part(0, 1, 'Looking for free slots'),
    candidates: { sounds: {} },
    tunedProjects,
  });
}

/**
 * Returns a free slot for each of `sounds`, in order from `firstSlot`. A slot whose stale settings
 * the sound would inherit is skipped while others remain. Throws if `unit` has too few free slots.
 */
export async function allocateSlots(
  { files }: UnitVisit,
  unit: UnitSnapshot,
  firstSlot: Slot,
  sounds: readonly SoundInfo[],
): Promise<Slot[]> {
  const freeSlots = listFreeSlots(unit);
  let spareSlotCount = freeSlots.length - sounds.length;
  if (spareSlotCount < 0) {
    throw new AppError(
      'limit',
      `This needs ${count(sounds.length, 'free slot')}, and the sampler has ${freeSlots.length}. Nothing was written. Delete some unused sounds and try again.`,
    );
  }
  const slots: Slot[] = [];
  for (const slot of selectFreeSlots(freeSlots, firstSlot, freeSlots.length)) {
    if (slots.length === sounds.length) {
      break;
    }
    const { settings } = sounds[slots.length];
    const staleSettings = await files.readStaleSettings(slot);
    if (spareSlotCount > 0 && inheritsStaleSettings(settings, staleSettings)) {
      spareSlotCount -= 1;
    } else {
      slots.push(slot);
    }
  }
  return slots;
}
