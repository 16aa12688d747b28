import { crcOf } from '../../../src/formats/bytes';
import type { Sound } from '../../../src/music/sound';

/** Noise that is the same for the same seed. */
export function noiseSound(seed: number, changes: Partial<Sound> = {}): Sound {
  let state = seed + 1;
  const pcm = Uint8Array.from({ length: changes.size ?? 200 }, () => {
    state = (state * 48271) % 2147483647;
    return state >> 8;
  });
  return {
    name: `noise ${seed}`,
    channels: 1,
    sampleRate: 46875,
    size: pcm.length,
    crc: crcOf(pcm),
    settings: { 'sound.playmode': 'oneshot', 'sound.rootnote': 60 },
    pcm,
    ...changes,
  };
}

export function samplesOf({ pcm }: Pick<Sound, 'pcm'>) {
  return Array.from(new Int16Array(Uint8Array.from(pcm).buffer));
}

/** The settings of a multi-sample with a zone for each root. */
export function zonesAt(...roots: number[]) {
  return {
    'sound.playmode': 'key',
    'sample.mode': 'multi',
    regions: roots.map((root, index) => ({
      'sample.start': index * 10,
      'sample.end': index * 10 + 10,
      'sample.lokey': root - 6,
      'sample.hikey': root + 6,
      'sound.rootnote': root,
      'sound.loopstart': -1,
      'sound.loopend': -1,
    })),
  };
}
