import type { FloatAudio } from '../../../src/music/floatAudio';
import type { Hertz, MidiPitch, Seconds } from '../../../src/types/units';
import type { Steps } from '../../../src/types/work';
import { getWindowLength } from '../fft/windows';
import { forEachBlock } from '../processing/forEachBlock';
import {
  convertHertzToPitch,
  createSpectrumReader,
  interpolatePeakBin,
  isLocalMaximum,
  sumValues,
} from './spectrum';

const WINDOW_DURATION: Seconds = 0.35;
const MIN_FREQUENCY: Hertz = 38;
const MAX_FREQUENCY: Hertz = 2000;
/** A partial has `MIN_PROMINENCE` times the mean power of the two bins just outside its main lobe. */
const MIN_PROMINENCE = 8;
const MAIN_LOBE_RADIUS = 3;
const BINS_PER_SEMITONE = 10;
const BIN_COUNT = 12 * BINS_PER_SEMITONE;
// A partial's weight halves with each octave outside this range: kick drums dominate below, and overtones above.
const LOW_ROLL_OFF_PITCH: MidiPitch = 48;
const HIGH_ROLL_OFF_PITCH: MidiPitch = 72;
// Typical amplitudes relative to the fundamental. These harmonics would count as a fifth and a major third.
const THIRD_HARMONIC_GAIN = 0.25;
const FIFTH_HARMONIC_GAIN = 0.12;
/** Compresses amplitudes, so that a loud bass or melody does not mask the chord. */
const AMPLITUDE_EXPONENT = 0.7;

/** Each array holds the weight of each pitch class, from C. */
export interface Chroma {
  overall: number[];
  /** One per analysis window. */
  windows: number[][];
  /** The fraction of the energy that is in sinusoidal partials. */
  tonalFraction: number;
}

/** The circular mean of the offsets from concert pitch, in semitones. */
function estimateTuning(histogram: Float64Array): number {
  const getAngle = (bin: number): number =>
    (2 * Math.PI * bin) / BINS_PER_SEMITONE;
  const sine = sumValues(
    histogram.map((weight, bin) => weight * Math.sin(getAngle(bin))),
  );
  const cosine = sumValues(
    histogram.map((weight, bin) => weight * Math.cos(getAngle(bin))),
  );
  return Math.atan2(sine, cosine) / (2 * Math.PI);
}

function sumBySemitone(
  histogram: Float64Array,
  tuningOffset: number,
): number[] {
  const weights = new Array<number>(12).fill(0);
  histogram.forEach((weight, bin) => {
    weights[Math.round(bin / BINS_PER_SEMITONE - tuningOffset + 12) % 12] +=
      weight;
  });
  return weights;
}

function getPartialWeight(
  powers: Float64Array,
  bin: number,
  pitch: number,
): number {
  const harmonicAmplitude =
    THIRD_HARMONIC_GAIN * Math.sqrt(powers[Math.round(bin / 3)]) +
    FIFTH_HARMONIC_GAIN * Math.sqrt(powers[Math.round(bin / 5)]);
  const amplitude = Math.max(0, Math.sqrt(powers[bin]) - harmonicAmplitude);
  const rollOffSemitones = Math.max(
    0,
    LOW_ROLL_OFF_PITCH - pitch,
    pitch - HIGH_ROLL_OFF_PITCH,
  );
  return amplitude ** AMPLITUDE_EXPONENT * 2 ** (-rollOffSemitones / 12);
}

/** Accumulates the spectral peaks of mono audio by pitch class. */
export function* computeChroma({
  sampleRate,
  channels: [samples],
}: FloatAudio): Steps<Chroma> {
  const windowLength = getWindowLength(WINDOW_DURATION, sampleRate);
  const binWidth = sampleRate / windowLength;
  const firstBin = Math.ceil(MIN_FREQUENCY / binWidth);
  const endBin = Math.min(
    MAX_FREQUENCY / binWidth,
    windowLength / 2 - MAIN_LOBE_RADIUS,
  );
  const readSpectrum = createSpectrumReader(samples, windowLength);
  const overall = new Float64Array(BIN_COUNT);
  const histograms: Float64Array[] = [];
  let totalEnergy = 0;
  let tonalEnergy = 0;

  function accumulateWindow(centre: number): void {
    const powers = readSpectrum(centre - windowLength / 2);
    const histogram = new Float64Array(BIN_COUNT);
    histograms.push(histogram);
    totalEnergy += sumValues(powers, firstBin);
    for (let bin = firstBin; bin < endBin; bin++) {
      const noiseFloor =
        (powers[bin - MAIN_LOBE_RADIUS] + powers[bin + MAIN_LOBE_RADIUS]) / 2;
      if (
        powers[bin] > MIN_PROMINENCE * noiseFloor &&
        isLocalMaximum(powers, bin)
      ) {
        const peakBin = interpolatePeakBin(powers, bin);
        const pitch = convertHertzToPitch(peakBin * binWidth);
        const weight = getPartialWeight(powers, bin, pitch);
        const index = Math.round(pitch * BINS_PER_SEMITONE) % BIN_COUNT;
        histogram[index] += weight;
        overall[index] += weight;
        tonalEnergy += sumValues(powers, bin - 1, bin + 2);
      }
    }
  }

  yield* forEachBlock(samples.length, accumulateWindow, windowLength / 4);
  const tuningOffset = estimateTuning(overall);
  const windows: number[][] = [];
  for (const histogram of histograms) {
    windows.push(sumBySemitone(histogram, tuningOffset));
    yield 1;
  }
  return {
    overall: sumBySemitone(overall, tuningOffset),
    windows,
    tonalFraction: totalEnergy > 0 ? tonalEnergy / totalEnergy : 0,
  };
}
