import type { Seconds } from '../../../src/types/units';
import { seededRandom } from '../../sampler/seededRandom';
import { filter, noiseBand } from '../synth/filters';
import { addMode, noise } from '../synth/oscillators';
import { framesIn, hertzOf, render } from '../synth/signal';
import type { Audio } from '../synth/signal';

const SPECKS_OF_DUST = 70;

/** D, E, G and A, which belong to the key of every demo project. */
const CHIME_PITCHES = [98, 93, 91, 88, 93, 86, 100, 91];

export function vinylDust(): Audio {
  const length = 2.7;
  const random = seededRandom(81);
  const hiss = noiseBand(82, 300, 4500);
  const [groove] = render(length, () => 0.06 * hiss());
  for (let speck = 0; speck < SPECKS_OF_DUST; speck++) {
    const from = groove.subarray(framesIn(random() * length));
    addMode(from, [900 + 2800 * random(), 0.08 + random() ** 4, 0.003]);
  }
  return [groove];
}

/** Two bars long at 124 BPM. */
export function riser(): Audio {
  const length = (8 * 60) / 124;
  const wind = noise(83);
  const bandPass = filter('band', 2.5);
  return render(length, (time: Seconds) => {
    const part = time / length;
    return bandPass(wind(), 300 + 8500 * part * part * part) * part;
  });
}

export function windChimes(): Audio {
  const random = seededRandom(84);
  const sides = [0, 1].map(() => new Float32Array(framesIn(2.8)));
  CHIME_PITCHES.forEach((pitch, index) => {
    const start = framesIn(index * (0.1 + 0.04 * random()));
    const pan = 0.15 + 0.7 * random();
    [1 - pan, pan].forEach((level, side) => {
      const from = sides[side].subarray(start);
      addMode(from, [hertzOf(pitch), level, 2.4]);
      addMode(from, [2.76 * hertzOf(pitch), 0.3 * level, 0.8]);
      addMode(from, [5.4 * hertzOf(pitch), 0.1 * level, 0.25]);
    });
  });
  return sides;
}
