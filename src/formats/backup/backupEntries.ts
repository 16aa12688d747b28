import type { Sound } from '../../music/sound';
import type { ProjectNumber, Slot } from '../../types/ids';
import { joinBytes } from '../bytes';
import type { CheckedArchive } from '../project/checkedArchive';
import type { WavParts } from '../wav/splitWav';
import { writeWav } from '../wav/writeWav';
import { formatProjectPath, formatSoundPath, META_PATH } from './entryNames';
import { encodeMeta } from './origin';
import type { BackupOrigin } from './outline';

/** One file of a backup archive. The official order is projects, sounds, then `meta.json`. */
export interface BackupEntry {
  name: string;
  content: Uint8Array;
}

export function createProjectEntry(
  number: ProjectNumber,
  archive: CheckedArchive,
): BackupEntry {
  return { name: formatProjectPath(number), content: archive.bytes };
}

/** With `originalWav`, an imported sound is exported byte for byte. */
export function createSoundEntry(
  slot: Slot,
  sound: Sound,
  originalWav?: Omit<WavParts, 'sound'>,
): BackupEntry {
  const content = originalWav
    ? joinBytes([originalWav.before, sound.pcm, originalWav.after])
    : writeWav(sound);
  return { name: formatSoundPath(slot, sound.name), content };
}

/** With `originalMeta`, an imported `meta.json` is exported byte for byte. */
export function createMetaEntry(
  origin: BackupOrigin,
  now: Date,
  originalMeta: Uint8Array | null = null,
): BackupEntry {
  return { name: META_PATH, content: originalMeta ?? encodeMeta(origin, now) };
}
