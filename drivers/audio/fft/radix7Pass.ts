import type { FftPass } from './FftPass';
import { getWorkspace } from './workspace';

const WORKSPACE = getWorkspace();

/** Needed for 44,100 Hz, which is divisible by 49. It has the structure of the other odd radices. */
export function runRadix7Pass(pass: FftPass): void {
  const { real, imaginary } = WORKSPACE;
  const { twiddles, span, groupStride, butterflyStride, groupExtent } = pass;
  const cos1 = Math.cos((2 * Math.PI) / 7);
  const sin1 = pass.direction * Math.sin((2 * Math.PI) / 7);
  const cos2 = Math.cos((4 * Math.PI) / 7);
  const sin2 = pass.direction * Math.sin((4 * Math.PI) / 7);
  const cos3 = Math.cos((6 * Math.PI) / 7);
  const sin3 = pass.direction * Math.sin((6 * Math.PI) / 7);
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
    const w5Re = w2Re * w3Re - w2Im * w3Im;
    const w5Im = w2Re * w3Im + w2Im * w3Re;
    const w6Re = w3Re * w3Re - w3Im * w3Im;
    const w6Im = 2 * w3Re * w3Im;
    const end = start + groupExtent;
    for (let i0 = start; i0 < end; i0 += butterflyStride) {
      const i1 = (i0 + span) | 0;
      const i2 = (i1 + span) | 0;
      const i3 = (i2 + span) | 0;
      const i4 = (i3 + span) | 0;
      const i5 = (i4 + span) | 0;
      const i6 = (i5 + span) | 0;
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
      let x5Re = real[i5];
      let x5Im = imaginary[i5];
      let x6Re = real[i6];
      let x6Im = imaginary[i6];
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
        const rotated5Re = x5Re * w5Re - x5Im * w5Im;
        x5Im = x5Re * w5Im + x5Im * w5Re;
        x5Re = rotated5Re;
        const rotated6Re = x6Re * w6Re - x6Im * w6Im;
        x6Im = x6Re * w6Im + x6Im * w6Re;
        x6Re = rotated6Re;
      }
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
      real[i0] = x0Re + sum1Re + sum2Re + sum3Re;
      imaginary[i0] = x0Im + sum1Im + sum2Im + sum3Im;
      const even1Re = x0Re + cos1 * sum1Re + cos2 * sum2Re + cos3 * sum3Re;
      const even1Im = x0Im + cos1 * sum1Im + cos2 * sum2Im + cos3 * sum3Im;
      const odd1Re = sin1 * diff1Re + sin2 * diff2Re + sin3 * diff3Re;
      const odd1Im = sin1 * diff1Im + sin2 * diff2Im + sin3 * diff3Im;
      real[i1] = even1Re + odd1Im;
      imaginary[i1] = even1Im - odd1Re;
      real[i6] = even1Re - odd1Im;
      imaginary[i6] = even1Im + odd1Re;
      const even2Re = x0Re + cos2 * sum1Re + cos3 * sum2Re + cos1 * sum3Re;
      const even2Im = x0Im + cos2 * sum1Im + cos3 * sum2Im + cos1 * sum3Im;
      const odd2Re = sin2 * diff1Re - sin3 * diff2Re - sin1 * diff3Re;
      const odd2Im = sin2 * diff1Im - sin3 * diff2Im - sin1 * diff3Im;
      real[i2] = even2Re + odd2Im;
      imaginary[i2] = even2Im - odd2Re;
      real[i5] = even2Re - odd2Im;
      imaginary[i5] = even2Im + odd2Re;
      const even3Re = x0Re + cos3 * sum1Re + cos1 * sum2Re + cos2 * sum3Re;
      const even3Im = x0Im + cos3 * sum1Im + cos1 * sum2Im + cos2 * sum3Im;
      const odd3Re = sin3 * diff1Re - sin1 * diff2Re + sin2 * diff3Re;
      const odd3Im = sin3 * diff1Im - sin1 * diff2Im + sin2 * diff3Im;
      real[i3] = even3Re + odd3Im;
      imaginary[i3] = even3Im - odd3Re;
      real[i4] = even3Re - odd3Im;
      imaginary[i4] = even3Im + odd3Re;
    }
  }
}
