import type { FloatAudio } from '../../../src/music/floatAudio';
import type { Hertz, MidiPitch, Seconds } from '../../../src/types/units';
import type { Steps } from '../../../src/types/work';
import { getWindowLength } from '../fft/windows';
import { forEachBlock } from '../processing/forEachBlock';
import { sumValues } from '../../../src/types/numbers';
import {
  convertHertzToPitch,
  createSpectrumReader,
  interpolatePeakBin,
  isLocalMaximum,
  sumPowers,
} from './spectrum';

const WINDOW_DURATION: Seconds = 0.35;
const MIN_FREQUENCY: Hertz = 38;
const MAX_FREQUENCY: Hertz = 2000;
/** A partial has `MIN_PROMINENCE` times the mean power of the two bins just outside its main lobe. */
const MIN_PROMINENCE = 8;
const MAIN_LOBE_RADIUS = 3;
// A partial's weight halves with each octave outside this range: kick drums dominate below, and overtones above.
const LOW_ROLL_OFF_PITCH: MidiPitch = 48;
const HIGH_ROLL_OFF_PITCH: MidiPitch = 72;
const MAX_BASS_PITCH: MidiPitch = 49.5;
// Typical amplitudes relative to the fundamental. These harmonics would count as a fifth and a major third.
const THIRD_HARMONIC_GAIN = 0.25;
const FIFTH_HARMONIC_GAIN = 0.12;
/** Compresses amplitudes, so that a loud bass or melody does not mask the chord. */
const AMPLITUDE_EXPONENT = 0.7;

/** One analysis window. Each array holds the weight of each pitch class, from C. */
export interface ChromaWindow {
  weights: number[];
  /** The part of `weights` that is below `MAX_BASS_PITCH`. */
  bassWeights: number[];
}

export interface Chroma {
  /** The sum of all windows' weights. */
  overall: number[];
  windows: ChromaWindow[];
  /** The fraction of the energy that is in sinusoidal partials. */
  tonalFraction: number;
}

interface SpectralPeak {
  pitch: MidiPitch;
  weight: number;
}

function sumByPitchClass(
  peaks: SpectralPeak[],
  tuningOffset: number,
): number[] {
  const weights = new Array<number>(12).fill(0);
  for (const { pitch, weight } of peaks) {
    weights[Math.round(pitch - tuningOffset) % 12] += weight;
  }
  return weights;
}

/** The element-wise sum of arrays of pitch class weights. */
export function sumWeights(weightArrays: number[][]): number[] {
  return Array.from({ length: 12 }, (_, pitchClass) =>
    sumValues(weightArrays.map(weights => weights[pitchClass])),
  );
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
  const peaksByWindow: SpectralPeak[][] = [];
  let tuningSine = 0;
  let tuningCosine = 0;
  let totalEnergy = 0;
  let tonalEnergy = 0;

  function accumulateWindow(centre: number): void {
    const powers = readSpectrum(centre - windowLength / 2);
    const peaks: SpectralPeak[] = [];
    peaksByWindow.push(peaks);
    totalEnergy += sumPowers(powers, firstBin);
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
        peaks.push({ pitch, weight });
        tuningSine += weight * Math.sin(2 * Math.PI * pitch);
        tuningCosine += weight * Math.cos(2 * Math.PI * pitch);
        tonalEnergy += sumPowers(powers, bin - 1, bin + 2);
      }
    }
  }

  yield* forEachBlock(samples.length, accumulateWindow, windowLength / 4);
  // The circular mean of the offsets from concert pitch, in semitones.
  const tuningOffset = Math.atan2(tuningSine, tuningCosine) / (2 * Math.PI);
  const windows: ChromaWindow[] = [];
  for (const peaks of peaksByWindow) {
    const bassPeaks = peaks.filter(({ pitch }) => pitch < MAX_BASS_PITCH);
    windows.push({
      weights: sumByPitchClass(peaks, tuningOffset),
      bassWeights: sumByPitchClass(bassPeaks, tuningOffset),
    });
    yield 1;
  }
  return {
    overall: sumWeights(windows.map(({ weights }) => weights)),
    windows,
    tonalFraction: totalEnergy > 0 ? tonalEnergy / totalEnergy : 0,
  };
}
