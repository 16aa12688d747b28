import type { Bpm } from '../../../src/types/units';
import { beat } from '../score/steps';
import { peakOf, tidy } from '../synth/master';
import { decay, framesIn } from '../synth/signal';
import type { Audio } from '../synth/signal';
import { subBass } from './basses';
import { closedHat, shaker } from './cymbals';
import { dustyKick, rim } from './drums';
import { organStab } from './keys';

export const LOOP_TEMPO: Bpm = 76;

const TICKS_PER_BAR = 384;

type Part = [audio: Audio, level: number, steps: string];

/** One bar of 4/4, mixed from mono sounds. */
function oneBar(parts: Part[]): Audio {
  const bar = new Float32Array(framesIn((4 * 60) / LOOP_TEMPO));
  for (const [[raw], level, steps] of parts) {
    const sound = tidy(raw);
    const gain = level / peakOf(sound) / 127;
    for (const { tick, velocity } of beat(steps)(TICKS_PER_BAR, 1)) {
      const from = bar.subarray(
        Math.round((bar.length * tick) / TICKS_PER_BAR),
      );
      sound.subarray(0, from.length).forEach((sample, frame) => {
        from[frame] += gain * velocity * sample;
      });
    }
  }
  return [bar];
}

function damped([samples]: Audio, ring: number): Audio {
  const level = decay(ring);
  return [samples.subarray(0, framesIn(ring)).map(sample => sample * level())];
}

export function oneDropLoop(): Audio {
  return oneBar([
    [dustyKick(), 1, '.... X... .... X...'],
    [rim(), 0.6, '.... X... ...o X.o.'],
    [closedHat(), 0.4, 'x.Xo x.X. x.Xo x.X.'],
  ]);
}

export function shakerLoop(): Audio {
  return oneBar([[shaker(), 1, 'x-Xo x-Xo x-Xo xoX-']]);
}

/** An A minor chord on each off-beat. */
export function skankLoop(): Audio {
  const steps = '..X. ..Xo ..X. ..X.';
  return oneBar(
    [69, 72, 76].map(pitch => [damped(organStab(pitch), 0.4), 1, steps]),
  );
}

export function dubBassLoop(): Audio {
  return oneBar([
    [damped(subBass(33), 0.9), 1, 'X.xx .... X... ....'],
    [damped(subBass(36), 0.9), 1, '.... ..x. .... ....'],
    [damped(subBass(40), 0.7), 1, '.... .... ...x ....'],
    [damped(subBass(31), 0.7), 1, '.... .... .... x...'],
  ]);
}
