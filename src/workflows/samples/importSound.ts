import { omitBarStretch } from '../../music/sampleEdit/outputSettings';
import { getReliableKey } from '../../music/sampleEdit/soundKey';
import {
  applyDefaultPadSettings,
  hasPadSettings,
} from '../../music/samples/defaultPadSettings';
import { remapSettings } from '../../music/samples/remapSettings';
import type { SoundSettings } from '../../music/sound';
import { getMaxSoundDuration } from '../../music/soundLimits';
import type { ReadableFile } from '../../services/FileStore';
import { SoundKeyStore } from '../../storage/SoundKeyStore';
import type { StoredSound } from '../../storage/SoundStore';
import { AppError } from '../../types/errors';
import type { Frames, Seconds } from '../../types/units';
import type { WorkOptions } from '../../types/work';
import type { Context } from '../Context';
import type { FrameRange } from '../playback/Playable';
import { createUnitSound } from './createUnitSound';
import { openAudioFile, type AudioSource } from './openAudioFile';
import { readAudio } from './readAudio';

function getMaxDuration(source: AudioSource, firmware: string): Seconds {
  return getMaxSoundDuration(source.channelCount === 1 ? 1 : 2, firmware);
}

export function getMaxFrameCount(
  source: AudioSource,
  firmware: string,
): Frames {
  return getMaxDuration(source, firmware) * Math.round(source.sampleRate);
}

/**
 * Stores `range` of `source` as a new sound with slot 0. Unless the source has its own pad settings,
 * it gets the default ones and, if it is clearly pitched, its root note.
 */
export async function importSoundRange(
  context: Context,
  source: AudioSource,
  range: FrameRange,
  options: WorkOptions,
): Promise<StoredSound> {
  const { services } = context;
  const { signal } = options;
  const audio = await readAudio(services.clock, source, { ...options, range });
  const frameCount = range.to - range.from;
  const sourceSettings =
    frameCount < source.frameCount
      ? omitBarStretch(source.settings)
      : source.settings;
  const fileSettings = remapSettings(sourceSettings, {
    startFrame: range.from,
    rateRatio: 1,
    frameCount,
  });
  const { defaultPadSettings } = await context.settings.load();
  const detected = await services.audioEngine.detectKey(audio, { signal });
  const detectedSettings: SoundSettings =
    detected.pitch && !hasPadSettings(fileSettings)
      ? { 'sound.rootnote': detected.pitch.rootNote }
      : {};
  const settings = applyDefaultPadSettings(
    { ...detectedSettings, ...fileSettings },
    defaultPadSettings,
  );
  const sound = await createUnitSound(
    services,
    { audio, name: source.name, settings },
    { signal },
  );
  await new SoundKeyStore(context.records).writeKeyIfAbsent(
    sound,
    getReliableKey(detected),
  );
  return context.sounds.put(0, sound);
}

/** Stores all of `source` and closes it. Throws if it is too long for `firmware`. */
export async function importWholeSound(
  context: Context,
  source: AudioSource,
  firmware: string,
  options: WorkOptions,
): Promise<StoredSound> {
  try {
    if (source.frameCount > getMaxFrameCount(source, firmware)) {
      throw new AppError(
        'limit',
        `This sound is longer than the ${getMaxDuration(source, firmware)} seconds that the sampler takes. Crop it in Samples first.`,
      );
    }
    return await importSoundRange(
      context,
      source,
      { from: 0, to: source.frameCount },
      options,
    );
  } finally {
    await source.close();
  }
}

/** Stores any supported audio or video file as a sound that a unit with `firmware` accepts. */
export async function importSoundFile(
  context: Context,
  file: ReadableFile,
  firmware: string,
  options: WorkOptions,
): Promise<StoredSound> {
  const source = await openAudioFile(context.services, file, options);
  return importWholeSound(context, source, firmware, options);
}
