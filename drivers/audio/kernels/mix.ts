/** At the target's frame `i`, an input gives `samples[i + offset] * (gain + slope * i)`. */
export interface MixInput {
  samples: Float32Array;
  offset: number;
  gain: number;
  slope: number;
}

/** An input that shares the target's indexes, which saves an addition and an overflow check per sample. */
type AlignedInput = Omit<MixInput, 'offset'>;

// On Hermes a typed-array access costs about twenty additions. One loop per input count
// writes each frame once, instead of accumulating input by input.

function mixOne(target: Float32Array, inputs: readonly AlignedInput[]): void {
  const { samples, gain, slope } = inputs[0];
  if (gain === 1 && slope === 0) {
    target.set(samples);
    return;
  }
  for (let i = 0, count = target.length; i < count; i++) {
    target[i] = samples[i] * (gain + slope * i);
  }
}

function mixTwo(target: Float32Array, inputs: readonly AlignedInput[]): void {
  let { samples: a, gain: gainA, slope: slopeA } = inputs[0];
  let { samples: b, gain: gainB, slope: slopeB } = inputs[1];
  for (let i = 0, count = target.length; i < count; i++) {
    target[i] = a[i] * gainA + b[i] * gainB;
    gainA += slopeA;
    gainB += slopeB;
  }
}

function mixThree(target: Float32Array, inputs: readonly AlignedInput[]): void {
  let { samples: a, gain: gainA, slope: slopeA } = inputs[0];
  let { samples: b, gain: gainB, slope: slopeB } = inputs[1];
  let { samples: c, gain: gainC, slope: slopeC } = inputs[2];
  for (let i = 0, count = target.length; i < count; i++) {
    target[i] = a[i] * gainA + b[i] * gainB + c[i] * gainC;
    gainA += slopeA;
    gainB += slopeB;
    gainC += slopeC;
  }
}

function mixFour(target: Float32Array, inputs: readonly AlignedInput[]): void {
  let { samples: a, gain: gainA, slope: slopeA } = inputs[0];
  let { samples: b, gain: gainB, slope: slopeB } = inputs[1];
  let { samples: c, gain: gainC, slope: slopeC } = inputs[2];
  let { samples: d, gain: gainD, slope: slopeD } = inputs[3];
  for (let i = 0, count = target.length; i < count; i++) {
    target[i] = a[i] * gainA + b[i] * gainB + c[i] * gainC + d[i] * gainD;
    gainA += slopeA;
    gainB += slopeB;
    gainC += slopeC;
    gainD += slopeD;
  }
}

const MIXERS = [mixOne, mixTwo, mixThree, mixFour];

/** Sets a range of the target to the sum of the inputs. Only the first may be the target itself. */
export function mixInputs(
  target: Float32Array,
  from: number,
  to: number,
  inputs: readonly MixInput[],
): void {
  if (inputs.length === 0) {
    target.fill(0, from, to);
    return;
  }
  const output = target.subarray(from, to);
  const aligned = inputs.map(({ samples, offset, gain, slope }) => ({
    samples: samples.subarray(from + offset, to + offset),
    gain: gain + slope * from,
    slope,
  }));
  const firstCount = Math.min(inputs.length, MIXERS.length);
  MIXERS[firstCount - 1](output, aligned);
  const partialSum = { samples: output, gain: 1, slope: 0 };
  for (let next = firstCount; next < inputs.length; next += MIXERS.length - 1) {
    const batch = aligned.slice(next, next + MIXERS.length - 1);
    MIXERS[batch.length](output, [partialSum, ...batch]);
  }
}
