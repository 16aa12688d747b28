import { getFrameCount, type FloatAudio } from '../../../src/music/floatAudio';
import type { Frames } from '../../../src/types/units';
import type { Steps } from '../../../src/types/work';
import { createComplexArray } from '../fft/ComplexArray';
import { Fft } from '../fft/Fft';
import { forEachBlock } from './forEachBlock';

/** The shortest input and output lengths that have the same duration. */
export interface RateRatio {
  inputPeriod: Frames;
  outputPeriod: Frames;
}

/** As a fraction of the lower Nyquist frequency, where the stopband starts. */
const PASSBAND_EDGE = 0.91;
/** At the lower rate. The low-pass filter's impulse response is negligible beyond this length. */
const FILTER_LENGTH: Frames = 320;
/** The minimum ratio of a block's length to its overlap. */
const MIN_BLOCK_RATIO = 12;

/** The low-pass gain of each bin below the Nyquist frequency of an FFT of `length`. */
function createLowPassGains(length: number, scale: number): Float64Array {
  return new Float64Array(Math.ceil(length / 2)).map((_, bin) => {
    const position = Math.min(
      1,
      (1 - (2 * bin) / length) / (1 - PASSBAND_EDGE),
    );
    // The integral of sin⁴, whose smoothness keeps the impulse response short.
    const angle = 2 * Math.PI * position;
    return (
      scale *
      (position + (Math.sin(2 * angle) - 8 * Math.sin(angle)) / (12 * Math.PI))
    );
  });
}

/** Fills `block` from frame `start`. The FFT is circular, so the `historyLength` earlier frames go at the end. */
function readBlock(
  block: Float64Array,
  samples: Float32Array,
  start: Frames,
  historyLength: Frames,
): void {
  const history = samples.subarray(Math.max(0, start - historyLength), start);
  const body = samples.subarray(start, start + block.length - historyLength);
  block.set(body);
  block.fill(0, body.length);
  block.set(history, block.length - history.length);
}

function copySpectrum(
  source: Float64Array,
  target: Float64Array,
  gains: Float64Array,
): void {
  const sourceLength = source.length;
  const targetLength = target.length;
  const binCount = gains.length;
  target.fill(0, binCount, targetLength - binCount + 1);
  target[0] = source[0] * gains[0];
  for (let bin = 1; bin < binCount; bin++) {
    const gain = gains[bin];
    target[bin] = source[bin] * gain;
    target[targetLength - bin] = source[sourceLength - bin] * gain;
  }
}

/**
 * Fills `output` by overlap-save, with forward and inverse FFTs whose lengths are in the ratio of
 * the rates. The filter is real, so two channels share a transform as its real and imaginary parts.
 */
export function resampleByFft(
  input: FloatAudio,
  output: FloatAudio,
  { inputPeriod, outputPeriod }: RateRatio,
): Steps<void> {
  const shorterPeriod = Math.min(inputPeriod, outputPeriod);
  const overlapPeriods = Math.ceil(FILTER_LENGTH / shorterPeriod);
  const blockPeriods =
    2 ** Math.ceil(Math.log2(MIN_BLOCK_RATIO * overlapPeriods));
  const inputLength = blockPeriods * inputPeriod;
  const outputLength = blockPeriods * outputPeriod;
  const historyLength = Math.floor((overlapPeriods * inputPeriod) / 2);
  const gains = createLowPassGains(
    blockPeriods * shorterPeriod,
    1 / inputLength,
  );

  const inputFft = new Fft(inputLength);
  const outputFft = new Fft(outputLength);
  const inputBlock = createComplexArray(inputLength);
  const outputBlock = createComplexArray(outputLength);
  const inputParts = [inputBlock.real, inputBlock.imaginary];
  const outputParts = [outputBlock.real, outputBlock.imaginary];

  function resampleBlock(from: Frames, to: Frames): void {
    const inputStart = (from / outputPeriod) * inputPeriod;
    inputBlock.imaginary.fill(0);
    input.channels.forEach((samples, channel) =>
      readBlock(inputParts[channel], samples, inputStart, historyLength),
    );
    inputFft.transformForward(inputBlock);
    copySpectrum(inputBlock.real, outputBlock.real, gains);
    copySpectrum(inputBlock.imaginary, outputBlock.imaginary, gains);
    outputFft.transformInverse(outputBlock);
    output.channels.forEach((samples, channel) =>
      samples.set(outputParts[channel].subarray(0, to - from), from),
    );
  }

  const hopLength = (blockPeriods - overlapPeriods) * outputPeriod;
  return forEachBlock(getFrameCount(output), resampleBlock, hopLength);
}
