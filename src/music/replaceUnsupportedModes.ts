import { firmwareAtLeast, type Target } from './models';
import type { SoundInfo } from './sound';
import { buildSoundPad } from './soundPad';

/** Replaces the play and time modes that `target` lacks, since one of them makes a unit refuse all settings. */
export function replaceUnsupportedModes(
  sound: SoundInfo,
  { model, firmware }: Target,
): SoundInfo {
  const settings = { ...sound.settings };
  if (settings['sound.playmode'] === 'loop' && model !== 'ep40') {
    const { playMode, release } = buildSoundPad(0, sound);
    settings['sound.playmode'] = playMode;
    settings['envelope.release'] = release;
  }
  if (settings['time.mode'] === 'rev' && !firmwareAtLeast(firmware, 2, 5)) {
    settings['time.mode'] = 'off';
  }
  return { ...sound, settings };
}
