import type { FloatAudio } from '../../../src/music/floatAudio';
import type { Frames, Hertz } from '../../../src/types/units';
import type { Steps } from '../../../src/types/work';
import { Fft } from '../fft/Fft';
import { createHannWindow, readWindowed } from '../fft/windows';
import { resampleAudio } from '../processing/resampleAudio';

/** Returns a function that computes the power spectrum of the Hann window at `start`, below the Nyquist bin. */
export function createSpectrumReader(
  samples: Float32Array,
  windowLength: Frames,
  fftLength: Frames = windowLength,
): (start: Frames) => Float64Array {
  const fft = new Fft(fftLength);
  const window = createHannWindow(windowLength);
  const { real, imaginary } = fft.data;
  const { binIndices } = fft;
  const binCount = fftLength / 2;
  return start => {
    readWindowed(real, samples, start, window);
    imaginary.fill(0);
    fft.transformForward();
    const powers = new Float64Array(binCount);
    for (let bin = 0; bin < binCount; bin++) {
      const index = binIndices[bin];
      const re = real[index];
      const im = imaginary[index];
      powers[bin] = re * re + im * im;
    }
    return powers;
  };
}

export function isLocalMaximum(values: Float64Array, index: number): boolean {
  return (
    values[index] > values[index - 1] && values[index] >= values[index + 1]
  );
}

/** The fractional bin of the local maximum at `bin`, from a parabola through the log powers. */
export function interpolatePeakBin(powers: Float64Array, bin: number): number {
  const floor = powers[bin] * Number.EPSILON;
  const rise = Math.log(powers[bin] / (powers[bin - 1] + floor));
  const fall = Math.log(powers[bin] / (powers[bin + 1] + floor));
  return rise + fall > 0 ? bin + (0.5 * (rise - fall)) / (rise + fall) : bin;
}

/** A fractional MIDI pitch. */
export function convertHertzToPitch(frequency: Hertz): number {
  return 69 + 12 * Math.log2(frequency / 440);
}

/** Halves the sample rate as often as it stays at or above `minRate`. */
export function decimateAudio(
  audio: FloatAudio,
  minRate: Hertz,
): Steps<FloatAudio> {
  const octaves = Math.max(
    0,
    Math.floor(Math.log2(audio.sampleRate / minRate)),
  );
  return resampleAudio(audio, { kind: 'repitch', octaves });
}

/** Sums the bins from `from` up to `to`, which are clamped to the spectrum. */
export function sumPowers(
  powers: ArrayLike<number>,
  from = 0,
  to = powers.length,
): number {
  const end = Math.min(to, powers.length);
  let sum = 0;
  for (let i = Math.max(0, from); i < end; i++) {
    sum += powers[i];
  }
  return sum;
}
