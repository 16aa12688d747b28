import { clamp } from '../../../src/music/limits';
import type { StereoAudio } from '../../../src/services/AudioEngine';
import type { Frames } from '../../../src/types/units';
import type { BoundedCache } from '../../../src/types/BoundedCache';
import { FRAMES_AFTER, FRAMES_BEFORE, resample } from '../kernels/resample';
import type { FrameRange } from '../RampedValue';
import {
  getByteLength,
  getChannels,
  copyInto,
  sliceAudio,
  createSilence,
} from '../stereo';
import { readPadded, type PcmSource } from './pcmSource';

/** The first `filled` frames of a source, resampled at one speed. */
export interface ResampledPrefix {
  audio: StereoAudio;
  filled: Frames;
}

/** Longer notes repeat too rarely to justify the memory. */
const MAX_PREFIX_LENGTH: Frames = 2 ** 16;

/** Fills `target` from `position` of the source, advancing by `step` per frame. */
export function resampleInto(
  target: StereoAudio,
  source: PcmSource,
  position: number,
  step: number,
): void {
  const first = Math.floor(position);
  const last = Math.floor(position + (target.left.length - 1) * step);
  const input = readPadded(source, first - FRAMES_BEFORE, last + FRAMES_AFTER);
  getChannels(target).forEach((samples, channel) =>
    resample(samples, input, channel, source.channels, position - first, step),
  );
}

/** A voice whose speed has not changed since its start. */
export interface ConstantSpeedVoice {
  cacheKey: string;
  source: PcmSource;
  step: number;
  /** The expected duration, which sizes the prefix so that it rarely has to grow. */
  frameCount: Frames;
}

/** Resamples a range of the voice, reusing its cached prefix. */
export function resampleCached(
  prefixes: BoundedCache<string, ResampledPrefix>,
  { cacheKey, source, step, frameCount }: ConstantSpeedVoice,
  { from, to }: FrameRange,
): StereoAudio {
  const prefix = prefixes.get(cacheKey) ?? {
    audio: createSilence(0),
    filled: 0,
  };
  if (from > prefix.filled || to > MAX_PREFIX_LENGTH) {
    const audio = createSilence(to - from, source.channels);
    resampleInto(audio, source, from * step, step);
    return audio;
  }
  if (to > prefix.audio.left.length) {
    const capacity = clamp(frameCount, to, MAX_PREFIX_LENGTH);
    const larger = createSilence(capacity, source.channels);
    copyInto(larger, 0, prefix.audio);
    prefix.audio = larger;
    prefixes.set(cacheKey, prefix, getByteLength(larger));
  }
  if (to > prefix.filled) {
    const extension = sliceAudio(prefix.audio, prefix.filled, to);
    resampleInto(extension, source, prefix.filled * step, step);
    prefix.filled = to;
  }
  return sliceAudio(prefix.audio, from, to);
}
