import { getFrameCount, type FloatAudio } from '../../../src/music/floatAudio';
import type { Frames } from '../../../src/types/units';
import type { Steps } from '../../../src/types/work';
import { isFftLength } from '../fft/Fft';
import { WORKSPACE_LENGTH } from '../fft/workspace';
import { BlockResampler, FILTER_RADIUS } from './BlockResampler';
import { forEachBlock } from './forEachBlock';

/** The shortest input and output lengths that have the same duration. */
export interface RateRatio {
  inputPeriod: Frames;
  outputPeriod: Frames;
}

/** At the lower rate. Shorter blocks lose more to their overlap, and longer ones need more FFT passes. */
const MIN_BLOCK_LENGTH: Frames = 16 * FILTER_RADIUS;

function getPeriodsPerBlock({ inputPeriod, outputPeriod }: RateRatio): number {
  let periodCount = 1;
  while (periodCount * Math.min(inputPeriod, outputPeriod) < MIN_BLOCK_LENGTH) {
    periodCount *= 2;
  }
  return periodCount;
}

/** True for any two standard rates. */
export function canResampleByFft(ratio: RateRatio): boolean {
  const { inputPeriod, outputPeriod } = ratio;
  return (
    isFftLength(inputPeriod) &&
    isFftLength(outputPeriod) &&
    getPeriodsPerBlock(ratio) * (inputPeriod + outputPeriod) <= WORKSPACE_LENGTH
  );
}

/** Fills `block` from frame `start` of `samples`, with zeros outside them. */
function readBlock(
  block: Float64Array,
  samples: Float32Array,
  start: Frames,
): void {
  const paddingLength = Math.max(0, -start);
  const body = samples.subarray(start + paddingLength, start + block.length);
  block.fill(0, 0, paddingLength);
  block.set(body, paddingLength);
  block.fill(0, paddingLength + body.length);
}

/** Copies as much of `block` as fits to frame `start` of `samples`. */
function writeBlock(
  block: Float64Array,
  samples: Float32Array,
  start: Frames,
): void {
  const target = samples.subarray(start, start + block.length);
  target.set(block.subarray(0, target.length));
}

/**
 * Fills `output` by overlap-save. The filter is real, so the two halves of a channel share each
 * transform as its real and imaginary parts. A channel's result does not depend on the other's samples.
 */
export function resampleByFft(
  input: FloatAudio,
  output: FloatAudio,
  ratio: RateRatio,
): Steps<void> {
  const { inputPeriod, outputPeriod } = ratio;
  const shorterPeriod = Math.min(inputPeriod, outputPeriod);
  const periodsPerBlock = getPeriodsPerBlock(ratio);
  const resampler = new BlockResampler(
    periodsPerBlock * inputPeriod,
    periodsPerBlock * outputPeriod,
  );
  // The transform is circular, so both ends of an output block are invalid.
  const margin = Math.ceil((FILTER_RADIUS * outputPeriod) / shorterPeriod);
  const firstBlock = resampler.output.real.subarray(margin, -margin);
  const secondBlock = resampler.output.imaginary.subarray(margin, -margin);

  // Whole periods, so that both halves have the same fractional offset.
  const secondPeriod = Math.ceil(getFrameCount(output) / outputPeriod / 2);
  const secondInputStart = secondPeriod * inputPeriod;
  const secondOutputStart = secondPeriod * outputPeriod;

  function resampleBlock(from: Frames): void {
    const position = ((from - margin) * inputPeriod) / outputPeriod;
    const start = Math.floor(position);
    input.channels.forEach((source, channelIndex) => {
      const target = output.channels[channelIndex];
      readBlock(resampler.input.real, source, start);
      readBlock(resampler.input.imaginary, source, secondInputStart + start);
      resampler.resampleBlock(position - start);
      writeBlock(firstBlock, target, from);
      writeBlock(secondBlock, target, secondOutputStart + from);
    });
  }

  return forEachBlock(secondOutputStart, resampleBlock, firstBlock.length);
}
