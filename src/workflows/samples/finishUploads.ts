import {
  findDifferingDefaults,
  hasSameName,
  isSameSound,
} from '../../music/compare/isSameSound';
import { numbersUpTo, PROJECT_COUNT } from '../../music/limits';
import { ALL_PADS } from '../../music/pads';
import type { SoundInfo } from '../../music/sound';
import type { UnitFiles } from '../../services/DeviceLink';
import type { UnfinishedUpload } from '../../storage/UnitStore';
import type { Serial, Slot } from '../../types/ids';
import type { Context } from '../Context';
import type { Job } from '../jobs/Job';
import { awaitSoundWrite } from '../restore/awaitSoundWrite';

/** Settings that cut a stream or crash the unit would otherwise do so again after every restart. */
export const MAX_ATTEMPT_COUNT = 2;

interface FinishOutcome {
  finishedSlots: Slot[];
  /** Their sounds stay on the unit, because the user may have put them on pads since. */
  failedSlots: Slot[];
}

/** Whether `actual` has the audio and name of `upload`, and only the settings that a unit gives a new sound. */
function isAwaitingSettings(
  actual: SoundInfo,
  { info, staleSettings }: UnfinishedUpload,
): boolean {
  return [{}, staleSettings].some(settings => {
    const expected = { ...info, settings };
    return (
      isSameSound(expected, actual) &&
      hasSameName(expected, actual) &&
      findDifferingDefaults(expected, actual).length === 0
    );
  });
}

/** Queries each pad, because the open project's archive can be stale and saving it would stop playback. */
async function isSlotOnPad(files: UnitFiles, slot: Slot): Promise<boolean> {
  for (const project of numbersUpTo(PROJECT_COUNT)) {
    for (const pad of ALL_PADS) {
      const { sym } = await files.readPad(project, pad);
      if (Number(sym) === slot) {
        return true;
      }
    }
  }
  return false;
}

async function finishUpload(
  { soundCache, units }: Context,
  files: UnitFiles,
  serial: Serial,
  upload: UnfinishedUpload,
): Promise<'finished' | 'failed' | 'skipped'> {
  const { slot, info, attemptCount } = upload;
  const entry = (await files.listSamples()).find(sound => sound.slot === slot);
  if (!entry) {
    return 'skipped';
  }
  if (attemptCount >= MAX_ATTEMPT_COUNT) {
    return 'failed';
  }
  await units.saveUpload(serial, { ...upload, attemptCount: attemptCount + 1 });
  const actual = await files.describeSample(entry);
  if (!isAwaitingSettings(actual, upload)) {
    return 'skipped';
  }
  // A loop or zones would change the music that has been made with the sound since.
  if (!isSameSound(info, actual) && (await isSlotOnPad(files, slot))) {
    return 'failed';
  }
  const hasAllSettings = await awaitSoundWrite(
    files,
    slot,
    info.settings,
    files.finishSample(slot, info),
  );
  await soundCache.describe({ serial, files }, entry);
  return hasAllSettings ? 'finished' : 'failed';
}

/** Writes the settings that interrupted uploads to unit `serial` lack, and changes nothing else. The caller holds the link. */
export async function finishUploads(
  context: Context,
  files: UnitFiles,
  serial: Serial,
  job: Job,
): Promise<FinishOutcome> {
  const outcome: FinishOutcome = { finishedSlots: [], failedSlots: [] };
  for (const upload of context.units.get(serial).unfinishedUploads) {
    await job.checkpoint();
    const result = await finishUpload(context, files, serial, upload);
    if (result === 'finished') {
      outcome.finishedSlots.push(upload.slot);
    } else if (result === 'failed') {
      outcome.failedSlots.push(upload.slot);
    }
    await context.units.removeUpload(serial, upload.slot);
  }
  return outcome;
}
