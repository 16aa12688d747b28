// Each turns its samples into what the effect adds to them. `clock` counts the frames so far.

/** The line is as long as the delay. */
export function echo(
  samples: Float32Array,
  line: Float32Array,
  clock: number,
  feedback: number,
): void {
  const frames = samples.length;
  const length = line.length;
  let at = clock % length;
  for (let i = 0; i < frames; i++) {
    const delayed = line[at];
    let fedBack = delayed * feedback;
    if (fedBack > 1 || fedBack < -1) {
      // Endless repeats level off at twice full scale instead of piling up.
      fedBack = 2 * Math.sign(fedBack) - 1 / fedBack;
    }
    line[at] = samples[i] + fedBack;
    samples[i] = delayed;
    at = at + 1 < length ? at + 1 : 0;
  }
}

/** A value that moves evenly through a block. */
export interface Sweep {
  from: number;
  to: number;
}

/** The line's length is a power of two, and `delay` is in frames. */
export function chorus(
  samples: Float32Array,
  line: Float32Array,
  clock: number,
  delay: Sweep,
  feedback: number,
): void {
  const frames = samples.length;
  const mask = line.length - 1;
  const drift = (delay.to - delay.from) / frames;
  let lag = delay.from;
  let at = clock & mask;
  for (let i = 0; i < frames; i++) {
    const input = samples[i];
    const whole = lag | 0;
    const newer = line[(at - whole) & mask];
    const older = line[(at - whole - 1) & mask];
    const delayed = newer + (older - newer) * (lag - whole);
    line[at] = input + delayed * feedback;
    samples[i] = 0.7 * delayed - 0.3 * input;
    at = (at + 1) & mask;
    lag += drift;
  }
}

/** Four all-pass stages with one `coefficient`. `state` holds five numbers. */
export function phase(
  samples: Float32Array,
  state: Float32Array,
  coefficient: Sweep,
  feedback: number,
): void {
  const frames = samples.length;
  const drift = (coefficient.to - coefficient.from) / frames;
  let c = coefficient.from;
  let [heldA, heldB, heldC, heldD, shifted] = state;
  for (let i = 0; i < frames; i++) {
    const input = samples[i];
    const fed = input + shifted * feedback;
    const first = c * fed + heldA;
    const second = c * first + heldB;
    const third = c * second + heldC;
    shifted = c * third + heldD;
    heldA = fed - c * first;
    heldB = first - c * second;
    heldC = second - c * third;
    heldD = third - c * shifted;
    samples[i] = 0.5 * (shifted - input);
    c += drift;
  }
  state.set([heldA, heldB, heldC, heldD, shifted]);
}

/** A line that holds more than `frames`, with a length that a mask can wrap. */
export function ringFor(frames: number): Float32Array {
  return new Float32Array(2 ** Math.ceil(Math.log2(frames + 2)));
}
