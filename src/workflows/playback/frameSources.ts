import { PCM_FULL_SCALE, type Sound } from '../../music/sound';
import type { Frames, Hertz } from '../../types/units';
import type { FrameSource } from './Playable';

const BYTES_PER_SAMPLE = 2;

export function createSoundSource(sound: Sound): FrameSource {
  const { pcm, channels, sampleRate } = sound;
  const view = new DataView(pcm.buffer, pcm.byteOffset, pcm.byteLength);
  const frameSize = BYTES_PER_SAMPLE * channels;

  function decodeChannel(
    channel: number,
    startFrame: Frames,
    frameCount: Frames,
  ): Float32Array {
    const samples = new Float32Array(frameCount);
    const offset = startFrame * frameSize + channel * BYTES_PER_SAMPLE;
    for (let i = 0; i < frameCount; i++) {
      samples[i] = view.getInt16(offset + i * frameSize, true) / PCM_FULL_SCALE;
    }
    return samples;
  }

  return {
    sampleRate,
    frameCount: Math.floor(pcm.length / frameSize),
    async readFrames(startFrame, frameCount) {
      const left = decodeChannel(0, startFrame, frameCount);
      const right =
        channels === 1 ? left : decodeChannel(1, startFrame, frameCount);
      return { left, right };
    },
  };
}

export function createFloatSource(
  [left, right = left]: readonly Float32Array[],
  sampleRate: Hertz,
): FrameSource {
  return {
    sampleRate,
    frameCount: left.length,
    readFrames: async (startFrame, frameCount) => ({
      left: left.subarray(startFrame, startFrame + frameCount),
      right: right.subarray(startFrame, startFrame + frameCount),
    }),
  };
}
