/** At the target's frame `i`, an input gives `samples[i + offset] * (gain + slope * i)`. */
export interface MixInput {
  samples: Float32Array;
  offset: number;
  gain: number;
  slope: number;
}

// On Hermes, touching an array costs as much as twenty sums. So there is a loop for each
// number of inputs, which writes a frame once instead of adding to it input by input.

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
  const { samples: a, offset: atA, gain: gainA, slope: slopeA } = inputs[0];
  const { samples: b, offset: atB, gain: gainB, slope: slopeB } = inputs[1];
  for (let i = from; i < to; i++) {
    target[i] =
      a[i + atA] * (gainA + slopeA * i) + b[i + atB] * (gainB + slopeB * i);
  }
}

function mixThree(
  target: Float32Array,
  from: number,
  to: number,
  inputs: readonly MixInput[],
): void {
  const { samples: a, offset: atA, gain: gainA, slope: slopeA } = inputs[0];
  const { samples: b, offset: atB, gain: gainB, slope: slopeB } = inputs[1];
  const { samples: c, offset: atC, gain: gainC, slope: slopeC } = inputs[2];
  for (let i = from; i < to; i++) {
    target[i] =
      a[i + atA] * (gainA + slopeA * i) +
      b[i + atB] * (gainB + slopeB * i) +
      c[i + atC] * (gainC + slopeC * i);
  }
}

function mixFour(
  target: Float32Array,
  from: number,
  to: number,
  inputs: readonly MixInput[],
): void {
  const { samples: a, offset: atA, gain: gainA, slope: slopeA } = inputs[0];
  const { samples: b, offset: atB, gain: gainB, slope: slopeB } = inputs[1];
  const { samples: c, offset: atC, gain: gainC, slope: slopeC } = inputs[2];
  const { samples: d, offset: atD, gain: gainD, slope: slopeD } = inputs[3];
  for (let i = from; i < to; i++) {
    target[i] =
      a[i + atA] * (gainA + slopeA * i) +
      b[i + atB] * (gainB + slopeB * i) +
      c[i + atC] * (gainC + slopeC * i) +
      d[i + atD] * (gainD + slopeD * i);
  }
}

const MIXERS = [mixOne, mixTwo, mixThree, mixFour];

/** Sets a range of the target to the sum of the inputs. Only the first may be the target itself. */
export function mix(
  target: Float32Array,
  from: number,
  to: number,
  inputs: readonly MixInput[],
): void {
  const taken = Math.min(inputs.length, MIXERS.length);
  if (taken === 0) {
    target.fill(0, from, to);
    return;
  }
  MIXERS[taken - 1](target, from, to, inputs);
  const soFar = { samples: target, offset: 0, gain: 1, slope: 0 };
  for (let next = taken; next < inputs.length; next += MIXERS.length - 1) {
    const more = inputs.slice(next, next + MIXERS.length - 1);
    MIXERS[more.length](target, from, to, [soFar, ...more]);
  }
}
