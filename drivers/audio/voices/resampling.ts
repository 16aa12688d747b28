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

/** Resamples `frames` output frames from `position`, advancing by `step` per frame. */
export function resampleSource(
  source: PcmSource,
  position: number,
  step: number,
  frames: Frames,
): StereoAudio {
  const first = Math.floor(position);
  const last = Math.floor(position + (frames - 1) * step);
  const input = readPadded(source, first - FRAMES_BEFORE, last + FRAMES_AFTER);
  const audio = createSilence(frames, source.channels);
  getChannels(audio).forEach((samples, channel) =>
    resample(samples, input, channel, source.channels, position - first, step),
  );
  return audio;
}

/** Resamples a range of a constant-speed voice, reusing the prefix cached under `cacheKey`. */
export function resampleCached(
  prefixes: BoundedCache<string, ResampledPrefix>,
  cacheKey: string,
  source: PcmSource,
  step: number,
  { from, to }: FrameRange,
): StereoAudio {
  const prefix = prefixes.get(cacheKey) ?? {
    audio: createSilence(0),
    filled: 0,
  };
  if (from > prefix.filled || to > MAX_PREFIX_LENGTH) {
    return resampleSource(source, from * step, step, to - from);
  }
  if (to > prefix.audio.left.length) {
    const fullLength = Math.ceil(source.length / step);
    const capacity = Math.max(
      to,
      Math.min(2 * to, fullLength, MAX_PREFIX_LENGTH),
    );
    const larger = createSilence(capacity, source.channels);
    copyInto(larger, 0, prefix.audio);
    prefix.audio = larger;
    prefixes.set(cacheKey, prefix, getByteLength(larger));
  }
  if (to > prefix.filled) {
    const extension = resampleSource(
      source,
      prefix.filled * step,
      step,
      to - prefix.filled,
    );
    copyInto(prefix.audio, prefix.filled, extension);
    prefix.filled = to;
  }
  return sliceAudio(prefix.audio, from, to);
}
