import type { FftPass } from './FftPass';
import { getWorkspace } from './workspace';

const WORKSPACE = getWorkspace();

export function runRadix2Pass(pass: FftPass): void {
  const { real, imaginary } = WORKSPACE;
  const { twiddles, span, groupStride, butterflyStride, groupExtent } = pass;
  const twiddleCount = twiddles.length;
  let start = pass.firstIndex;
  for (let t = 0; t < twiddleCount; t += 2, start += groupStride) {
    const w1Re = twiddles[t];
    const w1Im = twiddles[t + 1];
    const end = start + groupExtent;
    for (let i0 = start; i0 < end; i0 += butterflyStride) {
      const i1 = (i0 + span) | 0;
      const x0Re = real[i0];
      const x0Im = imaginary[i0];
      let x1Re = real[i1];
      let x1Im = imaginary[i1];
      if (t > 0) {
        const rotated1Re = x1Re * w1Re - x1Im * w1Im;
        x1Im = x1Re * w1Im + x1Im * w1Re;
        x1Re = rotated1Re;
      }
      real[i0] = x0Re + x1Re;
      imaginary[i0] = x0Im + x1Im;
      real[i1] = x0Re - x1Re;
      imaginary[i1] = x0Im - x1Im;
    }
  }
}

export function runRadix4Pass(pass: FftPass): void {
  const { real, imaginary } = WORKSPACE;
  const { twiddles, span, groupStride, butterflyStride, groupExtent } = pass;
  const { direction } = pass;
  const twiddleCount = twiddles.length;
  let start = pass.firstIndex;
  for (let t = 0; t < twiddleCount; t += 2, start += groupStride) {
    const w1Re = twiddles[t];
    const w1Im = twiddles[t + 1];
    const w2Re = w1Re * w1Re - w1Im * w1Im;
    const w2Im = 2 * w1Re * w1Im;
    const w3Re = w1Re * w2Re - w1Im * w2Im;
    const w3Im = w1Re * w2Im + w1Im * w2Re;
    const end = start + groupExtent;
    for (let i0 = start; i0 < end; i0 += butterflyStride) {
      const i1 = (i0 + span) | 0;
      const i2 = (i1 + span) | 0;
      const i3 = (i2 + span) | 0;
      const x0Re = real[i0];
      const x0Im = imaginary[i0];
      let x1Re = real[i1];
      let x1Im = imaginary[i1];
      let x2Re = real[i2];
      let x2Im = imaginary[i2];
      let x3Re = real[i3];
      let x3Im = imaginary[i3];
      if (t > 0) {
        const rotated1Re = x1Re * w1Re - x1Im * w1Im;
        x1Im = x1Re * w1Im + x1Im * w1Re;
        x1Re = rotated1Re;
        const rotated2Re = x2Re * w2Re - x2Im * w2Im;
        x2Im = x2Re * w2Im + x2Im * w2Re;
        x2Re = rotated2Re;
        const rotated3Re = x3Re * w3Re - x3Im * w3Im;
        x3Im = x3Re * w3Im + x3Im * w3Re;
        x3Re = rotated3Re;
      }
      const evenSumRe = x0Re + x2Re;
      const evenSumIm = x0Im + x2Im;
      const evenDiffRe = x0Re - x2Re;
      const evenDiffIm = x0Im - x2Im;
      const oddSumRe = x1Re + x3Re;
      const oddSumIm = x1Im + x3Im;
      const oddDiffRe = direction * (x1Re - x3Re);
      const oddDiffIm = direction * (x1Im - x3Im);
      real[i0] = evenSumRe + oddSumRe;
      imaginary[i0] = evenSumIm + oddSumIm;
      real[i1] = evenDiffRe + oddDiffIm;
      imaginary[i1] = evenDiffIm - oddDiffRe;
      real[i2] = evenSumRe - oddSumRe;
      imaginary[i2] = evenSumIm - oddSumIm;
      real[i3] = evenDiffRe - oddDiffIm;
      imaginary[i3] = evenDiffIm + oddDiffRe;
    }
  }
}
