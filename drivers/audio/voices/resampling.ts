import { sliceSamples } from '../../../src/formats/pcm/stereoPcm';
import type { FrameRange } from '../../../src/music/frameRange';
import { clamp } from '../../../src/music/limits';
import type { StereoAudio } from '../../../src/services/AudioEngine';
import type { Frames } from '../../../src/types/units';
import type { AudioCache } from '../AudioCache';
import { FRAMES_AFTER, FRAMES_BEFORE, resample } from '../kernels/resample';
import { getChannels, copyInto, createSilence } from '../stereo';
import { readPadded, type PcmSource } from './pcmSource';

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
interface ConstantSpeedVoice {
  cacheKey: string;
  source: PcmSource;
  step: number;
  /** The expected duration, which sizes the prefix so that it rarely has to grow. */
  frameCount: Frames;
}

/** Resamples a range of the voice, reusing its cached prefix. */
export function resampleCached(
  prefixes: AudioCache,
  { cacheKey, source, step, frameCount }: ConstantSpeedVoice,
  { from, to }: FrameRange,
): StereoAudio {
  let prefix = prefixes.getEntry(cacheKey);
  const filledCount = prefix?.filledCount ?? 0;
  if (from > filledCount || to > MAX_PREFIX_LENGTH) {
    const audio = createSilence(to - from, source.channels);
    resampleInto(audio, source, from * step, step);
    return audio;
  }
  if (!prefix || to > prefix.audio.left.length) {
    const capacity = clamp(frameCount, to, MAX_PREFIX_LENGTH);
    const larger = prefixes.addEntry(cacheKey, capacity, source.channels);
    if (prefix) {
      copyInto(larger.audio, 0, prefix.audio);
    }
    prefix = larger;
  }
  if (to > filledCount) {
    const extension = sliceSamples(prefix.audio, filledCount, to);
    resampleInto(extension, source, filledCount * step, step);
    prefix.filledCount = to;
  }
  return sliceSamples(prefix.audio, from, to);
}
