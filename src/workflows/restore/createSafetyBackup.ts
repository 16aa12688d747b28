import type { StoredSound } from '../../storage/SoundStore';
import type { Slot } from '../../types/ids';
import { copyToKeepFolder } from '../backups/copyToKeepFolder';
import { createBackup } from '../backups/createBackup';
import type { UnitSnapshot } from '../backups/readUnitContents';
import type { Context } from '../Context';
import type { Job } from '../jobs/Job';
import type { UnitVisit } from '../unit/UnitVisit';
import { requireStoredSound } from './buildJournal';

interface SafetyBackup {
  sounds: StoredSound[];
  /** Set if the copy to the keep folder failed. */
  copyWarning: string | null;
}

export const NO_SAFETY_BACKUP: SafetyBackup = { sounds: [], copyWarning: null };

/** Backs up the whole unit before a restore deletes sounds from it. */
export async function createSafetyBackup(
  context: Context,
  visit: UnitVisit,
  name: string,
  job: Job,
): Promise<SafetyBackup> {
  const record = await createBackup(
    context,
    visit,
    { scope: { kind: 'system' }, name },
    job.part(0, 0.95),
  );
  const copyWarning = await copyToKeepFolder(
    context,
    record.id,
    job.part(0.95, 1),
  );
  return { sounds: record.sounds, copyWarning };
}

/**
 * Returns `unit` with the metadata of `backedUpSounds` in `slots`, so that each of those sounds is
 * deleted only while it is the one that was backed up. Throws if one was not backed up.
 */
export function pinBackedUpSounds(
  unit: UnitSnapshot,
  slots: readonly Slot[],
  backedUpSounds: readonly StoredSound[],
): UnitSnapshot {
  const sounds = { ...unit.sounds };
  for (const slot of slots) {
    sounds[slot] = requireStoredSound(backedUpSounds, slot).info;
  }
  return { ...unit, sounds };
}
