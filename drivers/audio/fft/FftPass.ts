/** The layout of one pass of in-place butterflies. The butterflies of a group share their twiddle factors. */
export interface FftPass {
  /** 1 in a forward transform, and -1 in an inverse one, whose roots of unity are conjugate. */
  direction: 1 | -1;
  /** Each group's factor w, as a real and an imaginary part. Input n is multiplied by wⁿ. The first w is 1. */
  twiddles: Float64Array;
  /** The workspace index at which the first group starts. */
  firstIndex: number;
  /** The index distance between the inputs of a butterfly. */
  span: number;
  /** The index distance between the starts of consecutive groups. */
  groupStride: number;
  /** The index distance between consecutive butterflies of a group. */
  butterflyStride: number;
  /** `butterflyStride` times the number of butterflies in a group. */
  groupExtent: number;
}
