import type { Frames } from '../../../src/types/units';
import type { ComplexArray } from '../fft/ComplexArray';
import { Fft } from '../fft/Fft';
import { getWorkspace } from '../fft/workspace';

const WORKSPACE = getWorkspace();

/** As a fraction of the lower Nyquist frequency, where the stopband starts. */
const PASSBAND_EDGE = 0.91;
/** At the lower rate. The low-pass filter's impulse response is negligible beyond this distance. */
export const FILTER_RADIUS: Frames = 112;
/** The shape parameter of the window whose transform has its main lobe within `FILTER_RADIUS`. */
const WINDOW_BETA = 15;

/**
 * The gain of each bin below the Nyquist frequency of an FFT of `length`. The transition band is the
 * integral of an exponential-of-semicircle window, which is as compact as a Kaiser window.
 */
function createLowPassGains(length: Frames, scale: number): Float64Array {
  const gains = new Float64Array(Math.ceil(length / 2));
  const transitionCount = Math.floor(gains.length * (1 - PASSBAND_EDGE));
  const integrals: number[] = [];
  let total = 0;
  for (let i = 0; i < transitionCount; i++) {
    const position = (2 * i + 1) / transitionCount - 1;
    total += Math.exp(WINDOW_BETA * Math.sqrt(1 - position ** 2));
    integrals.push(total);
  }
  gains.fill(scale);
  gains.set(integrals.map(integral => (scale * integral) / total));
  return gains.reverse();
}

/** Resamples one circular block of complex samples, by FFTs whose lengths are in the ratio of the rates. */
export class BlockResampler {
  readonly input: ComplexArray;
  readonly output: ComplexArray;
  private readonly inputFft: Fft;
  private readonly outputFft: Fft;
  private readonly gains: Float64Array;

  constructor(inputLength: Frames, outputLength: Frames) {
    this.inputFft = new Fft(inputLength);
    this.outputFft = new Fft(outputLength, inputLength);
    this.input = this.inputFft.data;
    this.output = this.outputFft.data;
    this.gains = createLowPassGains(
      Math.min(inputLength, outputLength),
      1 / inputLength,
    );
  }

  /** Fills `output` so that it starts at the fractional frame `offset` of `input`. Overwrites `input`. */
  resampleBlock(offset: number): void {
    this.inputFft.transformForward();
    this.outputFft.clearData();
    this.filterSpectrum(offset);
    this.outputFft.transformInverse();
  }

  /** Copies each bin with its low-pass gain, and with the phase that advances the signal by `offset` frames. */
  private filterSpectrum(offset: number): void {
    const { real, imaginary } = WORKSPACE;
    const { gains } = this;
    const sources = this.inputFft.binIndices;
    const targets = this.outputFft.binIndices;
    const inputLength = sources.length | 0;
    const lastSource = inputLength - 1;
    const lastTarget = (lastSource + targets.length) | 0;
    const binCount = gains.length | 0;
    const passbandCount = (binCount * PASSBAND_EDGE) | 0;
    const passbandGain = gains[0];
    const stepRe = Math.cos((2 * Math.PI * offset) / inputLength);
    const stepIm = Math.sin((2 * Math.PI * offset) / inputLength);
    let phaseRe = 1;
    let phaseIm = 0;
    let mirrorSource = lastSource;
    let mirrorTarget = lastTarget;
    real[inputLength] = real[0] * passbandGain;
    imaginary[inputLength] = imaginary[0] * passbandGain;
    for (let bin = 1; bin < binCount; bin++) {
      const nextRe = phaseRe * stepRe - phaseIm * stepIm;
      phaseIm = phaseRe * stepIm + phaseIm * stepRe;
      phaseRe = nextRe;
      const gain = bin < passbandCount ? passbandGain : gains[bin];
      const gainRe = gain * phaseRe;
      const gainIm = gain * phaseIm;

      const source = sources[bin];
      const outputIndex = targets[bin];
      const target = (inputLength + outputIndex) | 0;
      const re = real[source];
      const im = imaginary[source];
      real[target] = re * gainRe - im * gainIm;
      imaginary[target] = im * gainRe + re * gainIm;

      // The negative frequency has the conjugate gain.
      const mirrorRe = real[mirrorSource];
      const mirrorIm = imaginary[mirrorSource];
      real[mirrorTarget] = mirrorRe * gainRe + mirrorIm * gainIm;
      imaginary[mirrorTarget] = mirrorIm * gainRe - mirrorRe * gainIm;

      // The next one has the complementary digits of `bin`, so its index is as far from the end.
      mirrorSource = (lastSource - source) | 0;
      mirrorTarget = (lastTarget - outputIndex) | 0;
    }
  }
}
