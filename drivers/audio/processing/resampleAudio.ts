import type { FloatAudio } from '../../../src/music/floatAudio';
import {
  getAudioFormat,
  getOutputFormat,
  type AudioOperation,
} from '../../../src/music/processing/operations';
import type { Steps } from '../../../src/types/work';
import { allocateAudio } from './levels';
import {
  canResampleByFft,
  resampleByFft,
  type RateRatio,
} from './resampleByFft';
import { resampleBySinc } from './resampleBySinc';

type RateOperation = Extract<AudioOperation, { kind: 'resample' | 'repitch' }>;

function findGreatestCommonDivisor(a: number, b: number): number {
  return b === 0 ? a : findGreatestCommonDivisor(b, a % b);
}

function getRateRatio(input: FloatAudio, operation: RateOperation): RateRatio {
  if (operation.kind === 'repitch') {
    return { inputPeriod: 2 ** operation.octaves, outputPeriod: 1 };
  }
  const divisor = findGreatestCommonDivisor(
    input.sampleRate,
    operation.sampleRate,
  );
  return {
    inputPeriod: input.sampleRate / divisor,
    outputPeriod: operation.sampleRate / divisor,
  };
}

/** Linear-phase, zero-delay rate conversion. At an unchanged rate, `input` is returned without a copy. */
export function* resampleAudio(
  input: FloatAudio,
  operation: RateOperation,
): Steps<FloatAudio> {
  const ratio = getRateRatio(input, operation);
  if (ratio.inputPeriod === ratio.outputPeriod) {
    return input;
  }
  const output = allocateAudio(
    getOutputFormat(getAudioFormat(input), [operation]),
  );
  // The FFT is several times faster.
  if (canResampleByFft(ratio)) {
    yield* resampleByFft(input, output, ratio);
  } else {
    yield* resampleBySinc(input, output);
  }
  return output;
}
