/** 2 MB, which is four times the largest cache entry. */
export const SLAB_SAMPLE_COUNT = 2 ** 19;

// Shared by this thread's renders: a bounce runs 49 in a row, and every seek starts another.
let freeArrays: Float32Array[] = [];

/** The contents are undefined. */
export function acquireSlabArray(): Float32Array {
  return freeArrays.pop() ?? new Float32Array(SLAB_SAMPLE_COUNT);
}

export function releaseSlabArray(samples: Float32Array): void {
  freeArrays.push(samples);
}

export function hasFreeSlabs(): boolean {
  return freeArrays.length > 0;
}

export function clearSlabPool(): void {
  freeArrays = [];
}
