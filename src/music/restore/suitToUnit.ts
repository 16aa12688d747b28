import { type BackupContents, numberedEntries } from '../backup';
import { sameSound } from '../compare/sameSound';
import { framesOf, type SoundInfo } from '../sound';
import {
  allowedSoundName,
  hasMultiSamples,
  HIGHEST_RATE,
  longestSound,
} from '../soundLimits';
import { withoutMultiSamples } from './multiSamples';
import type { UnitContents } from './request';

/** Completes "the sound is …" for one that the unit would not take. */
export function whyUnfit(sound: SoundInfo, firmware: string): string | null {
  const longest = longestSound(sound.channels, firmware);
  if (framesOf(sound) > longest * sound.sampleRate) {
    return `longer than the ${longest} seconds that this sampler takes`;
  }
  if (sound.sampleRate > HIGHEST_RATE) {
    return 'at a sample rate that the sampler cannot play';
  }
  return sound.size === 0 ? 'empty' : null;
}

/** Only sounds that the unit will take, so that no restore stops halfway over one of them. */
export function suitToUnit(
  backup: BackupContents,
  unit: UnitContents,
): BackupContents {
  const sounds = numberedEntries(backup.sounds)
    .filter(
      ([slot, sound]) =>
        !whyUnfit(sound, unit.firmware) || sameSound(sound, unit.sounds[slot]),
    )
    .map(([slot, sound]) => [
      slot,
      { ...sound, name: allowedSoundName(sound.name) },
    ]);
  const suited = { ...backup, sounds: Object.fromEntries(sounds) };
  return hasMultiSamples(unit.model) ? suited : withoutMultiSamples(suited);
}
