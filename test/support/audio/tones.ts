import { crcOf } from '../../../src/formats/bytes';
import type { Sound } from '../../../src/music/sound';

export const SAMPLE_RATE = 48000;
/** The peak of every test tone. */
export const AMPLITUDE = 0.5;

/** A sound drawn by `wave`, which gives -1 to 1 for a time in seconds and a channel. */
export function createSound(
  seconds: number,
  wave: (time: number, channel: number) => number,
  changes: Partial<Sound> = {},
): Sound {
  const { sampleRate = SAMPLE_RATE, channels = 1 } = changes;
  const samples = new Int16Array(Math.round(seconds * sampleRate) * channels);
  for (let i = 0; i < samples.length; i++) {
    const channel = i % channels;
    samples[i] = 32768 * wave((i - channel) / channels / sampleRate, channel);
  }
  const pcm = new Uint8Array(samples.buffer);
  const size = pcm.length;
  const info = { name: 'tone', channels, sampleRate, size, crc: crcOf(pcm) };
  return { ...info, settings: {}, pcm, ...changes };
}

const { sin, PI } = Math;

export function getSineSample(hertz: number, time: number) {
  return AMPLITUDE * sin(2 * PI * hertz * time);
}

export function createSine(
  hertz: number,
  seconds: number,
  changes?: Partial<Sound>,
) {
  return createSound(seconds, time => getSineSample(hertz, time), changes);
}

/** A DC signal, so that the output equals the applied gain. */
export function createConstant(seconds: number, changes?: Partial<Sound>) {
  return createSound(seconds, () => AMPLITUDE, changes);
}
