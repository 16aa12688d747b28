import type { ComplexArray } from './ComplexArray';
import {
  createDigitReversal,
  planForwardPasses,
  planInversePasses,
  selectKernels,
  type Kernel,
  type PlannedPass,
} from './planPasses';
import { getWorkspace, WORKSPACE_LENGTH } from './workspace';

export function isFftLength(length: number): boolean {
  return selectKernels(length) !== null;
}

/**
 * An unscaled, in-place, mixed-radix Cooley-Tukey FFT. Spectra stay in digit-reversed order,
 * which saves a sorting pass in each direction.
 */
export class Fft {
  /** The input and the output. It is a view of the shared workspace, so its contents do not survive a yield. */
  readonly data: ComplexArray;
  /** The index in `data` of each bin of a spectrum. */
  readonly binIndices: Int32Array;
  private readonly kernels: Kernel[];
  private forwardPasses?: PlannedPass[];
  private inversePasses?: PlannedPass[];

  /** `firstIndex` is the workspace index of `data`, for transforms that are in use together. */
  constructor(
    readonly length: number,
    readonly firstIndex = 0,
  ) {
    const kernels = selectKernels(length);
    if (!kernels) {
      throw new RangeError(
        `length ${length} is not a product of 2, 3, 5 and 7.`,
      );
    }
    const endIndex = firstIndex + length;
    if (endIndex > WORKSPACE_LENGTH) {
      throw new RangeError(
        `length ${length} from firstIndex ${firstIndex} exceeds the workspace of ${WORKSPACE_LENGTH}.`,
      );
    }
    const { real, imaginary } = getWorkspace();
    this.data = {
      real: real.subarray(firstIndex, endIndex),
      imaginary: imaginary.subarray(firstIndex, endIndex),
    };
    this.binIndices = createDigitReversal(kernels);
    this.kernels = kernels;
  }

  transformForward(): void {
    const { kernels, length, firstIndex } = this;
    this.forwardPasses ??= planForwardPasses(kernels, length, firstIndex);
    this.forwardPasses.forEach(pass => pass.run(pass));
  }

  transformInverse(): void {
    const { kernels, length, firstIndex } = this;
    this.inversePasses ??= planInversePasses(kernels, length, firstIndex);
    this.inversePasses.forEach(pass => pass.run(pass));
  }

  clearData(): void {
    this.data.real.fill(0);
    this.data.imaginary.fill(0);
  }
}
