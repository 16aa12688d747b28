import { convertDecibelsToGain } from '../../../src/music/curves';
import type { Hertz } from '../../../src/types/units';
import { getOnePoleCoefficient } from '../effects/Effect';
import { applyDistortion } from '../kernels/dynamics';
import {
  applyTwoPoleFilter,
  prewarpCutoff,
  type FilterBlend,
} from '../kernels/filters';
import { mixSignals } from './levels';
import type { Processor, ProcessorFactory } from './Processor';

const LOW_SHELF_FREQUENCY: Hertz = 200;
const HIGH_SHELF_FREQUENCY: Hertz = 4000;
const MID_Q = 0.9;

function createFilterProcessor(
  warpedCutoff: number,
  q: number,
  blend: FilterBlend,
): Processor {
  const states = [new Float32Array(2), new Float32Array(2)];
  return channels =>
    channels.forEach((samples, channel) =>
      applyTwoPoleFilter(
        samples,
        0,
        samples.length,
        states[channel],
        warpedCutoff,
        q,
        blend,
      ),
    );
}

/** Two shelves and a bell, each a blend of a state-variable filter's outputs. */
export const createEqProcessor: ProcessorFactory<'eq'> = (
  values,
  sampleRate,
) => {
  // The square root of each band's gain, which makes its boost and cut symmetric.
  const low = convertDecibelsToGain(values.lowGain / 2);
  const mid = convertDecibelsToGain(values.midGain / 2);
  const high = convertDecibelsToGain(values.highGain / 2);
  const bands = [
    createFilterProcessor(
      prewarpCutoff(LOW_SHELF_FREQUENCY, sampleRate) / Math.sqrt(low),
      Math.SQRT1_2,
      { dry: low, low: low ** 2 - low, high: 1 - low },
    ),
    createFilterProcessor(
      prewarpCutoff(values.midFrequency, sampleRate),
      MID_Q * mid,
      { dry: mid ** 2, low: 1 - mid ** 2, high: 1 - mid ** 2 },
    ),
    createFilterProcessor(
      prewarpCutoff(HIGH_SHELF_FREQUENCY, sampleRate) * Math.sqrt(high),
      Math.SQRT1_2,
      { dry: high, low: 1 - high, high: high ** 2 - high },
    ),
  ];
  return (channels, frameOffset) =>
    bands.forEach(processBand => processBand(channels, frameOffset));
};

function clipSamples(samples: Float32Array, drive: number): Float32Array {
  const frameCount = samples.length;
  const clipped = new Float32Array(frameCount);
  for (let i = 0; i < frameCount; i++) {
    const driven = samples[i] * drive;
    clipped[i] = driven * driven > 1 ? Math.sign(driven) : driven;
  }
  return clipped;
}

/** A hard clipper, a soft saturator and a low-pass filter in series. */
export const createDistortionProcessor: ProcessorFactory<'distortion'> = (
  values,
  sampleRate,
) => {
  const clipDrive = convertDecibelsToGain(values.clipping);
  const saturationDrive = convertDecibelsToGain(values.saturation);
  // Offsets the loudness that the drive adds to a moderate signal.
  const outputGain = (clipDrive * saturationDrive) ** -0.2;
  const toneCoefficient = getOnePoleCoefficient(values.tone, sampleRate);
  const mix = values.mix / 100;
  const states = [new Float32Array(1), new Float32Array(1)];
  return channels =>
    channels.forEach((samples, channel) => {
      const clipped = clipSamples(samples, clipDrive);
      const difference = clipped.slice();
      applyDistortion(
        difference,
        states[channel],
        saturationDrive,
        outputGain,
        toneCoefficient,
      );
      mixSignals(
        samples,
        [samples, 1 - mix],
        [clipped, mix],
        [difference, mix],
      );
    });
};
