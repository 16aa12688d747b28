import type { Random } from '../../../../bench/harness/random';
import { getRms } from '../measure';

export const SYNTHESIS_RATE = 44100;

export function convertToFrames(seconds: number) {
  return Math.round(seconds * SYNTHESIS_RATE);
}

export function drawUniform(random: Random, min: number, max: number) {
  return min + random.next() * (max - min);
}

/** Adds `source` to `target` from `startFrame`, truncated at the end of `target`. */
export function addSignal(
  target: Float32Array,
  source: Float32Array,
  startFrame = 0,
  gain = 1,
) {
  const frameCount = Math.min(source.length, target.length - startFrame);
  for (let i = 0; i < frameCount; i++) {
    target[startFrame + i] += source[i] * gain;
  }
}

/** Scales `samples` to an RMS of -26 dBFS plus `decibels`. */
export function scaleToLevel(samples: Float32Array, decibels: number) {
  const gain = 10 ** ((decibels - 26) / 20) / getRms(samples);
  const scaled = new Float32Array(samples.length);
  addSignal(scaled, samples, 0, gain);
  return scaled;
}

export function createNoise(random: Random, frameCount: number) {
  const samples = new Float32Array(frameCount);
  for (let i = 0; i < frameCount; i++) {
    samples[i] = 2 * random.next() - 1;
  }
  return samples;
}
