import { getFrameCount, type FloatAudio } from '../../music/floatAudio';
import type { Sound, SoundInfo } from '../../music/sound';
import type { Frames } from '../../types/units';
import type { Steps } from '../../types/work';
import { crcOf } from '../bytes';
import { FULL_SCALE_16 } from './sampleEncodings';
import { measureChannelPeak } from './stereoPcm';

const FRAMES_PER_STEP: Frames = 8192;

export function* measureAudioPeak(audio: FloatAudio): Steps<number> {
  let peak = 0;
  for (const samples of audio.channels) {
    for (let start = 0; start < samples.length; start += FRAMES_PER_STEP) {
      const block = samples.subarray(start, start + FRAMES_PER_STEP);
      peak = Math.max(peak, measureChannelPeak(block));
      yield 0;
    }
  }
  return peak;
}

function quantizeBlock(
  channels: readonly Float32Array[],
  scale: number,
): Uint8Array {
  const channelCount = channels.length;
  const output = new Int16Array(channels[0].length * channelCount);
  channels.forEach((samples, channelIndex) => {
    for (let frame = 0; frame < samples.length; frame++) {
      const value = Math.round(samples[frame] * scale);
      output[frame * channelCount + channelIndex] =
        value >= FULL_SCALE_16 ? FULL_SCALE_16 - 1 : value;
    }
  });
  // Every platform that the app runs on is little-endian, like the unit.
  return new Uint8Array(output.buffer);
}

/** Quantizes `audio` to 16 bits at its own sample rate. Audio above full scale is attenuated, not clipped. */
export function* encodeSound(
  audio: FloatAudio,
  { name, settings }: Pick<SoundInfo, 'name' | 'settings'>,
): Steps<Sound> {
  const scale = FULL_SCALE_16 / Math.max(1, yield* measureAudioPeak(audio));
  const frameCount = getFrameCount(audio);
  const channels = audio.channels.length === 1 ? 1 : 2;
  const pcm = new Uint8Array(2 * channels * frameCount);
  let crc = 0;
  for (let start = 0; start < frameCount; start += FRAMES_PER_STEP) {
    const block = audio.channels.map(samples =>
      samples.subarray(start, start + FRAMES_PER_STEP),
    );
    const bytes = quantizeBlock(block, scale);
    pcm.set(bytes, 2 * channels * start);
    crc = crcOf(bytes, crc);
    yield start / frameCount;
  }
  const { sampleRate } = audio;
  return { name, settings, channels, sampleRate, size: pcm.length, crc, pcm };
}
