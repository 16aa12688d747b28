import { crcOf } from '../../../src/formats/bytes';
import type { Sound } from '../../../src/music/sound';

export const RATE = 48000;
/** The height of every test tone. */
export const LEVEL = 0.5;

/** A sound drawn by `wave`, which gives -1 to 1 for a time in seconds and a channel. */
export function soundOf(
  seconds: number,
  wave: (time: number, channel: number) => number,
  changes: Partial<Sound> = {},
): Sound {
  const { sampleRate = RATE, channels = 1 } = changes;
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

export function sineAt(hertz: number, time: number) {
  return LEVEL * sin(2 * PI * hertz * time);
}

export function sine(hertz: number, seconds: number, changes?: Partial<Sound>) {
  return soundOf(seconds, time => sineAt(hertz, time), changes);
}

/** A constant, so that what comes out is the gain itself. */
export function steady(seconds: number, changes?: Partial<Sound>) {
  return soundOf(seconds, () => LEVEL, changes);
}
