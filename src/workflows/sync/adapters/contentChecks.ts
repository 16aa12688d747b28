import { crcOf } from '../../../formats/bytes';
import type { ContentStore } from '../../../storage/ContentStore';
import type { StoredSound } from '../../../storage/SoundStore';

/** A unit identifies a sound by its size and CRC, so both must match the PCM. */
export async function hasMatchingAudio(
  contentStore: ContentStore,
  sounds: readonly StoredSound[],
): Promise<boolean> {
  for (const { info, content } of sounds) {
    const pcm = await contentStore.get(content);
    if (pcm.length !== info.size || crcOf(pcm) !== info.crc) {
      return false;
    }
  }
  return true;
}

export async function canDecode(decode: () => unknown): Promise<boolean> {
  try {
    await decode();
    return true;
  } catch {
    return false;
  }
}
