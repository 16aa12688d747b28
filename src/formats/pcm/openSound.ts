import type { Sound } from '../../music/sound';
import type { RangedBytes } from '../rangedBytes';
import type { AudioFile } from './AudioFile';
import { createInterleavedReader } from './interleavedFrames';
import { createIntegerEncoding } from './sampleEncodings';

/** Presents `sound` as an `AudioFile`, without copying its PCM. */
export function openSound(sound: Sound): AudioFile {
  const { size, pcm, sampleRate, settings } = sound;
  const file: RangedBytes = {
    size,
    read: async (offset, length) => pcm.subarray(offset, offset + length),
  };
  const reader = createInterleavedReader(
    { file, offset: 0, size, channelCount: sound.channels },
    createIntegerEncoding(2, true),
  );
  return { ...reader, sampleRate, settings };
}
