type Curve = (input: number) => number;
type Points = readonly (readonly [input: number, output: number])[];
type Interpolator = (from: number, to: number, fraction: number) => number;

export const SILENT = -Infinity;

const interpolateLinearly: Interpolator = (from, to, fraction) =>
  from + (to - from) * fraction;

// Exponential interpolation is undefined at zero, so that segment is linear.
const interpolateExponentially: Interpolator = (from, to, fraction) =>
  from > 0 && to > 0
    ? from * (to / from) ** fraction
    : interpolateLinearly(from, to, fraction);

function createCurve(points: Points, interpolate: Interpolator): Curve {
  const inputs = points.map(([input]) => input);
  const outputs = points.map(([, output]) => output);
  return input => {
    const next = inputs.findIndex(point => point > input);
    if (next <= 0) {
      return outputs[next === 0 ? 0 : outputs.length - 1];
    }
    const fraction =
      (input - inputs[next - 1]) / (inputs[next] - inputs[next - 1]);
    return interpolate(outputs[next - 1], outputs[next], fraction);
  };
}

/** Inputs outside `points` are clamped. */
export function createLinearCurve(points: Points): Curve {
  return createCurve(points, interpolateLinearly);
}

/** Linear on a logarithmic output scale, for frequencies and gains. */
export function createExponentialCurve(points: Points): Curve {
  return createCurve(points, interpolateExponentially);
}

/** Takes points in decibels, and gives a gain. */
export function createGainCurve(points: Points): Curve {
  return createExponentialCurve(
    points.map(([input, decibels]) => [input, convertDecibelsToGain(decibels)]),
  );
}

export function zipPoints(inputs: number[], outputs: number[]): Points {
  return inputs.map((input, index) => [input, outputs[index]]);
}

/** Pairs `outputs` with evenly spaced inputs from 0 to 1. */
export function spacePointsEvenly(...outputs: number[]): Points {
  return outputs.map((output, index) => [index / (outputs.length - 1), output]);
}

export function convertDecibelsToGain(decibels: number): number {
  return 10 ** (decibels / 20);
}
