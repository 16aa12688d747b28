import { createLinearCurve, zipPoints } from '../../../src/music/curves';
import type { StemName } from '../../../src/music/processing/analysis';
import type { Hertz } from '../../../src/types/units';
import type { ComplexArray } from '../fft/ComplexArray';
import { computeFrequencyMedians, computeTimeMedians } from './medians';
import type { StereoSpectrum } from './StereoStft';

/** The number of windows on each side that a window's masks depend on. */
export const CONTEXT_RADIUS = 4;
const FREQUENCY_MEDIAN_RADIUS = 6;
/** A median underestimates the power of noise, whose spectrum fluctuates. */
const PERCUSSIVE_WEIGHT = 2;
/** The ratio of side to mid power at which a bin counts as half centred. */
const CENTRE_TOLERANCE = 0.05;
/** The ratio of out-of-phase to total power at which a bin counts as half diffuse. */
const PHASE_TOLERANCE = 0.03;
/** The squared change in phase advance, in radians, at which a partial counts as half steady. */
const STEADINESS_TOLERANCE = 0.1;
/** Steadiness is a weaker cue than stereo position, so only this fraction of a bin follows it. */
const MONO_CERTAINTY = 0.6;
/** Prevents division by zero in silence. */
const EPSILON = 1e-30;

type StemMasks = Record<Exclude<StemName, 'other'>, Float64Array>;

/** The fraction of each bin that lies in an instrument's frequency range. */
type Registers = Omit<StemMasks, 'drums'>;

export function createRegisters(binCount: number, binWidth: Hertz): Registers {
  function sampleCurve(frequencies: Hertz[], weights: number[]): Float64Array {
    const getWeight = createLinearCurve(zipPoints(frequencies, weights));
    return new Float64Array(binCount).map((_, bin) =>
      getWeight(bin * binWidth),
    );
  }
  return {
    bass: sampleCurve([140, 220], [1, 0]),
    vocals: sampleCurve([8000, 14000], [1, 0]),
    guitar: sampleCurve([5000, 9000], [1, 0]),
  };
}

/** Falls from 1 at a `deviation` of 0 to one half at `tolerance`. */
function getSimilarity(deviation: number, tolerance: number): number {
  const ratio = deviation / tolerance;
  return 1 / (1 + ratio * ratio);
}

/** Near 1 if the bin's frequency is constant over three windows, as a string's is and a voice's is not. */
function measureSteadiness(spectra: ComplexArray[], bin: number): number {
  const [previous, current, next] = spectra;
  const phaseCurvature =
    Math.atan2(previous.imaginary[bin], previous.real[bin]) -
    2 * Math.atan2(current.imaginary[bin], current.real[bin]) +
    Math.atan2(next.imaginary[bin], next.real[bin]);
  return getSimilarity(2 - 2 * Math.cos(phaseCurvature), STEADINESS_TOLERANCE);
}

/**
 * Soft masks for the middle window of `context`. They sum to at most 1, and the remainder is the
 * `other` stem. Without `hasStereoImage`, steadiness replaces stereo position as the cue for vocals.
 */
export function computeMasks(
  context: StereoSpectrum[],
  registers: Registers,
  hasStereoImage: boolean,
): StemMasks {
  const { mid, side, powers } = context[CONTEXT_RADIUS];
  const binCount = powers.length;
  const harmonicPowers = computeTimeMedians(
    context.map(spectrum => spectrum.powers),
  );
  const percussivePowers = computeFrequencyMedians(
    powers,
    FREQUENCY_MEDIAN_RADIUS,
  );
  const adjacentMids = context
    .slice(CONTEXT_RADIUS - 1, CONTEXT_RADIUS + 2)
    .map(spectrum => spectrum.mid);
  const drums = new Float64Array(binCount);
  const bass = new Float64Array(binCount);
  const vocals = new Float64Array(binCount);
  const guitar = new Float64Array(binCount);
  for (let bin = 0; bin < binCount; bin++) {
    const harmonic = getSimilarity(
      PERCUSSIVE_WEIGHT * percussivePowers[bin],
      harmonicPowers[bin] + EPSILON,
    );
    const bassRegister = registers.bass[bin];
    drums[bin] = 1 - harmonic;
    if (hasStereoImage) {
      const midRe = mid.real[bin];
      const midIm = mid.imaginary[bin];
      const sideRe = side.real[bin];
      const sideIm = side.imaginary[bin];
      const midPower = midRe * midRe + midIm * midIm + EPSILON;
      const sidePower = sideRe * sideRe + sideIm * sideIm;
      // A source panned by level has its side signal in phase with its mid signal.
      const quadrature =
        (sideIm * midRe - sideRe * midIm) / (midPower + sidePower);
      const centred = getSimilarity(sidePower / midPower, CENTRE_TOLERANCE);
      const coherent = getSimilarity(quadrature * quadrature, PHASE_TOLERANCE);
      bass[bin] = harmonic * centred * bassRegister;
      vocals[bin] =
        harmonic * centred * (1 - bassRegister) * registers.vocals[bin];
      guitar[bin] = harmonic * (1 - centred) * coherent * registers.guitar[bin];
    } else {
      const steady = measureSteadiness(adjacentMids, bin);
      const melodic = harmonic * (1 - bassRegister) * MONO_CERTAINTY;
      bass[bin] = harmonic * bassRegister;
      vocals[bin] = melodic * (1 - steady) * registers.vocals[bin];
      guitar[bin] = melodic * steady * registers.guitar[bin];
    }
  }
  return { drums, bass, vocals, guitar };
}
