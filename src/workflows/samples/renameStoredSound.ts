import { sanitizeSoundName } from '../../music/soundLimits';
import type { StoredSound } from '../../storage/SoundStore';

/** Limits `name` to what a unit accepts. */
export function renameStoredSound(
  sound: StoredSound,
  name: string,
): StoredSound {
  const info = { ...sound.info, name: sanitizeSoundName(name.trim()) };
  return { ...sound, info };
}
