import { buildSoundPad } from '../edits/padSoundEdits';
import { firmwareAtLeast, type Target } from '../models';
import { framesOf, type SoundInfo, type SoundSettings } from '../sound';
import { convertToSoundSettings } from './defaultPadSettings';
import { remapSettings } from './remapSettings';

const MAX_SOUND_TEMPO = 999;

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
  const tempo = settings['sound.bpm'] ?? 0;
  if (tempo < 1 || tempo > MAX_SOUND_TEMPO) {
    delete settings['sound.bpm'];
  }
  return settings;
}
