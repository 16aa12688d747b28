import { splitWav } from '../../formats/wav/readWav';
import { UNNAMED_SOUND } from '../../music/backup';
import { framesOf, type Sound } from '../../music/sound';
import {
  getMaxSoundDuration,
  MAX_SAMPLE_RATE,
  sanitizeSoundName,
} from '../../music/soundLimits';
import type { ReadableFile } from '../../services/FileStore';
import type { StoredSound } from '../../storage/SoundStore';
import { AppError } from '../../types/errors';
import type { ByteCount } from '../../types/units';
import type { WorkOptions } from '../../types/work';
import type { Context } from '../Context';

/** Twice the size of the longest sound at 192 kHz and 32 bits. */
const MAX_FILE_SIZE: ByteCount = 64_000_000;

function assertSoundFits(sound: Sound, firmware: string): void {
  const maxDuration = getMaxSoundDuration(sound.channels, firmware);
  if (sound.size === 0) {
    throw new AppError('damagedSound', 'This file holds no sound.');
  }
  if (sound.sampleRate > MAX_SAMPLE_RATE) {
    throw new AppError(
      'limit',
      `The sampler cannot play a sound at ${sound.sampleRate} Hz. Save it at 44.1 kHz and try again.`,
    );
  }
  if (framesOf(sound) > maxDuration * sound.sampleRate) {
    throw new AppError(
      'limit',
      `This sound is longer than the ${maxDuration} seconds that the sampler takes. Trim it and try again.`,
    );
  }
}

/** Stores a WAV file as a sound that a unit with `firmware` accepts. Its slot is 0. */
export async function importWavSound(
  { services, sounds }: Context,
  file: ReadableFile,
  firmware: string,
  options: WorkOptions,
): Promise<StoredSound> {
  if (file.size > MAX_FILE_SIZE) {
    throw new AppError(
      'limit',
      'This file is far larger than a sound that the sampler takes. Trim it and try again.',
    );
  }
  const bytes = await file.read(0, file.size);
  const name = sanitizeSoundName(file.name.replace(/\.[^.]*$/, '')).trim();
  const { sound } = await services.backupCodec.runSteps(
    splitWav(bytes, name || UNNAMED_SOUND),
    options,
  );
  assertSoundFits(sound, firmware);
  return sounds.put(0, sound);
}
