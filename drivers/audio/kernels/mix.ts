/** At the target's frame `i`, an input gives `samples[i + offset] * (gain + slope * i)`. */
export interface MixInput {
  samples: Float32Array;
  offset: number;
  gain: number;
  slope: number;
}

// On Hermes a typed-array access costs about twenty additions. One loop per input count
// writes each frame once, instead of accumulating input by input.

function mixOne(
  target: Float32Array,
  from: number,
  to: number,
  inputs: readonly MixInput[],
): void {
  const { samples, offset, gain, slope } = inputs[0];
  if (gain === 1 && slope === 0) {
    target.set(samples.subarray(from + offset, to + offset), from);
    return;
  }
  for (let i = from; i < to; i++) {
    target[i] = samples[i + offset] * (gain + slope * i);
  }
}

function mixTwo(
  target: Float32Array,
  from: number,
  to: number,
  inputs: readonly MixInput[],
): void {
  const { samples: a, offset: offsetA, gain: gainA, slope: slopeA } = inputs[0];
  const { samples: b, offset: offsetB, gain: gainB, slope: slopeB } = inputs[1];
  for (let i = from; i < to; i++) {
    target[i] =
      a[i + offsetA] * (gainA + slopeA * i) +
      b[i + offsetB] * (gainB + slopeB * i);
  }
}

function mixThree(
  target: Float32Array,
  from: number,
  to: number,
  inputs: readonly MixInput[],
): void {
  const { samples: a, offset: offsetA, gain: gainA, slope: slopeA } = inputs[0];
  const { samples: b, offset: offsetB, gain: gainB, slope: slopeB } = inputs[1];
  const { samples: c, offset: offsetC, gain: gainC, slope: slopeC } = inputs[2];
  for (let i = from; i < to; i++) {
    target[i] =
      a[i + offsetA] * (gainA + slopeA * i) +
      b[i + offsetB] * (gainB + slopeB * i) +
      c[i + offsetC] * (gainC + slopeC * i);
  }
}

function mixFour(
  target: Float32Array,
  from: number,
  to: number,
  inputs: readonly MixInput[],
): void {
  const { samples: a, offset: offsetA, gain: gainA, slope: slopeA } = inputs[0];
  const { samples: b, offset: offsetB, gain: gainB, slope: slopeB } = inputs[1];
  const { samples: c, offset: offsetC, gain: gainC, slope: slopeC } = inputs[2];
  const { samples: d, offset: offsetD, gain: gainD, slope: slopeD } = inputs[3];
  for (let i = from; i < to; i++) {
    target[i] =
      a[i + offsetA] * (gainA + slopeA * i) +
      b[i + offsetB] * (gainB + slopeB * i) +
      c[i + offsetC] * (gainC + slopeC * i) +
      d[i + offsetD] * (gainD + slopeD * i);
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
  const firstCount = Math.min(inputs.length, MIXERS.length);
  if (firstCount === 0) {
    target.fill(0, from, to);
    return;
  }
  MIXERS[firstCount - 1](target, from, to, inputs);
  const partialSum = { samples: target, offset: 0, gain: 1, slope: 0 };
  for (let next = firstCount; next < inputs.length; next += MIXERS.length - 1) {
    const batch = inputs.slice(next, next + MIXERS.length - 1);
    MIXERS[batch.length](target, from, to, [partialSum, ...batch]);
  }
}
