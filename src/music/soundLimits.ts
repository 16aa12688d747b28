import type { Model } from '../types/ids';
import type { Hertz, Seconds } from '../types/units';
import { MAX_SOUND_NAME } from './limits';
import { firmwareAtLeast } from './models';

export const MAX_SAMPLE_RATE: Hertz = 65535;

export function getMaxSoundDuration(
  channels: 1 | 2,
  firmware: string,
): Seconds {
  return channels === 1 && firmwareAtLeast(firmware, 2, 5) ? 40 : 20;
}

export function hasMultiSamples(model: Model): boolean {
  return model !== 'ep133';
}

/** Strips diacritics and unsupported characters from `name` and truncates it to `MAX_SOUND_NAME`. */
export function sanitizeSoundName(name: string): string {
  // It is unverified whether the firmware escapes quotes and backslashes in metadata JSON.
  return name
    .normalize('NFD')
    .replace(/[^ -~]|["\\]/g, '')
    .slice(0, MAX_SOUND_NAME);
}
