import type { Hertz } from '../../../src/types/units';
import { getOnePoleCoefficient } from '../effects/Effect';
import type { ProcessorFactory } from './Processor';

const TRACKING_CUTOFF: Hertz = 120;
const SUB_OCTAVE_CUTOFF: Hertz = 400;
const DC_CUTOFF: Hertz = 20;
/** A rectified sine has less than half of the sine's amplitude at the octave. */
const RECTIFIER_GAIN = 2;

/**
 * A monophonic octaver, as in analogue pedals. Inverting every second cycle of the fundamental gives
 * the lower octave, and rectification the upper one. Both are centred, so they cannot cancel in mono.
 */
export const createOctaverProcessor: ProcessorFactory<'octaver'> = (
  values,
  sampleRate,
) => {
  const trackingCoefficient = getOnePoleCoefficient(
    TRACKING_CUTOFF,
    sampleRate,
  );
  const subOctaveCoefficient = getOnePoleCoefficient(
    SUB_OCTAVE_CUTOFF,
    sampleRate,
  );
  const dcCoefficient = getOnePoleCoefficient(DC_CUTOFF, sampleRate);
  const dryGain = values.dryLevel / 100;
  const downGain = values.downLevel / 100;
  const upGain = (RECTIFIER_GAIN * values.upLevel) / 100;
  let lowPassed = 0;
  let fundamental = 0;
  let polarity = 1;
  let subOctave = 0;
  let dcOffset = 0;
  return ([left, right = left]) => {
    const frameCount = left.length;
    for (let i = 0; i < frameCount; i++) {
      const leftSample = left[i];
      const rightSample = right[i];
      const input = 0.5 * (leftSample + rightSample);

      const wasNegative = fundamental < 0;
      lowPassed += (input - lowPassed) * trackingCoefficient;
      fundamental += (lowPassed - fundamental) * trackingCoefficient;
      if (wasNegative && fundamental >= 0) {
        polarity = -polarity;
      }
      subOctave += (polarity * input - subOctave) * subOctaveCoefficient;

      const rectified = input < 0 ? -input : input;
      dcOffset += (rectified - dcOffset) * dcCoefficient;

      const wet = downGain * subOctave + upGain * (rectified - dcOffset);
      left[i] = dryGain * leftSample + wet;
      right[i] = dryGain * rightSample + wet;
    }
  };
};
