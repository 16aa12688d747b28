import type { StereoAudio } from '../../../src/services/AudioEngine';
import type { Frames, Hertz, Seconds } from '../../../src/types/units';
import {
  spacePointsEvenly,
  createExponentialCurve,
} from '../../../src/music/curves';
import {
  applyChorus,
  applyPhaser,
  createRingBuffer,
  type Sweep,
} from '../kernels/delays';
import { prewarpCutoff } from '../kernels/filters';
import { getChannels } from '../stereo';
import { getEchoTail, type Effect, type EffectFactory } from './Effect';

/** Short enough to interpolate the LFO linearly. */
const BLOCK_SIZE: Frames = 512;
const MAX_FEEDBACK = 0.75;

/** `depth` and `feedback` range from 0 to 1. */
interface ModulationSettings {
  rate: Hertz;
  depth: number;
  feedback: number;
}

/** Visits each block of each channel with `shape` applied to a sine LFO. The right channel leads by 90 degrees. */
function forEachLfoBlock(
  audio: StereoAudio,
  frameOffset: Frames,
  period: Frames,
  shape: (lfo: number) => number,
  visit: (
    block: Float32Array,
    side: number,
    sweep: Sweep,
    blockOffset: Frames,
  ) => void,
): void {
  getChannels(audio).forEach((samples, side) => {
    const getValueAt = (frame: Frames): number =>
      shape(
        Math.sin(2 * Math.PI * ((frameOffset + frame) / period + side / 4)),
      );
    for (let from = 0; from < samples.length; from += BLOCK_SIZE) {
      const block = samples.subarray(from, from + BLOCK_SIZE);
      const sweep = {
        from: getValueAt(from),
        to: getValueAt(from + block.length),
      };
      visit(block, side, sweep, frameOffset + from);
    }
  });
}

const CHORUS_RATE: Hertz = 0.7;
const CHORUS_DELAY: Seconds = 0.014;
const CHORUS_DEPTH: Seconds = 0.006;

export function createChorusEffect(
  { rate, depth, feedback }: ModulationSettings,
  sampleRate: Hertz,
): Effect {
  const maxDelay = CHORUS_DELAY + CHORUS_DEPTH;
  const delayLines = [
    createRingBuffer(maxDelay * sampleRate),
    createRingBuffer(maxDelay * sampleRate),
  ];
  return {
    tail: getEchoTail(maxDelay, feedback),
    process: (audio, frameOffset) =>
      forEachLfoBlock(
        audio,
        frameOffset,
        sampleRate / rate,
        lfo => (CHORUS_DELAY + lfo * depth * CHORUS_DEPTH) * sampleRate,
        (block, side, delay, blockOffset) =>
          applyChorus(block, delayLines[side], blockOffset, delay, feedback),
      ),
  };
}

export const createChorus: EffectFactory = (x, y, sampleRate) =>
  createChorusEffect(
    { rate: CHORUS_RATE, depth: x, feedback: y * MAX_FEEDBACK },
    sampleRate,
  );

const getPhaserRate = createExponentialCurve(spacePointsEvenly(0.1, 6));
const PHASER_CENTRE: Hertz = 800;
const PHASER_OCTAVES = 1.5;

export function createPhaserEffect(
  { rate, depth, feedback }: ModulationSettings,
  sampleRate: Hertz,
): Effect {
  const states = [new Float32Array(5), new Float32Array(5)];
  const getCoefficient = (lfo: number): number => {
    const hertz = PHASER_CENTRE * 2 ** (lfo * depth * PHASER_OCTAVES);
    const warpedCutoff = prewarpCutoff(hertz, sampleRate);
    return (warpedCutoff - 1) / (warpedCutoff + 1);
  };
  return {
    tail: 0.2,
    process: (audio, frameOffset) =>
      forEachLfoBlock(
        audio,
        frameOffset,
        sampleRate / rate,
        getCoefficient,
        (block, side, sweep) =>
          applyPhaser(block, states[side], sweep, feedback),
      ),
  };
}

export const createPhaser: EffectFactory = (x, y, sampleRate) =>
  createPhaserEffect(
    { rate: getPhaserRate(x), depth: 1, feedback: y * MAX_FEEDBACK },
    sampleRate,
  );
