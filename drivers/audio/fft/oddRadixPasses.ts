import type { ComplexArray } from './ComplexArray';

// Inputs j and radix - j have conjugate roots of unity, so each pair reduces to a sum and a difference.

export function runRadix3Pass(
  input: ComplexArray,
  output: ComplexArray,
  twiddles: ComplexArray,
  stride: number,
): void {
  const { real: inRe, imaginary: inIm } = input;
  const { real: outRe, imaginary: outIm } = output;
  const { real: twiddleRe, imaginary: twiddleIm } = twiddles;
  const span = (inRe.length / 3) | 0;
  const cos1 = twiddleRe[span];
  const sin1 = -twiddleIm[span];
  for (let start = 0; start < span; start += stride) {
    const w1Re = twiddleRe[start];
    const w1Im = twiddleIm[start];
    const w2Re = twiddleRe[2 * start];
    const w2Im = twiddleIm[2 * start];
    for (let i = start; i < start + stride; i++) {
      const x0Re = inRe[i];
      const x0Im = inIm[i];
      const x1Re = inRe[i + span];
      const x1Im = inIm[i + span];
      const x2Re = inRe[i + 2 * span];
      const x2Im = inIm[i + 2 * span];
      const sum1Re = x1Re + x2Re;
      const sum1Im = x1Im + x2Im;
      const diff1Re = x1Re - x2Re;
      const diff1Im = x1Im - x2Im;
      const even1Re = x0Re + cos1 * sum1Re;
      const even1Im = x0Im + cos1 * sum1Im;
      const odd1Re = sin1 * diff1Re;
      const odd1Im = sin1 * diff1Im;
      const y1Re = even1Re + odd1Im;
      const y1Im = even1Im - odd1Re;
      const y2Re = even1Re - odd1Im;
      const y2Im = even1Im + odd1Re;
      const target = i + 2 * start;
      outRe[target] = x0Re + sum1Re;
      outIm[target] = x0Im + sum1Im;
      outRe[target + stride] = y1Re * w1Re - y1Im * w1Im;
      outIm[target + stride] = y1Re * w1Im + y1Im * w1Re;
      outRe[target + 2 * stride] = y2Re * w2Re - y2Im * w2Im;
      outIm[target + 2 * stride] = y2Re * w2Im + y2Im * w2Re;
    }
  }
}

export function runRadix5Pass(
  input: ComplexArray,
  output: ComplexArray,
  twiddles: ComplexArray,
  stride: number,
): void {
  const { real: inRe, imaginary: inIm } = input;
  const { real: outRe, imaginary: outIm } = output;
  const { real: twiddleRe, imaginary: twiddleIm } = twiddles;
  const span = (inRe.length / 5) | 0;
  const cos1 = twiddleRe[span];
  const sin1 = -twiddleIm[span];
  const cos2 = twiddleRe[2 * span];
  const sin2 = -twiddleIm[2 * span];
  for (let start = 0; start < span; start += stride) {
    const w1Re = twiddleRe[start];
    const w1Im = twiddleIm[start];
    const w2Re = twiddleRe[2 * start];
    const w2Im = twiddleIm[2 * start];
    const w3Re = twiddleRe[3 * start];
    const w3Im = twiddleIm[3 * start];
    const w4Re = twiddleRe[4 * start];
    const w4Im = twiddleIm[4 * start];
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
      const sum1Re = x1Re + x4Re;
      const sum1Im = x1Im + x4Im;
      const diff1Re = x1Re - x4Re;
      const diff1Im = x1Im - x4Im;
      const sum2Re = x2Re + x3Re;
      const sum2Im = x2Im + x3Im;
      const diff2Re = x2Re - x3Re;
      const diff2Im = x2Im - x3Im;
      const even1Re = x0Re + cos1 * sum1Re + cos2 * sum2Re;
      const even1Im = x0Im + cos1 * sum1Im + cos2 * sum2Im;
      const odd1Re = sin1 * diff1Re + sin2 * diff2Re;
      const odd1Im = sin1 * diff1Im + sin2 * diff2Im;
      const y1Re = even1Re + odd1Im;
      const y1Im = even1Im - odd1Re;
      const y4Re = even1Re - odd1Im;
      const y4Im = even1Im + odd1Re;
      const even2Re = x0Re + cos2 * sum1Re + cos1 * sum2Re;
      const even2Im = x0Im + cos2 * sum1Im + cos1 * sum2Im;
      const odd2Re = sin2 * diff1Re - sin1 * diff2Re;
      const odd2Im = sin2 * diff1Im - sin1 * diff2Im;
      const y2Re = even2Re + odd2Im;
      const y2Im = even2Im - odd2Re;
      const y3Re = even2Re - odd2Im;
      const y3Im = even2Im + odd2Re;
      const target = i + 4 * start;
      outRe[target] = x0Re + sum1Re + sum2Re;
      outIm[target] = x0Im + sum1Im + sum2Im;
      outRe[target + stride] = y1Re * w1Re - y1Im * w1Im;
      outIm[target + stride] = y1Re * w1Im + y1Im * w1Re;
      outRe[target + 2 * stride] = y2Re * w2Re - y2Im * w2Im;
      outIm[target + 2 * stride] = y2Re * w2Im + y2Im * w2Re;
      outRe[target + 3 * stride] = y3Re * w3Re - y3Im * w3Im;
      outIm[target + 3 * stride] = y3Re * w3Im + y3Im * w3Re;
      outRe[target + 4 * stride] = y4Re * w4Re - y4Im * w4Im;
      outIm[target + 4 * stride] = y4Re * w4Im + y4Im * w4Re;
    }
  }
}
