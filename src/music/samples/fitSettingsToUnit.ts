import { firmwareAtLeast, type Target } from '../models';
import { framesOf, type SoundInfo, type SoundSettings } from '../sound';
import { buildSoundPad } from '../soundPad';
import { convertToSoundSettings } from './defaultPadSettings';
import { remapSettings } from './remapSettings';

/** The settings that are removed, and not clamped, if they are out of range. */
const RANGES_BY_KEY = {
  'sound.bpm': { min: 1, max: 999 },
  'sound.bars': { min: 0, max: 999 },
  'sample.start': { min: 0, max: Infinity },
  'sample.end': { min: 0, max: Infinity },
};
const LOOP_KEYS = ['sound.loopstart', 'sound.loopend'] as const;

/** Returns the settings of `sound` within the ranges of `target`, since one invalid value makes a unit refuse them all. */
export function fitSettingsToUnit(
  sound: SoundInfo,
  { model, firmware }: Target,
): SoundSettings {
  const pad = buildSoundPad(0, sound);
  const isLooping =
    model === 'ep40' && sound.settings['sound.playmode'] === 'loop';
  const settings: SoundSettings = {
    ...remapSettings(sound.settings, {
      startFrame: 0,
      rateRatio: 1,
      frameCount: framesOf(sound),
    }),
    ...convertToSoundSettings(isLooping ? { ...pad, playMode: 'loop' } : pad),
    'sound.rootnote': pad.root,
  };
  const timeModes = firmwareAtLeast(firmware, 2, 5)
    ? ['bpm', 'bar', 'rev']
    : ['bpm', 'bar'];
  if (!timeModes.includes(settings['time.mode'] ?? '')) {
    delete settings['time.mode'];
  }
  for (const [key, { min, max }] of Object.entries(RANGES_BY_KEY)) {
    const value = settings[key];
    if (typeof value !== 'number' || value < min || value > max) {
      delete settings[key];
    }
  }
  for (const key of LOOP_KEYS) {
    const frame = settings[key];
    if (frame !== undefined && !(frame >= 0)) {
      settings[key] = -1;
    }
  }
  if (settings.regions) {
    settings['sample.mode'] = 'multi';
  }
  return settings;
}
