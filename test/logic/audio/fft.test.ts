import { seededRandom } from '../../../bench/harness/random';
import { Fft } from '../../../drivers/audio/fft/Fft';
import { WORKSPACE_LENGTH } from '../../../drivers/audio/fft/workspace';

const LENGTHS = [1, 2, 3, 4, 5, 7, 9, 25, 32, 49, 120, 210];
const FIRST_INDEX = 11;
const MAX_ERROR = 1e-9;

/** Fills the data of `fft` with noise, and returns a copy of it. */
function loadNoise({ data, length }: Fft) {
  const random = seededRandom(length);
  const real = Array.from({ length }, random.next);
  const imaginary = Array.from({ length }, random.next);
  data.real.set(real);
  data.imaginary.set(imaginary);
  return { real, imaginary };
}

function computeDftBin({ real, imaginary }, bin: number) {
  let sumRe = 0;
  let sumIm = 0;
  for (let i = 0; i < real.length; i++) {
    const angle = (-2 * Math.PI * bin * i) / real.length;
    sumRe += real[i] * Math.cos(angle) - imaginary[i] * Math.sin(angle);
    sumIm += real[i] * Math.sin(angle) + imaginary[i] * Math.cos(angle);
  }
  return [sumRe, sumIm];
}

test.each(LENGTHS)(
  'a forward transform of length %d equals the DFT',
  length => {
    const fft = new Fft(length, FIRST_INDEX);
    const input = loadNoise(fft);
    fft.transformForward();
    const errors = Array.from(fft.binIndices, (index, bin) => {
      const [re, im] = computeDftBin(input, bin);
      return Math.hypot(
        fft.data.real[index] - re,
        fft.data.imaginary[index] - im,
      );
    });
    expect(Math.max(...errors)).toBeLessThan(MAX_ERROR);
  },
);

test.each(LENGTHS)(
  'an inverse transform of length %d restores the input',
  length => {
    const fft = new Fft(length, FIRST_INDEX);
    const { real, imaginary } = loadNoise(fft);
    fft.transformForward();
    fft.transformInverse();
    const errors = real.map((_, i) =>
      Math.hypot(
        fft.data.real[i] / length - real[i],
        fft.data.imaginary[i] / length - imaginary[i],
      ),
    );
    expect(Math.max(...errors)).toBeLessThan(MAX_ERROR);
  },
);

test('a length with a prime factor above 7 is rejected', () => {
  expect(() => new Fft(22)).toThrow('length 22');
});

test('a transform beyond the workspace is rejected', () => {
  expect(() => new Fft(WORKSPACE_LENGTH, 1)).toThrow('exceeds the workspace');
});
