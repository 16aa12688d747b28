import type { Seconds } from '../../../src/types/units';
import { fallPerFrame } from './signal';
import type { Audio } from './signal';

/** Delays in frames for the left and the right. Primes, so that no two echoes coincide. */
const WALLS = [
  [1103, 1361, 1583, 1777],
  [1187, 1303, 1637, 1867],
];
const DIFFUSERS = [241, 83];
const DULLING = 0.35;

function addEchoes(
  wet: Float32Array,
  dry: Float32Array,
  delay: number,
  ring: Seconds,
): void {
  const feedback = fallPerFrame(ring) ** delay;
  const line = dry.slice();
  let dulled = 0;
  for (let frame = delay; frame < dry.length; frame++) {
    dulled = DULLING * dulled + (1 - DULLING) * line[frame - delay];
    line[frame] += feedback * dulled;
    wet[frame] += dulled;
  }
}

/** An all-pass filter, which smears single echoes into a wash. */
function diffuse(input: Float32Array, delay: number): Float32Array {
  const output = input.map(sample => -0.6 * sample);
  for (let frame = delay; frame < input.length; frame++) {
    output[frame] += input[frame - delay] + 0.6 * output[frame - delay];
  }
  return output;
}

/** Puts a mono sound in a small stereo room. */
export function inRoom([dry]: Audio, ring: Seconds, amount: number): Audio {
  return WALLS.map(delays => {
    const echoes: Float32Array = new Float32Array(dry.length);
    delays.forEach(delay => addEchoes(echoes, dry, delay, ring));
    const wet = DIFFUSERS.reduce(diffuse, echoes);
    return dry.map((sample, frame) => sample + amount * wet[frame]);
  });
}
