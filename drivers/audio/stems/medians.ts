/** Inserts `value` into the first `count` elements of `sorted`, which are ascending. */
function insertSorted(sorted: number[], count: number, value: number): void {
  let index = count;
  while (index > 0 && sorted[index - 1] > value) {
    sorted[index] = sorted[index - 1];
    index--;
  }
  sorted[index] = value;
}

/** The median of each bin over consecutive `spectra`, which retains sustained partials. */
export function computeTimeMedians(spectra: Float64Array[]): Float64Array {
  const count = spectra.length;
  const sorted = new Array<number>(count).fill(0);
  return spectra[0].map((_, bin) => {
    for (let i = 0; i < count; i++) {
      insertSorted(sorted, i, spectra[i][bin]);
    }
    return sorted[count >> 1];
  });
}

/** The median of the bins within `radius` of each bin, which retains broadband transients. */
export function computeFrequencyMedians(
  powers: Float64Array,
  radius: number,
): Float64Array {
  const sorted = new Array<number>(2 * radius + 1).fill(0);
  const lastBin = powers.length - 1;
  return powers.map((_, bin) => {
    // The range stays symmetric at the edges, where a kick drum covers only a few bins.
    const localRadius = Math.min(radius, bin, lastBin - bin);
    for (let i = 0; i <= 2 * localRadius; i++) {
      insertSorted(sorted, i, powers[bin - localRadius + i]);
    }
    return sorted[localRadius];
  });
}
