import type { Frames } from '../../types/units';
import { getFrameCount, type FloatAudio } from '../floatAudio';
import { shiftRange, type FrameRange } from '../frameRange';

/** A part of a source sound. */
export interface Clip {
  audio: FloatAudio;
  /** The source frame at which `audio` begins. It is above 0 for a stem of a cropped sound. */
  startFrame: Frames;
  /** In source frames. */
  range: FrameRange;
}

export function createClip(audio: FloatAudio, startFrame: Frames = 0): Clip {
  return {
    audio,
    startFrame,
    range: { from: startFrame, to: startFrame + getFrameCount(audio) },
  };
}

export function isCropped({ audio, range }: Clip): boolean {
  return range.to - range.from < getFrameCount(audio);
}

/** Copies `range`, because sending a view to a worker would clone the whole buffer. */
export function sliceAudio(
  audio: FloatAudio,
  { from, to }: FrameRange,
): FloatAudio {
  return {
    ...audio,
    channels: audio.channels.map(samples => samples.slice(from, to)),
  };
}

export function getClipAudio(clip: Clip): FloatAudio {
  return isCropped(clip)
    ? sliceAudio(clip.audio, shiftRange(clip.range, -clip.startFrame))
    : clip.audio;
}
