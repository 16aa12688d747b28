import type { Target } from '../../music/models';
import type { EditableSound } from '../../music/sampleEdit/SampleEdit';
import { describeUnitLimit } from '../../music/sampleEdit/unitLimits';
import { fitSettingsToUnit } from '../../music/samples/fitSettingsToUnit';
import {
  getSoundFormat,
  type UploadFormat,
} from '../../music/samples/uploadFormat';
import { getZones } from '../../music/sound';
import { SoundKeyStore } from '../../storage/SoundKeyStore';
import type { StoredSound } from '../../storage/SoundStore';
import { AppError } from '../../types/errors';
import type { Context } from '../Context';
import type { Job } from '../jobs/Job';
import { createUnitSound } from '../samples/createUnitSound';

/** Encodes and stores `sounds`. Their slots are 0. */
export async function storeSounds(
  context: Context,
  sounds: readonly EditableSound[],
  format: UploadFormat | undefined,
  job: Job,
): Promise<StoredSound[]> {
  const stored: StoredSound[] = [];
  for (const [index, sound] of sounds.entries()) {
    const part = job.part(index / sounds.length, (index + 1) / sounds.length);
    const encoded = await createUnitSound(
      context.services,
      { ...sound, format },
      part,
    );
    if (sound.key !== undefined) {
      await new SoundKeyStore(context.records).writeKey(encoded, sound.key);
    }
    stored.push(await context.sounds.put(0, encoded));
  }
  return stored;
}

/** Throws `limit` if `target` cannot hold `sound`. Call it before anything is deleted. */
export function fitSoundToUnit(
  sound: StoredSound,
  target: Target,
): StoredSound {
  const { info } = sound;
  const problem = describeUnitLimit(
    getSoundFormat(info),
    getZones(info).length > 0,
    target,
  );
  if (problem) {
    throw new AppError('limit', problem);
  }
  return {
    ...sound,
    info: { ...info, settings: fitSettingsToUnit(info, target) },
  };
}
