import type { SoundSettings } from '../../music/sound';
import type { UnitFiles } from '../../services/DeviceLink';
import { hasCode } from '../../types/errors';
import type { Slot } from '../../types/ids';

/** Resolves false if `write` leaves the sound in `slot` without some of its settings. */
async function hasTakenSettings(
  files: UnitFiles,
  slot: Slot,
  write: Promise<void>,
): Promise<boolean> {
  try {
    await write;
    return true;
  } catch (error) {
    // The link deletes a sound whose audio fails verification.
    if (
      hasCode(error, 'notVerified') &&
      (await files.listSamples()).some(entry => entry.slot === slot)
    ) {
      return false;
    }
    throw error;
  }
}

/**
 * Awaits `write`, and sends `settings` once more if the unit did not take them. Resolves false if
 * it rejects them again: that would fail every retry, so it must not block the remaining sounds.
 */
export async function awaitSoundWrite(
  files: UnitFiles,
  slot: Slot,
  settings: SoundSettings,
  write: Promise<void>,
): Promise<boolean> {
  if (await hasTakenSettings(files, slot, write)) {
    return true;
  }
  try {
    await files.changeSample(slot, settings);
    return true;
  } catch (error) {
    if (hasCode(error, 'refused') || hasCode(error, 'notVerified')) {
      return false;
    }
    throw error;
  }
}
