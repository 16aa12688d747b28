// Trapezoidal filters, which stay stable and quiet while their cutoff moves.

/** How much of each of a two-pole filter's outputs to take. */
export interface FilterBlend {
  dry: number;
  low: number;
  high: number;
}

/** The bilinear transform's prewarped coefficient for a cutoff of `hertz`. */
export function prewarpCutoff(hertz: number, sampleRate: number): number {
  return Math.tan(Math.PI * Math.min(hertz / sampleRate, 0.45));
}

/** A state-variable filter of 12 dB an octave. `state` holds two numbers. */
export function applyTwoPoleFilter(
  samples: Float32Array,
  from: number,
  to: number,
  state: Float32Array,
  warpedCutoff: number,
  q: number,
  { dry, low, high }: FilterBlend,
): void {
  const feedback = 1 / q + warpedCutoff;
  const scale = 1 / (1 + warpedCutoff * feedback);
  let bandState = state[0];
  let lowState = state[1];
  for (let i = from; i < to; i++) {
    const input = samples[i];
    const highPassed = (input - feedback * bandState - lowState) * scale;
    const bandPassed = warpedCutoff * highPassed + bandState;
    const lowPassed = warpedCutoff * bandPassed + lowState;
    bandState = 2 * bandPassed - bandState;
    lowState = 2 * lowPassed - lowState;
    samples[i] = dry * input + low * lowPassed + high * highPassed;
  }
  state[0] = bandState;
  state[1] = lowState;
}

/** A 6 dB per octave high-pass. `state` has one element. With `depth` 0 the state decays to a bypass. */
export function applyOnePoleHighPass(
  samples: Float32Array,
  from: number,
  to: number,
  state: Float32Array,
  warpedCutoff: number,
  depth: number,
): void {
  const coefficient = warpedCutoff / (1 + warpedCutoff);
  let lowState = state[0];
  for (let i = from; i < to; i++) {
    const input = samples[i];
    const change = (input * depth - lowState) * coefficient;
    samples[i] = input - lowState - change;
    lowState += 2 * change;
  }
  state[0] = lowState;
}
