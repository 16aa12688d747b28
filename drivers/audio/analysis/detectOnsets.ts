import { measureAudioPeak } from '../../../src/formats/pcm/encodeSound';
import type { FloatAudio } from '../../../src/music/floatAudio';
import type { Onset } from '../../../src/music/processing/analysis';
import { stepsBetween } from '../../../src/types/steps';
import type { Frames, Seconds } from '../../../src/types/units';
import type { Steps } from '../../../src/types/work';
import { getWindowLength } from '../fft/windows';
import { mixToMono } from '../processing/levels';
import { computeSpectralFlux, HOPS_PER_WINDOW } from './spectralFlux';

const WINDOW_DURATION: Seconds = 0.022;
/** An onset is the maximum of the flux within this many hops on each side. */
const PEAK_RADIUS = 6;
const MIN_FLUX = 0.04;
/** Relative to the sound's peak. It keeps the logarithm of silence finite. */
const NOISE_FLOOR = 0.001;

function isFluxPeak(flux: Float64Array, hop: number): boolean {
  const value = flux[hop];
  return (
    value >= MIN_FLUX &&
    flux
      .subarray(Math.max(0, hop - PEAK_RADIUS), hop)
      .every(earlier => earlier < value) &&
    flux.subarray(hop, hop + PEAK_RADIUS + 1).every(later => later <= value)
  );
}

/** For each index, the log-likelihood ratio that the variance of `signal` increases there. */
function scoreChangePoints(
  signal: Float32Array,
  minVariance: number,
): Float32Array {
  const { length } = signal;
  const totalEnergy = signal.reduce((sum, sample) => sum + sample * sample, 0);
  const totalVariance = totalEnergy / length + minVariance;
  const scores = new Float32Array(length);
  let energyBefore = 0;
  for (let i = 1; i < length; i++) {
    energyBefore += signal[i - 1] * signal[i - 1];
    const varianceBefore = energyBefore / i + minVariance;
    const varianceAfter =
      (totalEnergy - energyBefore) / (length - i) + minVariance;
    if (varianceAfter > varianceBefore) {
      scores[i] =
        i * Math.log(totalVariance / varianceBefore) +
        (length - i) * Math.log(totalVariance / varianceAfter);
    }
  }
  return scores;
}

/** The frame at which the attack starts, within the window that is centred on `centre`. */
function locateAttack(
  samples: Float32Array,
  centre: Frames,
  windowLength: Frames,
  peak: number,
): Frames {
  // The flux peaks when the attack has reached or just passed the window's centre.
  const start = centre - (3 * windowLength) / 4;
  const segment = new Float32Array(windowLength + windowLength / 8).map(
    (_, i) => samples[start + i] ?? 0,
  );
  // The first difference exposes a quiet, bright attack over a loud, low decay.
  const differences = segment.map(
    (sample, i) => sample - (segment[i - 1] ?? sample),
  );
  const minVariance = (NOISE_FLOOR * peak) ** 2;
  const differenceScores = scoreChangePoints(differences, minVariance);
  const scores = scoreChangePoints(segment, minVariance).map(
    (score, i) => score + differenceScores[i],
  );
  return Math.max(0, start + scores.indexOf(Math.max(...scores)));
}

export function* detectOnsets(audio: FloatAudio): Steps<Onset[]> {
  const mono = yield* stepsBetween(0, 0.05, mixToMono(audio));
  const peak = yield* stepsBetween(0.05, 0.1, measureAudioPeak(mono));
  if (peak === 0) {
    return [];
  }
  const [samples] = mono.channels;
  const windowLength = getWindowLength(WINDOW_DURATION, audio.sampleRate);
  const flux = yield* stepsBetween(
    0.1,
    0.9,
    computeSpectralFlux(samples, windowLength, peak),
  );
  const maxFlux = flux.reduce((max, value) => Math.max(max, value));
  const onsets: Onset[] = [];
  for (let hop = 0; hop < flux.length; hop++) {
    if (isFluxPeak(flux, hop)) {
      const centre = (hop * windowLength) / HOPS_PER_WINDOW;
      onsets.push({
        frame: locateAttack(samples, centre, windowLength, peak),
        strength: flux[hop] / maxFlux,
      });
      yield 0.9 + (0.1 * hop) / flux.length;
    }
  }
  return onsets;
}
