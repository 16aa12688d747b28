import type { StoredSound } from '../../storage/SoundStore';
import { copyToKeepFolder } from '../backups/copyToKeepFolder';
import { createBackup } from '../backups/createBackup';
import type { Context } from '../Context';
import type { Job } from '../jobs/Job';
import type { UnitVisit } from '../unit/UnitVisit';

export interface SafetyBackup {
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
