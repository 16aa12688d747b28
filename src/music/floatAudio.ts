import type { Frames, Hertz } from '../types/units';

/** Planar audio with a full scale of ±1. It has one or two channels of equal length. */
export interface FloatAudio {
  sampleRate: Hertz;
  channels: readonly Float32Array[];
}

export function getFrameCount(audio: FloatAudio): Frames {
  return audio.channels[0].length;
}

export function allocateChannels(
  channelCount: number,
  frameCount: Frames,
): Float32Array[] {
  return Array.from(
    { length: channelCount },
    () => new Float32Array(frameCount),
  );
}

export function copyAudio({ sampleRate, channels }: FloatAudio): FloatAudio {
  return { sampleRate, channels: channels.map(samples => samples.slice()) };
}
