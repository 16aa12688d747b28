import type { FftPass } from './FftPass';
import { getWorkspace } from './workspace';

const WORKSPACE = getWorkspace();

// Inputs j and radix - j have conjugate roots of unity, so each pair reduces to a sum and a difference.

export function runRadix3Pass(pass: FftPass): void {
  const { real, imaginary } = WORKSPACE;
  const { twiddles, span, groupStride, butterflyStride, groupExtent } = pass;
  const cos1 = Math.cos((2 * Math.PI) / 3);
  const sin1 = pass.direction * Math.sin((2 * Math.PI) / 3);
  const twiddleCount = twiddles.length;
  let start = pass.firstIndex;
  for (let t = 0; t < twiddleCount; t += 2, start += groupStride) {
    const w1Re = twiddles[t];
    const w1Im = twiddles[t + 1];
    const w2Re = w1Re * w1Re - w1Im * w1Im;
    const w2Im = 2 * w1Re * w1Im;
    const end = start + groupExtent;
    for (let i0 = start; i0 < end; i0 += butterflyStride) {
      const i1 = (i0 + span) | 0;
      const i2 = (i1 + span) | 0;
      const x0Re = real[i0];
      const x0Im = imaginary[i0];
      let x1Re = real[i1];
      let x1Im = imaginary[i1];
      let x2Re = real[i2];
      let x2Im = imaginary[i2];
      if (t > 0) {
        const rotated1Re = x1Re * w1Re - x1Im * w1Im;
        x1Im = x1Re * w1Im + x1Im * w1Re;
        x1Re = rotated1Re;
        const rotated2Re = x2Re * w2Re - x2Im * w2Im;
        x2Im = x2Re * w2Im + x2Im * w2Re;
        x2Re = rotated2Re;
      }
      const sum1Re = x1Re + x2Re;
      const sum1Im = x1Im + x2Im;
      const diff1Re = x1Re - x2Re;
      const diff1Im = x1Im - x2Im;
      real[i0] = x0Re + sum1Re;
      imaginary[i0] = x0Im + sum1Im;
      const even1Re = x0Re + cos1 * sum1Re;
      const even1Im = x0Im + cos1 * sum1Im;
      const odd1Re = sin1 * diff1Re;
      const odd1Im = sin1 * diff1Im;
      real[i1] = even1Re + odd1Im;
      imaginary[i1] = even1Im - odd1Re;
      real[i2] = even1Re - odd1Im;
      imaginary[i2] = even1Im + odd1Re;
    }
  }
}

export function runRadix5Pass(pass: FftPass): void {
  const { real, imaginary } = WORKSPACE;
  const { twiddles, span, groupStride, butterflyStride, groupExtent } = pass;
  const cos1 = Math.cos((2 * Math.PI) / 5);
  const sin1 = pass.direction * Math.sin((2 * Math.PI) / 5);
  const cos2 = Math.cos((4 * Math.PI) / 5);
  const sin2 = pass.direction * Math.sin((4 * Math.PI) / 5);
  const twiddleCount = twiddles.length;
  let start = pass.firstIndex;
  for (let t = 0; t < twiddleCount; t += 2, start += groupStride) {
    const w1Re = twiddles[t];
    const w1Im = twiddles[t + 1];
    const w2Re = w1Re * w1Re - w1Im * w1Im;
    const w2Im = 2 * w1Re * w1Im;
    const w3Re = w1Re * w2Re - w1Im * w2Im;
    const w3Im = w1Re * w2Im + w1Im * w2Re;
    const w4Re = w2Re * w2Re - w2Im * w2Im;
    const w4Im = 2 * w2Re * w2Im;
    const end = start + groupExtent;
    for (let i0 = start; i0 < end; i0 += butterflyStride) {
      const i1 = (i0 + span) | 0;
      const i2 = (i1 + span) | 0;
      const i3 = (i2 + span) | 0;
      const i4 = (i3 + span) | 0;
      const x0Re = real[i0];
      const x0Im = imaginary[i0];
      let x1Re = real[i1];
      let x1Im = imaginary[i1];
      let x2Re = real[i2];
      let x2Im = imaginary[i2];
      let x3Re = real[i3];
      let x3Im = imaginary[i3];
      let x4Re = real[i4];
      let x4Im = imaginary[i4];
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
        const rotated4Re = x4Re * w4Re - x4Im * w4Im;
        x4Im = x4Re * w4Im + x4Im * w4Re;
        x4Re = rotated4Re;
      }
      const sum1Re = x1Re + x4Re;
      const sum1Im = x1Im + x4Im;
      const diff1Re = x1Re - x4Re;
      const diff1Im = x1Im - x4Im;
      const sum2Re = x2Re + x3Re;
      const sum2Im = x2Im + x3Im;
      const diff2Re = x2Re - x3Re;
      const diff2Im = x2Im - x3Im;
      real[i0] = x0Re + sum1Re + sum2Re;
      imaginary[i0] = x0Im + sum1Im + sum2Im;
      const even1Re = x0Re + cos1 * sum1Re + cos2 * sum2Re;
      const even1Im = x0Im + cos1 * sum1Im + cos2 * sum2Im;
      const odd1Re = sin1 * diff1Re + sin2 * diff2Re;
      const odd1Im = sin1 * diff1Im + sin2 * diff2Im;
      real[i1] = even1Re + odd1Im;
      imaginary[i1] = even1Im - odd1Re;
      real[i4] = even1Re - odd1Im;
      imaginary[i4] = even1Im + odd1Re;
      const even2Re = x0Re + cos2 * sum1Re + cos1 * sum2Re;
      const even2Im = x0Im + cos2 * sum1Im + cos1 * sum2Im;
      const odd2Re = sin2 * diff1Re - sin1 * diff2Re;
      const odd2Im = sin2 * diff1Im - sin1 * diff2Im;
      real[i2] = even2Re + odd2Im;
      imaginary[i2] = even2Im - odd2Re;
      real[i3] = even2Re - odd2Im;
      imaginary[i3] = even2Im + odd2Re;
    }
  }
}
