import type { Hertz } from '../../../src/types/units';
import { viewOf } from '../../sampler/bytes';
import { framesIn, RATE, rise } from './signal';
import type { Audio } from './signal';

// Every sample passes through here, so these are loops: `map` and `reduce` take several times as long.

const { abs, floor, max, PI } = Math;

/** About -2 dBFS. */
const PEAK = 26000;
const RUMBLE: Hertz = 12;
const FADE_IN = framesIn(0.0005);
const FADED_PART = 0.12;

function removeOffset(samples: Float32Array): void {
  const pull = (2 * PI * RUMBLE) / RATE;
  let offset = 0;
  for (let frame = 0; frame < samples.length; frame++) {
    offset += pull * (samples[frame] - offset);
    samples[frame] -= offset;
  }
}

/** Takes out any offset, and fades both ends so that neither clicks. */
export function tidy(raw: Float32Array, fadedPart = FADED_PART): Float32Array {
  const samples = raw.slice();
  const fadeOut = samples.length * fadedPart;
  for (let frame = 0; frame < FADE_IN; frame++) {
    samples[frame] *= rise(frame, FADE_IN);
  }
  removeOffset(samples);
  for (let frame = 0; frame < fadeOut; frame++) {
    samples[samples.length - 1 - frame] *= rise(frame, fadeOut);
  }
  return samples;
}

/** By straight lines, which suits only sounds with little treble. */
export function resample(samples: Float32Array, rate: Hertz): Float32Array {
  const step = RATE / rate;
  const result = new Float32Array(floor((samples.length - 1) / step));
  for (let frame = 0; frame < result.length; frame++) {
    const before = floor(frame * step);
    const part = frame * step - before;
    result[frame] = samples[before] * (1 - part) + samples[before + 1] * part;
  }
  return result;
}

export function peakOf(samples: Float32Array): number {
  let peak = 0;
  for (let frame = 0; frame < samples.length; frame++) {
    peak = max(peak, abs(samples[frame]));
  }
  return peak;
}

export function toPcm(audio: Audio): Uint8Array {
  const gain = PEAK / max(...audio.map(peakOf));
  const pcm = new Uint8Array(2 * audio.length * audio[0].length);
  const view = viewOf(pcm);
  for (let channel = 0; channel < audio.length; channel++) {
    const samples = audio[channel];
    for (let frame = 0; frame < samples.length; frame++) {
      const offset = 2 * (frame * audio.length + channel);
      view.setInt16(offset, floor(gain * samples[frame] + 0.5), true);
    }
  }
  return pcm;
}
