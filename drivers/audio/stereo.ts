import { sliceSamples } from '../../src/formats/pcm/stereoPcm';
import type { StereoAudio } from '../../src/services/AudioEngine';
import type { Frames } from '../../src/types/units';

/** Mono audio shares one array between both channels, so that it is processed once. */
export function isMono(audio: StereoAudio): boolean {
  return audio.left === audio.right;
}

export function getChannels(audio: StereoAudio): Float32Array[] {
  return isMono(audio) ? [audio.left] : [audio.left, audio.right];
}

export function createSilence(frames: Frames, channels = 2): StereoAudio {
  const left = new Float32Array(frames);
  return { left, right: channels === 1 ? left : new Float32Array(frames) };
}

export function copyInto(
  target: StereoAudio,
  offset: Frames,
  source: StereoAudio,
): void {
  target.left.set(source.left, offset);
  if (!isMono(target)) {
    target.right.set(source.right, offset);
  }
}

export function fillWithSilence(
  target: StereoAudio,
  from: Frames,
  to: Frames,
): void {
  getChannels(target).forEach(samples => samples.fill(0, from, to));
}

/** A reusable stereo buffer. Each `getBuffer` call invalidates the previous result. */
export class ScratchBuffer {
  private audio = createSilence(0);

  getBuffer(frames: Frames): StereoAudio {
    if (this.audio.left.length < frames) {
      this.audio = createSilence(frames);
    }
    return sliceSamples(this.audio, 0, frames);
  }
}
