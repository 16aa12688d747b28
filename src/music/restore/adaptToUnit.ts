import { type BackupContents, getNumberedEntries } from '../backup';
import { isSameSound } from '../compare/isSameSound';
import { replaceUnsupportedModes } from '../replaceUnsupportedModes';
import { framesOf, type SoundInfo } from '../sound';
import {
  sanitizeSoundName,
  hasMultiSamples,
  MAX_SAMPLE_RATE,
  getMaxSoundDuration,
} from '../soundLimits';
import { flattenMultiSamples } from './multiSamples';
import type { UnitContents } from './request';

/** Returns text that completes "the sound is …", or null if `firmware` supports `sound`. */
export function getUnsupportedReason(
  sound: SoundInfo,
  firmware: string,
): string | null {
  const longest = getMaxSoundDuration(sound.channels, firmware);
  if (framesOf(sound) > longest * sound.sampleRate) {
    return `longer than the ${longest} seconds that this sampler takes`;
  }
  if (sound.sampleRate > MAX_SAMPLE_RATE) {
    return 'at a sample rate that the sampler cannot play';
  }
  return sound.size === 0 ? 'empty' : null;
}

/** Removes unsupported sounds and modes, and sanitizes names, so that no upload is refused mid-restore. */
export function adaptToUnit(
  backup: BackupContents,
  unit: UnitContents,
): BackupContents {
  const sounds = getNumberedEntries(backup.sounds)
    .filter(
      ([slot, sound]) =>
        !getUnsupportedReason(sound, unit.firmware) ||
        isSameSound(sound, unit.sounds[slot]),
    )
    .map(([slot, sound]) => [
      slot,
      {
        ...replaceUnsupportedModes(sound, unit),
        name: sanitizeSoundName(sound.name),
      },
    ]);
  const adapted = { ...backup, sounds: Object.fromEntries(sounds) };
  return hasMultiSamples(unit.model) ? adapted : flattenMultiSamples(adapted);
}
