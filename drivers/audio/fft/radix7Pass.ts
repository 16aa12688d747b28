import type { ComplexArray } from './ComplexArray';

/** Needed for 44,100 Hz, which is divisible by 49. It has the structure of the other odd radices. */
export function runRadix7Pass(
  input: ComplexArray,
  output: ComplexArray,
  twiddles: ComplexArray,
  stride: number,
): void {
  const { real: inRe, imaginary: inIm } = input;
  const { real: outRe, imaginary: outIm } = output;
  const { real: twiddleRe, imaginary: twiddleIm } = twiddles;
  const span = (inRe.length / 7) | 0;
  const cos1 = twiddleRe[span];
  const sin1 = -twiddleIm[span];
  const cos2 = twiddleRe[2 * span];
  const sin2 = -twiddleIm[2 * span];
  const cos3 = twiddleRe[3 * span];
  const sin3 = -twiddleIm[3 * span];
  for (let start = 0; start < span; start += stride) {
    const w1Re = twiddleRe[start];
    const w1Im = twiddleIm[start];
    const w2Re = twiddleRe[2 * start];
    const w2Im = twiddleIm[2 * start];
    const w3Re = twiddleRe[3 * start];
    const w3Im = twiddleIm[3 * start];
    const w4Re = twiddleRe[4 * start];
    const w4Im = twiddleIm[4 * start];
    const w5Re = twiddleRe[5 * start];
    const w5Im = twiddleIm[5 * start];
    const w6Re = twiddleRe[6 * start];
    const w6Im = twiddleIm[6 * start];
    for (let i = start; i < start + stride; i++) {
      const x0Re = inRe[i];
      const x0Im = inIm[i];
      const x1Re = inRe[i + span];
      const x1Im = inIm[i + span];
      const x2Re = inRe[i + 2 * span];
      const x2Im = inIm[i + 2 * span];
      const x3Re = inRe[i + 3 * span];
      const x3Im = inIm[i + 3 * span];
      const x4Re = inRe[i + 4 * span];
      const x4Im = inIm[i + 4 * span];
      const x5Re = inRe[i + 5 * span];
      const x5Im = inIm[i + 5 * span];
      const x6Re = inRe[i + 6 * span];
      const x6Im = inIm[i + 6 * span];
      const sum1Re = x1Re + x6Re;
      const sum1Im = x1Im + x6Im;
      const diff1Re = x1Re - x6Re;
      const diff1Im = x1Im - x6Im;
      const sum2Re = x2Re + x5Re;
      const sum2Im = x2Im + x5Im;
      const diff2Re = x2Re - x5Re;
      const diff2Im = x2Im - x5Im;
      const sum3Re = x3Re + x4Re;
      const sum3Im = x3Im + x4Im;
      const diff3Re = x3Re - x4Re;
      const diff3Im = x3Im - x4Im;
      const even1Re = x0Re + cos1 * sum1Re + cos2 * sum2Re + cos3 * sum3Re;
      const even1Im = x0Im + cos1 * sum1Im + cos2 * sum2Im + cos3 * sum3Im;
      const odd1Re = sin1 * diff1Re + sin2 * diff2Re + sin3 * diff3Re;
      const odd1Im = sin1 * diff1Im + sin2 * diff2Im + sin3 * diff3Im;
      const y1Re = even1Re + odd1Im;
      const y1Im = even1Im - odd1Re;
      const y6Re = even1Re - odd1Im;
      const y6Im = even1Im + odd1Re;
      const even2Re = x0Re + cos2 * sum1Re + cos3 * sum2Re + cos1 * sum3Re;
      const even2Im = x0Im + cos2 * sum1Im + cos3 * sum2Im + cos1 * sum3Im;
      const odd2Re = sin2 * diff1Re - sin3 * diff2Re - sin1 * diff3Re;
      const odd2Im = sin2 * diff1Im - sin3 * diff2Im - sin1 * diff3Im;
      const y2Re = even2Re + odd2Im;
      const y2Im = even2Im - odd2Re;
      const y5Re = even2Re - odd2Im;
      const y5Im = even2Im + odd2Re;
      const even3Re = x0Re + cos3 * sum1Re + cos1 * sum2Re + cos2 * sum3Re;
      const even3Im = x0Im + cos3 * sum1Im + cos1 * sum2Im + cos2 * sum3Im;
      const odd3Re = sin3 * diff1Re - sin1 * diff2Re + sin2 * diff3Re;
      const odd3Im = sin3 * diff1Im - sin1 * diff2Im + sin2 * diff3Im;
      const y3Re = even3Re + odd3Im;
      const y3Im = even3Im - odd3Re;
      const y4Re = even3Re - odd3Im;
      const y4Im = even3Im + odd3Re;
      const target = i + 6 * start;
      outRe[target] = x0Re + sum1Re + sum2Re + sum3Re;
      outIm[target] = x0Im + sum1Im + sum2Im + sum3Im;
      outRe[target + stride] = y1Re * w1Re - y1Im * w1Im;
      outIm[target + stride] = y1Re * w1Im + y1Im * w1Re;
      outRe[target + 2 * stride] = y2Re * w2Re - y2Im * w2Im;
      outIm[target + 2 * stride] = y2Re * w2Im + y2Im * w2Re;
      outRe[target + 3 * stride] = y3Re * w3Re - y3Im * w3Im;
      outIm[target + 3 * stride] = y3Re * w3Im + y3Im * w3Re;
      outRe[target + 4 * stride] = y4Re * w4Re - y4Im * w4Im;
      outIm[target + 4 * stride] = y4Re * w4Im + y4Im * w4Re;
      outRe[target + 5 * stride] = y5Re * w5Re - y5Im * w5Im;
      outIm[target + 5 * stride] = y5Re * w5Im + y5Im * w5Re;
      outRe[target + 6 * stride] = y6Re * w6Re - y6Im * w6Im;
      outIm[target + 6 * stride] = y6Re * w6Im + y6Im * w6Re;
    }
  }
}
