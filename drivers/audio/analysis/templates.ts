import { sumValues } from './spectrum';

/** Gives `values` zero mean and unit length, so that a dot product is Pearson's correlation. */
function standardizeValues(values: number[]): number[] {
  const mean = sumValues(values) / values.length;
  const deviations = values.map(value => value - mean);
  const norm = Math.hypot(...deviations);
  return deviations.map(deviation => (norm > 0 ? deviation / norm : 0));
}

/** The correlation of pitch class `weights` with `template` transposed to each pitch class, from C. */
export function correlateTemplate(
  weights: number[],
  template: number[],
): number[] {
  const chroma = standardizeValues(weights);
  const pattern = standardizeValues(template);
  return chroma.map((_, root) => {
    let correlation = 0;
    for (let degree = 0; degree < 12; degree++) {
      correlation += pattern[degree] * chroma[(root + degree) % 12];
    }
    return correlation;
  });
}
