import { sumValues } from '../../../src/types/numbers';

/** Gives `values` zero mean and unit length, so that a dot product is Pearson's correlation. */
export function standardizeValues(values: number[]): number[] {
  const mean = sumValues(values) / values.length;
  const deviations = values.map(value => value - mean);
  const norm = Math.hypot(...deviations);
  return deviations.map(deviation => (norm > 0 ? deviation / norm : 0));
}

/** The correlation of `chroma` with `template` transposed to each pitch class, from C. Both must come from `standardizeValues`. */
export function correlateTemplate(
  chroma: number[],
  template: number[],
): number[] {
  return chroma.map((_, root) => {
    let correlation = 0;
    for (let degree = 0; degree < 12; degree++) {
      correlation += template[degree] * chroma[(root + degree) % 12];
    }
    return correlation;
  });
}
