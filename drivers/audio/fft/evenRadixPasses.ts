import type { ComplexArray } from './ComplexArray';

export function runRadix2Pass(
  input: ComplexArray,
  output: ComplexArray,
  twiddles: ComplexArray,
  stride: number,
): void {
  const { real: inRe, imaginary: inIm } = input;
  const { real: outRe, imaginary: outIm } = output;
  const { real: twiddleRe, imaginary: twiddleIm } = twiddles;
  const span = (inRe.length / 2) | 0;
  for (let start = 0; start < span; start += stride) {
    const w1Re = twiddleRe[start];
    const w1Im = twiddleIm[start];
    for (let i = start; i < start + stride; i++) {
      const x0Re = inRe[i];
      const x0Im = inIm[i];
      const x1Re = inRe[i + span];
      const x1Im = inIm[i + span];
      const y1Re = x0Re - x1Re;
      const y1Im = x0Im - x1Im;
      const target = i + start;
      outRe[target] = x0Re + x1Re;
      outIm[target] = x0Im + x1Im;
      outRe[target + stride] = y1Re * w1Re - y1Im * w1Im;
      outIm[target + stride] = y1Re * w1Im + y1Im * w1Re;
    }
  }
}

export function runRadix4Pass(
  input: ComplexArray,
  output: ComplexArray,
  twiddles: ComplexArray,
  stride: number,
): void {
  const { real: inRe, imaginary: inIm } = input;
  const { real: outRe, imaginary: outIm } = output;
  const { real: twiddleRe, imaginary: twiddleIm } = twiddles;
  const span = (inRe.length / 4) | 0;
  for (let start = 0; start < span; start += stride) {
    const w1Re = twiddleRe[start];
    const w1Im = twiddleIm[start];
    const w2Re = twiddleRe[2 * start];
    const w2Im = twiddleIm[2 * start];
    const w3Re = twiddleRe[3 * start];
    const w3Im = twiddleIm[3 * start];
    for (let i = start; i < start + stride; i++) {
      const x0Re = inRe[i];
      const x0Im = inIm[i];
      const x1Re = inRe[i + span];
      const x1Im = inIm[i + span];
      const x2Re = inRe[i + 2 * span];
      const x2Im = inIm[i + 2 * span];
      const x3Re = inRe[i + 3 * span];
      const x3Im = inIm[i + 3 * span];
      const evenSumRe = x0Re + x2Re;
      const evenSumIm = x0Im + x2Im;
      const evenDiffRe = x0Re - x2Re;
      const evenDiffIm = x0Im - x2Im;
      const oddSumRe = x1Re + x3Re;
      const oddSumIm = x1Im + x3Im;
      const oddDiffRe = x1Re - x3Re;
      const oddDiffIm = x1Im - x3Im;
      const y1Re = evenDiffRe + oddDiffIm;
      const y1Im = evenDiffIm - oddDiffRe;
      const y2Re = evenSumRe - oddSumRe;
      const y2Im = evenSumIm - oddSumIm;
      const y3Re = evenDiffRe - oddDiffIm;
      const y3Im = evenDiffIm + oddDiffRe;
      const target = i + 3 * start;
      outRe[target] = evenSumRe + oddSumRe;
      outIm[target] = evenSumIm + oddSumIm;
      outRe[target + stride] = y1Re * w1Re - y1Im * w1Im;
      outIm[target + stride] = y1Re * w1Im + y1Im * w1Re;
      outRe[target + 2 * stride] = y2Re * w2Re - y2Im * w2Im;
      outIm[target + 2 * stride] = y2Re * w2Im + y2Im * w2Re;
      outRe[target + 3 * stride] = y3Re * w3Re - y3Im * w3Im;
      outIm[target + 3 * stride] = y3Re * w3Im + y3Im * w3Re;
    }
  }
}
