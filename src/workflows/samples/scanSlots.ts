import { listFreeSlots, selectFreeSlots } from '../../music/samples/freeSlots';
import { count } from '../../text/quantities';
import { AppError } from '../../types/errors';
import type { Slot } from '../../types/ids';
import {
  createVisitReader,
  readSnapshot,
  type UnitSnapshot,
} from '../backups/readUnitContents';
import type { Context } from '../Context';
import type { Job } from '../jobs/Job';
import type { UnitVisit } from '../unit/UnitVisit';

/** Reads all nine projects and the list of sounds, but no sound's metadata. Playback stops. */
export function scanSlots(
  context: Context,
  visit: UnitVisit,
  job: Job,
): Promise<UnitSnapshot> {
  return readSnapshot(context, createVisitReader(visit, job), {
    ...job.part(0, 1, 'Looking for free slots'),
    candidates: { sounds: {} },
  });
}

/** Returns `slotCount` free slots from `firstSlot` on. Throws if `unit` has fewer. */
export function allocateSlots(
  unit: UnitSnapshot,
  firstSlot: Slot,
  slotCount: number,
): Slot[] {
  const slots = selectFreeSlots(listFreeSlots(unit), firstSlot, slotCount);
  if (slots.length < slotCount) {
    throw new AppError(
      'limit',
      `This needs ${count(slotCount, 'free slot')}, and the sampler has ${slots.length}. Nothing was written. Delete some unused sounds and try again.`,
    );
  }
  return slots;
}
