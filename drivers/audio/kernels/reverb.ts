/**
 * Three all-pass diffusers into four delay lines that feed each other. All seven lie end to
 * end in one ring: line `n` is written just past `ends[n - 1]` and read at `ends[n]`.
 */
export interface ReverbState {
  /** Its length is a power of two. */
  ring: Float32Array;
  ends: readonly number[];
  /** The feedback gain of each of the four delay lines. */
  decays: readonly number[];
  /** The coefficient of each delay line's damping filter. 1 disables damping. */
  toneCoefficient: number;
  level: number;
  /** The four damping filters' states, then the input accumulated since the last update. */
  history: readonly number[];
}

/**
 * Replaces both channels with the reverb return. `frameOffset` is the number of frames already
 * processed. The network runs at half the sample rate, which halves its cost.
 */
export function applyReverb(
  left: Float32Array,
  right: Float32Array,
  state: ReverbState,
  frameOffset: number,
): void {
  const { ring, toneCoefficient, level } = state;
  const [end1, end2, end3, endA, endB, endC, endD] = state.ends;
  const [decayA, decayB, decayC, decayD] = state.decays;
  const frames = left.length;
  const mask = ring.length - 1;
  const diffusion = 0.65;
  let [a, b, c, d, input] = state.history;
  let index = -Math.floor(frameOffset / 2) & mask;
  let isUpdateFrame = frameOffset % 2 === 0;
  for (let i = 0; i < frames; i++) {
    const lastLeft = a + c;
    const lastRight = b + d;
    input += left[i] + right[i];
    isUpdateFrame = !isUpdateFrame;
    if (isUpdateFrame) {
      const delayed1 = ring[(index + end1) & mask];
      const delayed2 = ring[(index + end2) & mask];
      const delayed3 = ring[(index + end3) & mask];
      const fed1 = input * level + diffusion * delayed1;
      const fed2 = delayed1 + diffusion * (delayed2 - fed1);
      const fed3 = delayed2 + diffusion * (delayed3 - fed2);
      const diffused = delayed3 - diffusion * fed3;
      ring[(index + 1) & mask] = fed1;
      ring[(index + end1 + 1) & mask] = fed2;
      ring[(index + end2 + 1) & mask] = fed3;

      a += (ring[(index + endA) & mask] * decayA - a) * toneCoefficient;
      b += (ring[(index + endB) & mask] * decayB - b) * toneCoefficient;
      c += (ring[(index + endC) & mask] * decayC - c) * toneCoefficient;
      d += (ring[(index + endD) & mask] * decayD - d) * toneCoefficient;
      ring[(index + end3 + 1) & mask] = 0.5 * (a + b + c + d) + diffused;
      ring[(index + endA + 1) & mask] = 0.5 * (a - b + c - d) + diffused;
      ring[(index + endB + 1) & mask] = 0.5 * (a + b - c - d) - diffused;
      ring[(index + endC + 1) & mask] = 0.5 * (a - b - c + d) + diffused;
      index = (index - 1) & mask;
      input = 0;
    }
    left[i] = 0.5 * (lastLeft + a + c);
    right[i] = 0.5 * (lastRight + b + d);
  }
  state.history = [a, b, c, d, input];
}
