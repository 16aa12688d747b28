import type { Model } from '../types/ids';
import type { Hertz, Seconds } from '../types/units';
import { MAX_SOUND_NAME } from './limits';
import { firmwareAtLeast } from './models';

export const HIGHEST_RATE: Hertz = 65535;

export function longestSound(channels: 1 | 2, firmware: string): Seconds {
  return channels === 1 && firmwareAtLeast(firmware, 2, 5) ? 40 : 20;
}

export function hasMultiSamples(model: Model): boolean {
  return model !== 'ep133';
}

/** The first 16 characters that a unit takes. Accents are dropped from their letters. */
export function allowedSoundName(name: string): string {
  // Nobody has seen whether a unit escapes a quote or a backslash when it reports the name.
  return name
    .normalize('NFD')
    .replace(/[^ -~]|["\\]/g, '')
    .slice(0, MAX_SOUND_NAME);
}
