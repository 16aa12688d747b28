import type { FloatAudio } from '../../../src/music/floatAudio';
import type { DetectedPitch } from '../../../src/music/processing/analysis';
import type { Frames, Hertz, Seconds } from '../../../src/types/units';
import type { Steps } from '../../../src/types/work';
import { Fft } from '../fft/Fft';
import { getWindowLength } from '../fft/windows';
import { sumValues } from '../../../src/types/numbers';
import {
  convertHertzToPitch,
  createSpectrumReader,
  interpolatePeakBin,
  isLocalMaximum,
  sumPowers,
} from './spectrum';

const WINDOW_DURATION: Seconds = 0.17;
const MAX_WINDOW_COUNT = 32;
const MIN_PERIODS_PER_WINDOW = 3;
const MAX_FREQUENCY: Hertz = 4500;
/** The normalized autocorrelation above which a window is periodic. */
const MIN_CORRELATION = 0.85;
/** Multiples of the period correlate equally, so the first peak above this fraction of the highest is chosen. */
const PEAK_FRACTION = 0.9;
/** A chord is periodic too, but at a frequency that it does not contain. */
const MIN_FUNDAMENTAL_POWER_FRACTION = 0.002;
/** The fraction of the energy that must be within `MAX_DEVIATION_SEMITONES` of the loudest window's pitch. */
const MIN_AGREEMENT = 0.8;
const MAX_DEVIATION_SEMITONES = 0.6;
/** Oversamples the autocorrelation, whose peaks are narrow for high notes. */
const LAG_OVERSAMPLING = 2;

interface WindowEstimate {
  pitch: number;
  energy: number;
}

/** The normalized autocorrelation of a Hann window, for a `lag` relative to its length. */
function getWindowCorrelation(lag: number): number {
  const angle = 2 * Math.PI * lag;
  return (
    ((1 - lag) * (2 + Math.cos(angle))) / 3 + Math.sin(angle) / (2 * Math.PI)
  );
}

/** The inverse transform of `powers`. The result is valid until the next transform. */
function computeAutocorrelation(fft: Fft, powers: Float64Array): Float64Array {
  const { real } = fft.data;
  const { binIndices } = fft;
  fft.clearData();
  for (let bin = 0; bin < powers.length; bin++) {
    real[binIndices[bin]] = powers[bin];
  }
  fft.transformInverse();
  return real;
}

/** Boersma's method: the signal's autocorrelation is divided by that of the window. */
function findPeriod(
  autocorrelation: Float64Array,
  windowLength: Frames,
): Frames | null {
  const correlations = autocorrelation
    .subarray(0, Math.floor(windowLength / MIN_PERIODS_PER_WINDOW))
    .map(
      (value, lag) =>
        value / autocorrelation[0] / getWindowCorrelation(lag / windowLength),
    );
  const firstNegativeLag = correlations.findIndex(value => value < 0);
  const peaks = correlations.map((value, lag) =>
    lag > firstNegativeLag && isLocalMaximum(correlations, lag) ? value : 0,
  );
  const highestPeak = peaks.reduce(
    (highest, value) => Math.max(highest, value),
    0,
  );
  if (firstNegativeLag < 0 || highestPeak < MIN_CORRELATION) {
    return null;
  }
  return peaks.findIndex(value => value >= PEAK_FRACTION * highestPeak);
}

/** The fractional bin of the strongest spectral peak within a semitone of `expectedBin`, if it has `minPower`. */
function findFundamentalBin(
  powers: Float64Array,
  expectedBin: number,
  minPower: number,
): number | null {
  const semitoneRatio = 2 ** (1 / 12);
  const lastBin = Math.ceil(expectedBin * semitoneRatio);
  let peakBin: number | null = null;
  let peakPower = minPower;
  for (
    let bin = Math.floor(expectedBin / semitoneRatio);
    bin <= lastBin;
    bin++
  ) {
    if (powers[bin] > peakPower && isLocalMaximum(powers, bin)) {
      peakBin = interpolatePeakBin(powers, bin);
      peakPower = powers[bin];
    }
  }
  return peakBin;
}

function combineEstimates(
  estimates: WindowEstimate[],
  totalEnergy: number,
): DetectedPitch | null {
  const [loudest] = [...estimates].sort((a, b) => b.energy - a.energy);
  const inliers = estimates.filter(
    ({ pitch }) => Math.abs(pitch - loudest.pitch) <= MAX_DEVIATION_SEMITONES,
  );
  const inlierEnergy = sumValues(inliers.map(({ energy }) => energy));
  if (inlierEnergy <= MIN_AGREEMENT * totalEnergy) {
    return null;
  }
  const meanPitch =
    sumValues(inliers.map(({ pitch, energy }) => pitch * energy)) /
    inlierEnergy;
  const rootNote = Math.round(meanPitch);
  if (rootNote < 0) {
    return null;
  }
  return {
    rootNote,
    cents: Math.round(100 * meanPitch) - 100 * rootNote,
    confidence: inlierEnergy / totalEnergy,
  };
}

/** The pitch of mono `audio`, or null unless it is one steady note. */
export function* detectPitch({
  sampleRate,
  channels: [samples],
}: FloatAudio): Steps<DetectedPitch | null> {
  // Zero-padding to twice the window's length makes the circular autocorrelation linear.
  const fftLength = 2 * getWindowLength(WINDOW_DURATION, sampleRate);
  const windowLength = Math.min(fftLength / 2, samples.length);
  const hopLength = Math.max(
    fftLength / 8,
    Math.ceil(samples.length / MAX_WINDOW_COUNT),
  );
  const binWidth = sampleRate / fftLength;
  const readSpectrum = createSpectrumReader(samples, windowLength, fftLength);
  const lagCount = LAG_OVERSAMPLING * fftLength;
  const fft = new Fft(lagCount);

  const estimates: WindowEstimate[] = [];
  let totalEnergy = 0;
  for (
    let start = 0;
    start + windowLength <= samples.length;
    start += hopLength
  ) {
    const powers = readSpectrum(start);
    const energy = sumPowers(powers);
    totalEnergy += energy;
    const autocorrelation = computeAutocorrelation(
      fft,
      powers.subarray(0, Math.ceil(MAX_FREQUENCY / binWidth)),
    );
    const period = findPeriod(autocorrelation, LAG_OVERSAMPLING * windowLength);
    const bin =
      period &&
      findFundamentalBin(
        powers,
        lagCount / period,
        MIN_FUNDAMENTAL_POWER_FRACTION * energy,
      );
    if (bin) {
      estimates.push({ pitch: convertHertzToPitch(bin * binWidth), energy });
    }
    yield start / (samples.length + 1);
  }
  return combineEstimates(estimates, totalEnergy);
}
