import equal from 'fast-deep-equal';
import { UNNAMED_SOUND } from '../backup';
import {
  DEFAULT_SOUND_SETTINGS,
  framesOf,
  getZones,
  type SoundInfo,
  type SoundSettings,
} from '../sound';

/** A sound on a unit, of which only the size is known until it has been described. */
export type KnownSound = Pick<SoundInfo, 'size'> & Partial<SoundInfo>;

/** The settings that only matter when the sound is next put on a pad, with their names. */
export const PAD_DEFAULT_NAMES = {
  'sound.amplitude': 'volume',
  'sound.pitch': 'pitch',
  'sound.pan': 'pan',
  'sound.playmode': 'play mode',
  'sound.rootnote': 'root note',
  'envelope.attack': 'attack',
  'envelope.release': 'release',
  'time.mode': 'time mode',
  'sound.bpm': 'tempo',
  'sound.bars': 'stretch length',
  'sample.start': 'trim start',
  'sample.end': 'trim end',
} as const;

type PadDefault = keyof typeof PAD_DEFAULT_NAMES;

/** A backup file omits default settings that a unit reports explicitly. */
function applyDefaultSettings(sound: SoundInfo): SoundSettings {
  return {
    ...DEFAULT_SOUND_SETTINGS,
    'sound.bpm': 0,
    'sample.start': 0,
    'sample.end': framesOf(sound),
    ...sound.settings,
    regions: [...getZones(sound)],
  };
}

export function isDescribed(sound: KnownSound | undefined): sound is SoundInfo {
  return sound?.settings !== undefined;
}

/** The names of the properties that make `a` and `b` play differently on the same pad. */
export function findAudibleDifferences(a: SoundInfo, b: SoundInfo): string[] {
  const [first, second] = [applyDefaultSettings(a), applyDefaultSettings(b)];
  const isDifferent = (key: string): boolean => !equal(first[key], second[key]);
  const found = {
    audio: a.crc !== b.crc || a.size !== b.size || a.channels !== b.channels,
    'sample rate': a.sampleRate !== b.sampleRate,
    loop: isDifferent('sound.loopstart') || isDifferent('sound.loopend'),
    zones: isDifferent('regions'),
  };
  return Object.entries(found).flatMap(([name, differs]) =>
    differs ? [name] : [],
  );
}

/** Whether `a` and `b` are interchangeable on any pad. */
export function isSameSound(
  a: KnownSound | undefined,
  b: KnownSound | undefined,
): boolean {
  return (
    isDescribed(a) &&
    isDescribed(b) &&
    a.crc === b.crc &&
    findAudibleDifferences(a, b).length === 0
  );
}

/** The pad defaults of `expected` that `other` does not share. */
export function findDifferingDefaults(
  expected: SoundInfo,
  other: SoundInfo,
): [PadDefault, unknown][] {
  const [first, second] = [
    applyDefaultSettings(expected),
    applyDefaultSettings(other),
  ];
  return (Object.keys(PAD_DEFAULT_NAMES) as PadDefault[])
    .filter(key => first[key] !== second[key])
    .map(key => [key, first[key]]);
}

export function hasSameName(a: SoundInfo, b: SoundInfo): boolean {
  return (a.name || UNNAMED_SOUND) === (b.name || UNNAMED_SOUND);
}
