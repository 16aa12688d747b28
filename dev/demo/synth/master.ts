import type { Hertz } from '../../../src/types/units';
import { viewOf } from '../../sampler/bytes';
import { filter } from './filters';
import { framesIn, RATE, rise } from './signal';
import type { Audio } from './signal';

const { abs, floor, max, round } = Math;

/** About -2 dBFS. */
const PEAK = 26000;
const RUMBLE: Hertz = 18;
const FADE_IN = framesIn(0.0005);
const FADED_PART = 0.12;

/** Takes out any offset, and fades both ends so that neither clicks. */
export function tidy(
  samples: Float32Array,
  fadedPart = FADED_PART,
): Float32Array {
  const highPass = filter('high');
  const last = samples.length - 1;
  return samples.map(
    (sample, frame) =>
      highPass(sample, RUMBLE) *
      rise(frame, FADE_IN) *
      rise(last - frame, last * fadedPart),
  );
}

/** By straight lines, which suits only sounds with little treble. */
export function resample(samples: Float32Array, rate: Hertz): Float32Array {
  const step = RATE / rate;
  return new Float32Array(floor((samples.length - 1) / step)).map(
    (_, frame) => {
      const before = floor(frame * step);
      const part = frame * step - before;
      return samples[before] * (1 - part) + samples[before + 1] * part;
    },
  );
}

export function peakOf(samples: Float32Array): number {
  return samples.reduce((peak, sample) => max(peak, abs(sample)), 0);
}

export function toPcm(audio: Audio): Uint8Array {
  const gain = PEAK / max(...audio.map(peakOf));
  const pcm = new Uint8Array(2 * audio.length * audio[0].length);
  const view = viewOf(pcm);
  audio.forEach((samples, channel) => {
    for (let frame = 0; frame < samples.length; frame++) {
      const offset = 2 * (frame * audio.length + channel);
      view.setInt16(offset, round(gain * samples[frame]), true);
    }
  });
  return pcm;
}
