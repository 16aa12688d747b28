// Trapezoidal filters, which stay stable and quiet while their cutoff moves.

/** How much of each of a two-pole filter's outputs to take. */
export interface FilterBlend {
  dry: number;
  low: number;
  high: number;
}

/** The `tuning` that puts a filter's corner at a frequency. */
export function tuningFor(hertz: number, sampleRate: number): number {
  return Math.tan(Math.PI * Math.min(hertz / sampleRate, 0.45));
}

/** A state-variable filter of 12 dB an octave. `state` holds two numbers. */
export function twoPole(
  samples: Float32Array,
  from: number,
  to: number,
  state: Float32Array,
  tuning: number,
  q: number,
  { dry, low, high }: FilterBlend,
): void {
  const feedback = 1 / q + tuning;
  const scale = 1 / (1 + tuning * feedback);
  let bandState = state[0];
  let lowState = state[1];
  for (let i = from; i < to; i++) {
    const input = samples[i];
    const highPassed = (input - feedback * bandState - lowState) * scale;
    const bandPassed = tuning * highPassed + bandState;
    const lowPassed = tuning * bandPassed + lowState;
    bandState = 2 * bandPassed - bandState;
    lowState = 2 * lowPassed - lowState;
    samples[i] = dry * input + low * lowPassed + high * highPassed;
  }
  state[0] = bandState;
  state[1] = lowState;
}

/**
 * A high-pass of 6 dB an octave. `state` holds one number. At a `depth` of 0 it takes in no
 * more bass, and lets what it holds drain away.
 */
export function onePoleHighPass(
  samples: Float32Array,
  from: number,
  to: number,
  state: Float32Array,
  tuning: number,
  depth: number,
): void {
  const pull = tuning / (1 + tuning);
  let held = state[0];
  for (let i = from; i < to; i++) {
    const input = samples[i];
    const change = (input * depth - held) * pull;
    samples[i] = input - held - change;
    held += 2 * change;
  }
  state[0] = held;
}
