import type { ListedSound } from '../../services/DeviceLink';
import type { BackupRecord } from '../../storage/BackupStore';
import type { Slot } from '../../types/ids';
import { sumSizes } from '../../types/numbers';
import type { Context } from '../Context';
import type { Job } from '../jobs/Job';
import { downloadWithRetry } from '../sounds/downloadWithRetry';
import type { SoundSource } from '../sounds/SoundCache';
import { getAbsenceReason } from './readInventory';

/** Each save rewrites the manifest, so the number of saves is bounded. */
const MAX_INTERMEDIATE_SAVES = 8;

/** Returns `record` with the sound in `slot` either stored or marked as failed. */
async function downloadSound(
  context: Context,
  source: SoundSource,
  record: BackupRecord,
  slot: Slot,
  job: Job,
): Promise<BackupRecord> {
  try {
    const sound = await downloadWithRetry(context, source, slot, job);
    return {
      ...record,
      sounds: [...record.sounds, sound].sort((a, b) => a.slot - b.slot),
      absentSounds: record.absentSounds.filter(absent => absent.slot !== slot),
    };
  } catch (error) {
    const reason = getAbsenceReason(error);
    const absentSounds = record.absentSounds.map(absent =>
      absent.slot === slot ? { ...absent, reason } : absent,
    );
    return { ...record, absentSounds };
  }
}

/** Fills `initialRecord` with `downloads`. It is saved at the start, periodically, and on any exit. */
export async function downloadSounds(
  context: Context,
  source: SoundSource,
  initialRecord: BackupRecord,
  downloads: readonly ListedSound[],
  job: Job,
): Promise<BackupRecord> {
  const totalBytes = sumSizes(downloads) || 1;
  let record = initialRecord;
  let doneBytes = 0;
  let nextSaveBytes = 0;
  try {
    for (const [index, { slot, size }] of downloads.entries()) {
      if (doneBytes >= nextSaveBytes) {
        await context.backups.saveRecord(record);
        nextSaveBytes = doneBytes + totalBytes / MAX_INTERMEDIATE_SAVES;
      }
      await job.checkpoint();
      const soundJob = job.part(
        doneBytes / totalBytes,
        (doneBytes + size) / totalBytes,
        `Sound ${index + 1} of ${downloads.length}`,
      );
      record = await downloadSound(context, source, record, slot, soundJob);
      doneBytes += size;
    }
  } finally {
    await context.backups.saveRecord(record);
  }
  return record;
}
