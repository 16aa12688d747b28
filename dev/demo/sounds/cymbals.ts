import type { Hertz, Seconds } from '../../../src/types/units';
import { seededRandom } from '../../sampler/seededRandom';
import { noiseBand } from '../synth/filters';
import { struck } from '../synth/oscillators';
import type { Mode } from '../synth/oscillators';
import { decay, render, rise } from '../synth/signal';
import type { Audio, Source } from '../synth/signal';

const MODE_COUNT = 48;
const HIGHEST: Hertz = 15000;

interface Plate {
  seed: number;
  lowest: Hertz;
  ring: Seconds;
  /** How much noise stands in for the modes that are too many to count. */
  wash: number;
}

/** Bronze rings at many unrelated pitches, and the high ones fade first. */
function plate(length: Seconds, { seed, lowest, ring, wash }: Plate): Source {
  const random = seededRandom(seed);
  const modes = Array.from({ length: MODE_COUNT }, (): Mode => {
    const height = random() ** 0.6;
    const frequency = lowest * (HIGHEST / lowest) ** height;
    const level = (random() - 0.5) * (0.1 + 0.2 * height);
    return [frequency, level, ring * (1.25 - 0.6 * height)];
  });
  const metal = struck(length, modes);
  const sizzle = noiseBand(seed, 6500, 14000);
  const sizzleLevel = decay(0.8 * ring);
  const body = noiseBand(seed + 1, 2000 + lowest, 7500);
  const bodyLevel = decay(1.1 * ring);
  return () =>
    metal() + wash * (sizzle() * sizzleLevel() + 0.7 * body() * bodyLevel());
}

const HI_HAT = { seed: 11, lowest: 3100, wash: 0.7 };

export function closedHat(): Audio {
  return render(0.13, plate(0.13, { ...HI_HAT, ring: 0.13 }));
}

export function openHat(): Audio {
  return render(0.7, plate(0.7, { ...HI_HAT, ring: 0.95 }));
}

export function ride(): Audio {
  const bow = plate(2, { seed: 21, lowest: 420, ring: 3, wash: 0.35 });
  const ping = struck(2, [
    [3140, 0.4, 1.3],
    [4735, 0.45, 0.9],
    [6210, 0.35, 0.5],
    [8370, 0.4, 0.15],
  ]);
  const tip = plate(0.1, { ...HI_HAT, ring: 0.05 });
  return render(2, () => 0.7 * bow() + ping() + 1.5 * tip());
}

/** Each side is a plate of its own, and the sound blooms just after the stick. */
export function crash(): Audio {
  const sides = [31, 41].map(seed => {
    const cymbal = plate(2.4, { seed, lowest: 380, ring: 3, wash: 0.9 });
    return (time: Seconds) => cymbal() * (0.6 + 0.4 * rise(time, 0.04));
  });
  return render(2.4, ...sides);
}

export function shaker(): Audio {
  const seeds = noiseBand(51, 4800, 10500);
  const random = seededRandom(52);
  const level = decay(0.16);
  return render(0.17, time => {
    const grain = random() < 0.03 ? 2.2 : 1;
    return seeds() * grain * rise(time, 0.028) * level();
  });
}
