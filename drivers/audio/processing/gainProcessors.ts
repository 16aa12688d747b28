import { convertDecibelsToGain } from '../../../src/music/curves';
import type { Milliseconds } from '../../../src/types/units';
import type { ProcessorFactory } from './Processor';

// For mono audio `right` aliases `left`, so each loop reads both samples before it writes either.

/** A stereo-linked, hard-knee peak compressor. Unlike the send effect, its ratio applies to decibels. */
export const createCompressorProcessor: ProcessorFactory<'compressor'> = (
  values,
  sampleRate,
) => {
  const getDecayFactor = (time: Milliseconds): number =>
    Math.exp(-1000 / (time * sampleRate));
  const attackFactor = getDecayFactor(values.attack);
  const releaseFactor = getDecayFactor(values.release);
  const threshold = convertDecibelsToGain(values.threshold);
  const makeUpGain = convertDecibelsToGain(values.makeUpGain);
  const exponent = 1 / values.ratio - 1;
  let peak = 0;
  let envelope = 0;
  return ([left, right = left]) => {
    const frameCount = left.length;
    for (let i = 0; i < frameCount; i++) {
      const leftSample = left[i];
      const rightSample = right[i];
      peak = Math.max(
        leftSample,
        -leftSample,
        rightSample,
        -rightSample,
        peak * releaseFactor,
      );
      envelope = peak + (envelope - peak) * attackFactor;
      const reduction =
        envelope > threshold ? (envelope / threshold) ** exponent : 1;
      left[i] = leftSample * reduction * makeUpGain;
      right[i] = rightSample * reduction * makeUpGain;
    }
  };
};

/** The gain starts at 1, which preserves the sound's attack. */
export const createTremoloProcessor: ProcessorFactory<'tremolo'> = (
  { rate, depth },
  sampleRate,
) => {
  const radiansPerFrame = (2 * Math.PI * rate) / sampleRate;
  const amplitude = depth / 100 / 2;
  return ([left, right = left], frameOffset) => {
    const frameCount = left.length;
    for (let i = 0; i < frameCount; i++) {
      const leftSample = left[i];
      const rightSample = right[i];
      const gain =
        1 - amplitude * (1 - Math.cos(radiansPerFrame * (frameOffset + i)));
      left[i] = leftSample * gain;
      right[i] = rightSample * gain;
    }
  };
};
