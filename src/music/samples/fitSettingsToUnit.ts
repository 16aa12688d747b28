import type { Target } from '../models';
import { replaceUnsupportedModes } from '../replaceUnsupportedModes';
import { framesOf, type SoundInfo, type SoundSettings } from '../sound';
import { readSoundPad } from '../soundPad';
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
const ACTIVE_TIME_MODES = ['bpm', 'bar', 'rev'];

/** Returns the settings of `source` within the ranges of `target`, since one invalid value makes a unit refuse them all. */
export function fitSettingsToUnit(
  source: SoundInfo,
  target: Target,
): SoundSettings {
  const sound = replaceUnsupportedModes(source, target);
  const pad = readSoundPad(0, sound);
  const settings: SoundSettings = {
    ...remapSettings(sound.settings, {
      startFrame: 0,
      rateRatio: 1,
      frameCount: framesOf(sound),
    }),
    ...convertToSoundSettings(pad),
    'sound.rootnote': pad.root,
  };
  if (!ACTIVE_TIME_MODES.includes(settings['time.mode'] ?? '')) {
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
