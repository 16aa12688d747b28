import type { FloatAudio } from '../../../src/music/floatAudio';
import type { Frames } from '../../../src/types/units';
import { createComplexArray, type ComplexArray } from '../fft/ComplexArray';
import { Fft } from '../fft/Fft';
import { createHannWindow, readWindowed } from '../fft/windows';

/** The spectra of one window. All but `packed` hold the bins from 0 to the Nyquist frequency. */
export interface StereoSpectrum {
  /** The transform of left + i * right. */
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
  private readonly scratch: ComplexArray;

  constructor(private readonly windowLength: Frames) {
    this.hopLength = windowLength / 2;
    this.binCount = windowLength / 2 + 1;
    this.fft = new Fft(windowLength);
    this.window = createHannWindow(windowLength).map(Math.sqrt);
    this.scratch = createComplexArray(windowLength);
  }

  /** Mono audio is analysed as two equal channels. */
  analyzeWindow(
    { channels: [left, right = left] }: FloatAudio,
    centre: Frames,
  ): StereoSpectrum {
    const { windowLength, binCount } = this;
    const packed = createComplexArray(windowLength);
    const { real, imaginary } = packed;
    readWindowed(real, left, centre - windowLength / 2, this.window);
    readWindowed(imaginary, right, centre - windowLength / 2, this.window);
    this.fft.transformForward(packed);

    const mid = createComplexArray(binCount);
    const side = createComplexArray(binCount);
    const powers = new Float64Array(binCount);
    for (let bin = 0; bin < binCount; bin++) {
      const mirrorBin = (windowLength - bin) % windowLength;
      const leftRe = real[bin] + real[mirrorBin];
      const leftIm = imaginary[bin] - imaginary[mirrorBin];
      const rightRe = imaginary[bin] + imaginary[mirrorBin];
      const rightIm = real[mirrorBin] - real[bin];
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
    const { windowLength, binCount, window, scratch } = this;
    const { real, imaginary } = spectrum.packed;
    for (let bin = 0; bin < windowLength; bin++) {
      const gain =
        mask[bin < binCount ? bin : windowLength - bin] / windowLength;
      scratch.real[bin] = real[bin] * gain;
      scratch.imaginary[bin] = imaginary[bin] * gain;
    }
    this.fft.transformInverse(scratch);

    const start = centre - windowLength / 2;
    output.channels.forEach((samples, channel) => {
      const block = channel === 0 ? scratch.real : scratch.imaginary;
      const end = Math.min(windowLength, samples.length - start);
      for (let i = Math.max(0, -start); i < end; i++) {
        samples[start + i] += block[i] * window[i];
      }
    });
  }
}
