import type { StereoAudio } from '../../src/services/AudioEngine';
import type { ByteCount, Frames } from '../../src/types/units';

/** Inside the engine, mono audio has one array for both sides, and is worked on once. */
export function isMono(audio: StereoAudio): boolean {
  return audio.left === audio.right;
}

export function channelsOf(audio: StereoAudio): Float32Array[] {
  return isMono(audio) ? [audio.left] : [audio.left, audio.right];
}

export function bytesOf(audio: StereoAudio): ByteCount {
  return audio.left.byteLength * channelsOf(audio).length;
}

export function silence(frames: Frames, channels = 2): StereoAudio {
  const left = new Float32Array(frames);
  return { left, right: channels === 1 ? left : new Float32Array(frames) };
}

export function excerpt(
  audio: StereoAudio,
  from: Frames,
  to: Frames,
): StereoAudio {
  const left = audio.left.subarray(from, to);
  return { left, right: isMono(audio) ? left : audio.right.subarray(from, to) };
}

export function copyInto(
  target: StereoAudio,
  at: Frames,
  source: StereoAudio,
): void {
  target.left.set(source.left, at);
  if (!isMono(target)) {
    target.right.set(source.right, at);
  }
}

/** Stereo working space that is used again and again. What it gave last is overwritten. */
export class Scratch {
  private audio = silence(0);

  take(frames: Frames): StereoAudio {
    if (this.audio.left.length < frames) {
      this.audio = silence(frames);
    }
    return excerpt(this.audio, 0, frames);
  }
}
