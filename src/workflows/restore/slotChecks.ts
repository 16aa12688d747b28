import { formatSlot } from '../../music/backup';
import type { KnownSound } from '../../music/compare/isSameSound';
import type { UnitFiles } from '../../services/DeviceLink';
import { AppError } from '../../types/errors';
import type { Slot } from '../../types/ids';

// A transfer can take minutes, during which the user can sample into any slot. The app has no
// copy of such a sound, so each slot is checked again just before it is changed.

function createConflictError(slot: Slot): AppError {
  return new AppError(
    'conflict',
    `Sound ${formatSlot(slot)} changed on the sampler meanwhile, so it was left as it is.`,
  );
}

/** Uses the listing, because the metadata of a deleted sound can outlive it. */
export async function requireEmptySlot(
  files: UnitFiles,
  slot: Slot,
): Promise<void> {
  const listing = await files.listSamples();
  if (listing.some(entry => entry.slot === slot)) {
    throw createConflictError(slot);
  }
}

export async function requireSameAudio(
  files: UnitFiles,
  slot: Slot,
  expected: KnownSound | undefined,
): Promise<void> {
  const size = expected?.size ?? 0;
  const { crc } = await files.describeSample({ slot, size });
  if (crc !== expected?.crc) {
    throw createConflictError(slot);
  }
}
