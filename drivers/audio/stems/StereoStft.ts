import type { FloatAudio } from '../../../src/music/floatAudio';
import type { Frames } from '../../../src/types/units';
import { createComplexArray, type ComplexArray } from '../fft/ComplexArray';
import { Fft } from '../fft/Fft';
import { createHannWindow, readWindowed } from '../fft/windows';

/** The spectra of one window. All but `packed` hold the bins from 0 to the Nyquist frequency. */
export interface StereoSpectrum {
  /** The transform of left + i * right, in the order of `Fft.binIndices`. */
  packed: ComplexArray;
  /** The transform of left + right. */
  mid: ComplexArray;
  /** The transform of left - right. */
  side: ComplexArray;
  powers: Float64Array;
}

/** A short-time Fourier transform with half-overlapping sine windows, which reconstructs its input exactly. */
export class StereoStft {
  readonly hopLength: Frames;
  readonly binCount: number;
  private readonly fft: Fft;
  private readonly window: Float64Array;

  constructor(private readonly windowLength: Frames) {
    this.hopLength = windowLength / 2;
    this.binCount = windowLength / 2 + 1;
    this.fft = new Fft(windowLength);
    this.window = createHannWindow(windowLength).map(Math.sqrt);
  }

  /** Mono audio is analysed as two equal channels. */
  analyzeWindow(
    { channels: [left, right = left] }: FloatAudio,
    centre: Frames,
  ): StereoSpectrum {
    const { windowLength, binCount } = this;
    const { real, imaginary } = this.fft.data;
    const { binIndices } = this.fft;
    readWindowed(real, left, centre - windowLength / 2, this.window);
    readWindowed(imaginary, right, centre - windowLength / 2, this.window);
    this.fft.transformForward();
    const packed = { real: real.slice(), imaginary: imaginary.slice() };

    const mid = createComplexArray(binCount);
    const side = createComplexArray(binCount);
    const powers = new Float64Array(binCount);
    for (let bin = 0; bin < binCount; bin++) {
      const index = binIndices[bin];
      const mirrorIndex = binIndices[(windowLength - bin) % windowLength];
      const leftRe = real[index] + real[mirrorIndex];
      const leftIm = imaginary[index] - imaginary[mirrorIndex];
      const rightRe = imaginary[index] + imaginary[mirrorIndex];
      const rightIm = real[mirrorIndex] - real[index];
      mid.real[bin] = leftRe + rightRe;
      mid.imaginary[bin] = leftIm + rightIm;
      side.real[bin] = leftRe - rightRe;
      side.imaginary[bin] = leftIm - rightIm;
      powers[bin] =
        leftRe * leftRe +
        leftIm * leftIm +
        rightRe * rightRe +
        rightIm * rightIm;
    }
    return { packed, mid, side, powers };
  }

  /** Overlap-adds `spectrum`, with each bin scaled by `mask`, to `output`. */
  synthesizeWindow(
    output: FloatAudio,
    centre: Frames,
    spectrum: StereoSpectrum,
    mask: Float64Array,
  ): void {
    const { windowLength, binCount, window } = this;
    const { data, binIndices } = this.fft;
    const { real, imaginary } = spectrum.packed;
    for (let bin = 0; bin < windowLength; bin++) {
      const gain =
        mask[bin < binCount ? bin : windowLength - bin] / windowLength;
      const index = binIndices[bin];
      data.real[index] = real[index] * gain;
      data.imaginary[index] = imaginary[index] * gain;
    }
    this.fft.transformInverse();

    const start = centre - windowLength / 2;
    output.channels.forEach((samples, channel) => {
      const block = channel === 0 ? data.real : data.imaginary;
      const end = Math.min(windowLength, samples.length - start);
      for (let i = Math.max(0, -start); i < end; i++) {
        samples[start + i] += block[i] * window[i];
      }
    });
  }
}
