import { createComplexArray, type ComplexArray } from './ComplexArray';
import { runRadix2Pass, runRadix4Pass } from './evenRadixPasses';
import { runRadix3Pass, runRadix5Pass } from './oddRadixPasses';
import { runRadix7Pass } from './radix7Pass';

// The butterflies are unrolled because array accesses dominate the cost on Hermes.
const PASSES = [
  { radix: 4, run: runRadix4Pass },
  { radix: 2, run: runRadix2Pass },
  { radix: 3, run: runRadix3Pass },
  { radix: 5, run: runRadix5Pass },
  { radix: 7, run: runRadix7Pass },
];

/** Null if `length` has a prime factor above 7. */
function planPasses(length: number): typeof PASSES | null {
  const passes: typeof PASSES = [];
  let quotient = length;
  for (const pass of PASSES) {
    while (quotient > 1 && quotient % pass.radix === 0) {
      passes.push(pass);
      quotient /= pass.radix;
    }
  }
  return quotient === 1 ? passes : null;
}

export function isFftLength(length: number): boolean {
  return planPasses(length) !== null;
}

function swapParts({ real, imaginary }: ComplexArray): ComplexArray {
  return { real: imaginary, imaginary: real };
}

/** An unscaled, mixed-radix Stockham FFT. Each transform replaces `data`. */
export class Fft {
  private readonly passes: typeof PASSES;
  private readonly twiddles: ComplexArray;
  private readonly scratch: ComplexArray;

  constructor(length: number) {
    const passes = planPasses(length);
    if (!passes) {
      throw new RangeError(
        `length ${length} is not a product of 2, 3, 5 and 7.`,
      );
    }
    this.passes = passes;
    this.scratch = createComplexArray(length);
    this.twiddles = createComplexArray(length);
    for (let i = 0; i < length; i++) {
      const angle = (-2 * Math.PI * i) / length;
      this.twiddles.real[i] = Math.cos(angle);
      this.twiddles.imaginary[i] = Math.sin(angle);
    }
  }

  transformForward(data: ComplexArray): void {
    let input = data;
    let output = this.scratch;
    let stride = 1;
    for (const { radix, run } of this.passes) {
      run(input, output, this.twiddles, stride);
      [input, output] = [output, input];
      stride *= radix;
    }
    if (input !== data) {
      data.real.set(input.real);
      data.imaginary.set(input.imaginary);
    }
  }

  transformInverse(data: ComplexArray): void {
    this.transformForward(swapParts(data));
  }
}
