import type { StereoAudio } from '../../../src/services/AudioEngine';
import type { Frames, Hertz, Seconds } from '../../../src/types/units';
import { overTravel, ratioCurve } from '../curves';
import { chorus, phase, ringFor, type Sweep } from '../kernels/delays';
import { tuningFor } from '../kernels/filters';
import { channelsOf } from '../stereo';
import { echoTail, type EffectMaker } from './Effect';

/** Short enough that a slow wave is straight across it. */
const PIECE: Frames = 512;
const MOST_FEEDBACK = 0.75;

/** Visits each side piece by piece, with a wave from -1 to 1, shaped. The right side's is a quarter ahead. */
function sweepThrough(
  audio: StereoAudio,
  clock: Frames,
  period: Frames,
  shape: (wave: number) => number,
  visit: (piece: Float32Array, side: number, sweep: Sweep, at: Frames) => void,
): void {
  channelsOf(audio).forEach((samples, side) => {
    const valueAt = (frame: Frames): number =>
      shape(Math.sin(2 * Math.PI * ((clock + frame) / period + side / 4)));
    for (let from = 0; from < samples.length; from += PIECE) {
      const piece = samples.subarray(from, from + PIECE);
      const sweep = { from: valueAt(from), to: valueAt(from + piece.length) };
      visit(piece, side, sweep, clock + from);
    }
  });
}

const CHORUS_RATE: Hertz = 0.7;
const CHORUS_DELAY: Seconds = 0.014;
const CHORUS_SWING: Seconds = 0.006;

export const createChorus: EffectMaker = (depth, y, sampleRate) => {
  const longest = CHORUS_DELAY + CHORUS_SWING;
  const lines = [ringFor(longest * sampleRate), ringFor(longest * sampleRate)];
  const feedback = y * MOST_FEEDBACK;
  return {
    tail: echoTail(longest, feedback),
    process: (audio, clock) =>
      sweepThrough(
        audio,
        clock,
        sampleRate / CHORUS_RATE,
        wave => (CHORUS_DELAY + wave * depth * CHORUS_SWING) * sampleRate,
        (piece, side, delay, at) =>
          chorus(piece, lines[side], at, delay, feedback),
      ),
  };
};

const phaserRate = ratioCurve(overTravel(0.1, 6));
const PHASER_CENTRE: Hertz = 800;
const PHASER_OCTAVES = 1.5;

export const createPhaser: EffectMaker = (x, y, sampleRate) => {
  const states = [new Float32Array(5), new Float32Array(5)];
  const coefficientAt = (wave: number): number => {
    const hertz = PHASER_CENTRE * 2 ** (wave * PHASER_OCTAVES);
    const tuning = tuningFor(hertz, sampleRate);
    return (tuning - 1) / (tuning + 1);
  };
  return {
    tail: 0.2,
    process: (audio, clock) =>
      sweepThrough(
        audio,
        clock,
        sampleRate / phaserRate(x),
        coefficientAt,
        (piece, side, sweep) =>
          phase(piece, states[side], sweep, y * MOST_FEEDBACK),
      ),
  };
};
