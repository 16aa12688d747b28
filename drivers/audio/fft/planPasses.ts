import { runRadix2Pass, runRadix4Pass } from './evenRadixPasses';
import type { FftPass } from './FftPass';
import { runRadix3Pass, runRadix5Pass } from './oddRadixPasses';
import { runRadix7Pass } from './radix7Pass';

export interface Kernel {
  radix: number;
  run(pass: FftPass): void;
}

export type PlannedPass = FftPass & Pick<Kernel, 'run'>;

// The butterflies are unrolled because array accesses dominate the cost on Hermes.
// `| 0`, there and here, keeps indices as integers that V8 need not check for overflow.
const KERNELS: Kernel[] = [
  { radix: 7, run: runRadix7Pass },
  { radix: 5, run: runRadix5Pass },
  { radix: 3, run: runRadix3Pass },
  { radix: 4, run: runRadix4Pass },
  { radix: 2, run: runRadix2Pass },
];

/** Kernels whose radices multiply to `length`. Null if it has a prime factor above 7. */
export function selectKernels(length: number): Kernel[] | null {
  const kernels: Kernel[] = [];
  let quotient = length;
  for (const kernel of KERNELS) {
    while (quotient > 1 && quotient % kernel.radix === 0) {
      kernels.push(kernel);
      quotient /= kernel.radix;
    }
  }
  return quotient === 1 ? kernels : null;
}

/** The mixed-radix digit reversal of each index below the product of the radices. */
export function createDigitReversal(kernels: readonly Kernel[]): Int32Array {
  let indices = new Int32Array(1);
  for (const { radix } of kernels) {
    const previous = indices;
    indices = new Int32Array(radix * previous.length);
    for (let digit = 0, i = 0; digit < radix; digit++) {
      for (let low = 0; low < previous.length; low++, i++) {
        indices[i] = previous[low] * radix + digit;
      }
    }
  }
  return indices;
}

/** The factors that join `radix` transforms of `groupCount` bins. `groups` gives each bin's group, if they differ. */
function createTwiddles(
  direction: FftPass['direction'],
  radix: number,
  groupCount: number,
  groups?: Int32Array,
): Float64Array {
  const twiddles = new Float64Array(2 * groupCount);
  for (let bin = 0; bin < groupCount; bin++) {
    const angle = (-2 * Math.PI * direction * bin) / (radix * groupCount);
    const group = groups ? groups[bin] : bin;
    twiddles[2 * group] = Math.cos(angle);
    twiddles[2 * group + 1] = Math.sin(angle);
  }
  return twiddles;
}

/** From natural to digit-reversed order. */
export function planForwardPasses(
  kernels: readonly Kernel[],
  length: number,
  firstIndex: number,
): PlannedPass[] {
  return kernels.map(({ radix, run }, index) => {
    const groups = createDigitReversal(kernels.slice(0, index));
    const span = (length / (radix * groups.length)) | 0;
    return {
      run,
      direction: 1,
      twiddles: createTwiddles(1, radix, groups.length, groups),
      firstIndex,
      span,
      groupStride: radix * span,
      butterflyStride: 1,
      groupExtent: span,
    };
  });
}

/** From digit-reversed to natural order. */
export function planInversePasses(
  kernels: readonly Kernel[],
  length: number,
  firstIndex: number,
): PlannedPass[] {
  const passes: PlannedPass[] = [];
  let span = 1;
  for (const { radix, run } of [...kernels].reverse()) {
    passes.push({
      run,
      direction: -1,
      twiddles: createTwiddles(-1, radix, span),
      firstIndex,
      span,
      groupStride: 1,
      butterflyStride: radix * span,
      groupExtent: length | 0,
    });
    span *= radix;
  }
  return passes;
}
