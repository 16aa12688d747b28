import equal from 'fast-deep-equal';
import { formatSeconds } from '../text/quantities';
import type { ByteCount, Frames, Hertz } from '../types/units';
import { MAX_PITCH } from './limits';

/** One note of a multi-sample. `sample.end` is excluded. */
export interface SoundRegion {
  'sample.start': Frames;
  'sample.end': Frames;
  'sample.lokey': number;
  'sample.hikey': number;
  'sound.rootnote': number;
  'sound.loopstart': Frames;
  'sound.loopend': Frames;
}

/** A sound's settings under the unit's own keys, so that unknown ones travel with it. */
export interface SoundSettings {
  /** -1 for no loop. */
  'sound.loopstart'?: Frames;
  'sound.loopend'?: Frames;
  'sound.amplitude'?: number;
  'sound.playmode'?: string;
  'sound.pan'?: number;
  'sound.pitch'?: number;
  'sound.rootnote'?: number;
  'sound.bpm'?: number;
  'sound.bars'?: number;
  'time.mode'?: string;
  'envelope.attack'?: number;
  'envelope.release'?: number;
  'sample.start'?: Frames;
  'sample.end'?: Frames;
  'sample.mode'?: string;
  regions?: SoundRegion[];
  [key: string]: unknown;
}

/** All that there is to know of a sound without its audio. */
export interface SoundInfo {
  /** May be empty. */
  name: string;
  channels: 1 | 2;
  sampleRate: Hertz;
  /** The size of the PCM. */
  size: ByteCount;
  /** The unsigned CRC-32 of the PCM. Two sounds may share one. */
  crc: number;
  settings: SoundSettings;
}

export interface Sound extends SoundInfo {
  /** Interleaved 16-bit little-endian samples, as the unit holds them. */
  pcm: Uint8Array;
}

/** All that a unit can tell of a sound's audio without sending it. */
export type Fingerprint = Pick<SoundInfo, 'crc' | 'size'>;

export const PCM_FULL_SCALE = 32768;

/** The settings of a sound that nobody has changed. */
export const DEFAULT_SOUND_SETTINGS: Readonly<SoundSettings> = {
  'sound.loopstart': -1,
  'sound.loopend': -1,
  'sound.amplitude': 100,
  'sound.playmode': 'oneshot',
  'sound.pan': 0,
  'sound.pitch': 0,
  'sound.rootnote': 60,
  'sound.bars': 1,
  'time.mode': 'off',
  'envelope.attack': 0,
  'envelope.release': 255,
};

/** The settings whose value is a frame of the audio. */
export const POSITION_KEYS = [
  'sample.start',
  'sample.end',
  'sound.loopstart',
  'sound.loopend',
] as const;

/** The keys of a sound's metadata that are not among its `settings`. */
export const NON_SETTING_KEYS: readonly string[] = [
  'name',
  'channels',
  'samplerate',
  'format',
  'crc',
];

const MEMORY_BLOCK: ByteCount = 4092;

export function framesOf(sound: SoundInfo): Frames {
  return Math.floor(sound.size / (2 * sound.channels));
}

export function hasTempo(settings: SoundSettings): boolean {
  return Number(settings['sound.bpm']) > 0;
}

export function hasRegions({ regions }: SoundSettings): boolean {
  return Array.isArray(regions) && regions.length > 0;
}

/** The free memory that a file of this size takes on a unit. */
export function memoryCost(size: ByteCount): ByteCount {
  return Math.ceil(size / MEMORY_BLOCK) * MEMORY_BLOCK;
}

/** The single zone with which a multi-sample plays exactly as a plain sound does. */
export function createFullRangeRegion(sound: SoundInfo): SoundRegion {
  const { settings } = sound;
  return {
    'sample.start': 0,
    'sample.end': framesOf(sound),
    'sample.lokey': 0,
    'sample.hikey': MAX_PITCH,
    'sound.rootnote': settings['sound.rootnote'] ?? 60,
    'sound.loopstart': settings['sound.loopstart'] ?? -1,
    'sound.loopend': settings['sound.loopend'] ?? -1,
  };
}

/** Stored records use this as their id. */
export function getFingerprintKey({ crc, size }: Fingerprint): string {
  return `${crc}/${size}`;
}

/** Such as "0.36s". */
export function formatSoundLength(info: SoundInfo): string {
  return formatSeconds(framesOf(info) / info.sampleRate);
}

/** A single full-range zone counts as none. */
export function getZones(sound: SoundInfo | undefined): readonly SoundRegion[] {
  const regions = sound?.settings.regions ?? [];
  return sound && equal(regions, [createFullRangeRegion(sound)]) ? [] : regions;
}
