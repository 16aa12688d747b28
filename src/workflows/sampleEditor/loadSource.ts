import { openSound } from '../../formats/pcm/openSound';
import type { EditableSound } from '../../music/sampleEdit/SampleEdit';
import { applyDefaultPadSettings } from '../../music/samples/defaultPadSettings';
import { sanitizeSoundName } from '../../music/soundLimits';
import type { ReadableFile } from '../../services/FileStore';
import { SoundKeyStore } from '../../storage/SoundKeyStore';
import type { StoredSound } from '../../storage/SoundStore';
import { formatDuration } from '../../text/quantities';
import { AppError } from '../../types/errors';
import type { Serial, Slot } from '../../types/ids';
import type { Frames } from '../../types/units';
import type { WorkOptions } from '../../types/work';
import type { Context } from '../Context';
import { openAudioFile } from '../samples/openAudioFile';
import { readAudio } from '../samples/readAudio';
import type { SoundOwner } from '../sounds/ProjectSounds';
import { isUnitConnected, requireUnit } from '../unit/connectedUnit';
import { ReplaceTarget } from './ReplaceTarget';

/** Ten minutes at 48 kHz. The editor holds the whole sound in memory. */
const MAX_FRAME_COUNT: Frames = 10 * 60 * 48000;

/** Serializable, so that it can be a route parameter. */
export type SoundReference =
  | { kind: 'unit'; serial: Serial; slot: Slot }
  | { kind: 'stored'; sound: StoredSound };

export type EditorSource =
  SoundReference | { kind: 'file'; file: ReadableFile };

export interface LoadedSource {
  sound: EditableSound;
  /** Null unless the sound is from a unit's slot. */
  replaceTarget: ReplaceTarget | null;
}

/** The sound in `slot` of a project or kit. Null if a local one lacks it. */
export function findSoundReference(
  { home, sounds }: SoundOwner,
  slot: Slot,
): SoundReference | null {
  if (home) {
    return { kind: 'unit', serial: home.serial, slot };
  }
  const sound = sounds.find(candidate => candidate.slot === slot);
  return sound ? { kind: 'stored', sound } : null;
}

export async function decodeFile(
  { services }: Context,
  file: ReadableFile,
  options: WorkOptions,
): Promise<EditableSound> {
  const source = await openAudioFile(services, file, options);
  try {
    const { name, settings, frameCount, sampleRate } = source;
    if (frameCount > MAX_FRAME_COUNT) {
      throw new AppError(
        'limit',
        `This is ${formatDuration(frameCount / sampleRate)} long, and the editor opens up to ${formatDuration(MAX_FRAME_COUNT / sampleRate)}. Upload a part of it from Samples first.`,
      );
    }
    const audio = await readAudio(services.clock, source, options);
    return { name: sanitizeSoundName(name).trim(), audio, settings };
  } finally {
    await source.close();
  }
}

export async function decodeStoredSound(
  context: Context,
  stored: StoredSound,
  options: WorkOptions,
): Promise<EditableSound> {
  const sound = await context.sounds.get(stored);
  const audio = await readAudio(
    context.services.clock,
    openSound(sound),
    options,
  );
  const key = await new SoundKeyStore(context.records).readKey(sound);
  return { name: sound.name, audio, settings: sound.settings, key };
}

/** Uses the copy that the app already holds if the unit is not connected. */
async function fetchUnitSound(
  { link, soundCache }: Context,
  serial: Serial,
  slot: Slot,
  options: WorkOptions,
): Promise<StoredSound> {
  const cached = soundCache.lastSeen(serial, slot);
  if (!isUnitConnected(link, serial) && cached?.content) {
    return { slot, info: cached.info, content: cached.content };
  }
  requireUnit(link, serial);
  return link.exclusive(async files => {
    const listing = await soundCache.list({ serial, files });
    const entry = listing.find(sound => sound.slot === slot);
    if (!entry) {
      throw new AppError('conflict', 'That sound is no longer on the sampler.');
    }
    return soundCache.fetch({ serial, files }, entry, options);
  });
}

export async function loadSource(
  context: Context,
  source: EditorSource,
  options: WorkOptions = {},
): Promise<LoadedSource> {
  if (source.kind === 'unit') {
    const stored = await fetchUnitSound(
      context,
      source.serial,
      source.slot,
      options,
    );
    return {
      sound: await decodeStoredSound(context, stored, {
        signal: options.signal,
      }),
      replaceTarget: new ReplaceTarget(source.serial, source.slot, stored.info),
    };
  }
  const sound =
    source.kind === 'file'
      ? await decodeFile(context, source.file, options)
      : await decodeStoredSound(context, source.sound, options);
  const { defaultPadSettings } = await context.settings.load();
  const settings = applyDefaultPadSettings(sound.settings, defaultPadSettings);
  return { sound: { ...sound, settings }, replaceTarget: null };
}
