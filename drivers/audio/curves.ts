export type Curve = (input: number) => number;
type Points = readonly (readonly [input: number, output: number])[];
type Blend = (from: number, to: number, part: number) => number;

export const SILENT = -Infinity;

const bySteps: Blend = (from, to, part) => from + (to - from) * part;

// Nothing is a ratio away from zero, so that stretch is straight.
const byRatios: Blend = (from, to, part) =>
  from > 0 && to > 0 ? from * (to / from) ** part : bySteps(from, to, part);

function through(points: Points, blend: Blend): Curve {
  const inputs = points.map(([input]) => input);
  const outputs = points.map(([, output]) => output);
  return input => {
    const next = inputs.findIndex(known => known > input);
    if (next <= 0) {
      return outputs[next === 0 ? 0 : outputs.length - 1];
    }
    const part = (input - inputs[next - 1]) / (inputs[next] - inputs[next - 1]);
    return blend(outputs[next - 1], outputs[next], part);
  };
}

/** Straight between the points, and level beyond the ends. */
export function straightCurve(points: Points): Curve {
  return through(points, bySteps);
}

/** Even in octaves between the points, as suits frequencies. */
export function ratioCurve(points: Points): Curve {
  return through(points, byRatios);
}

/** Takes points in decibels, and gives a gain. */
export function gainCurve(points: Points): Curve {
  return ratioCurve(
    points.map(([input, decibels]) => [input, 10 ** (decibels / 20)]),
  );
}

export function pointsAt(inputs: number[], outputs: number[]): Points {
  return inputs.map((input, index) => [input, outputs[index]]);
}

/** Spreads the outputs evenly over the travel of a knob or fader, from 0 to 1. */
export function overTravel(...outputs: number[]): Points {
  return outputs.map((output, index) => [index / (outputs.length - 1), output]);
}
