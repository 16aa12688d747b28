// Each kernel replaces `samples` with the return signal. `frameOffset` is the number of frames already processed.

/** The delay time is the length of `delayLine`. */
export function applyDelay(
  samples: Float32Array,
  delayLine: Float32Array,
  frameOffset: number,
  feedback: number,
): void {
  const frames = samples.length;
  const length = delayLine.length;
  let writeIndex = frameOffset % length;
  for (let i = 0; i < frames; i++) {
    const delayed = delayLine[writeIndex];
    let fedBack = delayed * feedback;
    if (fedBack > 1 || fedBack < -1) {
      // Soft-clips at twice full scale, so that a feedback of 1 stays bounded.
      fedBack = 2 * Math.sign(fedBack) - 1 / fedBack;
    }
    delayLine[writeIndex] = samples[i] + fedBack;
    samples[i] = delayed;
    writeIndex = writeIndex + 1 < length ? writeIndex + 1 : 0;
  }
}

/** A value interpolated linearly over a block. */
export interface Sweep {
  from: number;
  to: number;
}

/** `delayLine.length` must be a power of two. `delay` is in frames. */
export function applyChorus(
  samples: Float32Array,
  delayLine: Float32Array,
  frameOffset: number,
  delay: Sweep,
  feedback: number,
): void {
  const frames = samples.length;
  const mask = delayLine.length - 1;
  const increment = (delay.to - delay.from) / frames;
  let lag = delay.from;
  let writeIndex = frameOffset & mask;
  for (let i = 0; i < frames; i++) {
    const input = samples[i];
    const whole = lag | 0;
    const newer = delayLine[(writeIndex - whole) & mask];
    const older = delayLine[(writeIndex - whole - 1) & mask];
    const delayed = newer + (older - newer) * (lag - whole);
    delayLine[writeIndex] = input + delayed * feedback;
    samples[i] = 0.7 * delayed - 0.3 * input;
    writeIndex = (writeIndex + 1) & mask;
    lag += increment;
  }
}

/** Four all-pass stages with one `coefficient`. `state` holds five numbers. */
export function applyPhaser(
  samples: Float32Array,
  state: Float32Array,
  coefficient: Sweep,
  feedback: number,
): void {
  const frames = samples.length;
  const increment = (coefficient.to - coefficient.from) / frames;
  let c = coefficient.from;
  let [stateA, stateB, stateC, stateD, shifted] = state;
  for (let i = 0; i < frames; i++) {
    const input = samples[i];
    const fed = input + shifted * feedback;
    const first = c * fed + stateA;
    const second = c * first + stateB;
    const third = c * second + stateC;
    shifted = c * third + stateD;
    stateA = fed - c * first;
    stateB = first - c * second;
    stateC = second - c * third;
    stateD = third - c * shifted;
    samples[i] = 0.5 * (shifted - input);
    c += increment;
  }
  state.set([stateA, stateB, stateC, stateD, shifted]);
}

/** A buffer longer than `frames`, whose power-of-two length allows wrapping with a bit mask. */
export function createRingBuffer(frames: number): Float32Array {
  return new Float32Array(2 ** Math.ceil(Math.log2(frames + 2)));
}
