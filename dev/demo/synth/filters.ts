import type { Hertz } from '../../../src/types/units';
import { noise } from './oscillators';
import { RATE } from './signal';
import type { Source } from './signal';

const { tan, PI } = Math;

type Band = 'low' | 'band' | 'high';

/** A state-variable filter of 12 dB an octave, which stays stable while it is swept. */
export function filter(
  pass: Band,
  resonance = 0.707,
): (input: number, cutoff: Hertz) => number {
  const damping = 1 / resonance;
  const state = { cutoff: 0, gain: 0, band: 0, low: 0 };
  return (input, cutoff) => {
    if (cutoff !== state.cutoff) {
      state.cutoff = cutoff;
      state.gain = tan((PI * cutoff) / RATE);
    }
    const { gain } = state;
    const feedback = (damping + gain) * state.band + state.low;
    const high = (input - feedback) / (1 + gain * (gain + damping));
    const band = gain * high + state.band;
    const low = gain * band + state.low;
    state.band = gain * high + band;
    state.low = gain * band + low;
    if (pass === 'band') {
      return band * damping;
    }
    return pass === 'low' ? low : high;
  };
}

export function noiseBand(seed: number, from: Hertz, to: Hertz): Source {
  const white = noise(seed);
  const highPass = filter('high');
  const lowPass = filter('low');
  return () => lowPass(highPass(white(), from), to);
}
