import type { ByteCount, Frames } from '../../types/units';
import type { BitDepth } from './sampleFormat';

interface StereoSamples {
  left: Float32Array;
  right: Float32Array;
}

export interface PcmFormat {
  bitDepth: BitDepth;
  /** Applied before quantisation, which saturates at full scale. */
  gain: number;
}

export interface PcmChunk {
  /** Interleaved little-endian stereo integers. */
  pcm: Uint8Array;
  /** The peak before the gain, for each `PEAK_WINDOW_FRAME_COUNT` frames. */
  peaks: readonly number[];
}

export const PEAK_WINDOW_FRAME_COUNT: Frames = 512;

export function sliceSamples(
  { left, right }: StereoSamples,
  from: Frames,
  to?: Frames,
): StereoSamples {
  return { left: left.subarray(from, to), right: right.subarray(from, to) };
}

export function getFrameSize(bitDepth: BitDepth): ByteCount {
  return (bitDepth / 8) * 2;
}

/** The largest absolute sample value. */
export function measureChannelPeak(samples: Float32Array): number {
  let maximum = 0;
  let minimum = 0;
  // Comparisons, because Hermes does not inline `Math` calls.
  for (let index = 0, count = samples.length; index < count; index++) {
    const sample = samples[index];
    if (sample > maximum) {
      maximum = sample;
    } else if (sample < minimum) {
      minimum = sample;
    }
  }
  return Math.max(maximum, -minimum);
}

export function measurePeak({ left, right }: StereoSamples): number {
  return Math.max(measureChannelPeak(left), measureChannelPeak(right));
}

function encodeChannel(
  samples: Float32Array,
  { bitDepth, gain }: PcmFormat,
  output: Uint8Array,
): void {
  const fullScale = 2 ** (bitDepth - 1);
  const scale = gain * fullScale;
  const frameSize = getFrameSize(bitDepth);
  const hasThirdByte = bitDepth === 24;
  for (let index = 0, count = samples.length; index < count; index++) {
    let scaled = samples[index] * scale;
    if (scaled > fullScale - 1) {
      scaled = fullScale - 1;
    } else if (scaled < -fullScale) {
      scaled = -fullScale;
    }
    // The offset makes the value positive, so that truncation rounds it to the nearest integer.
    const value = ((scaled + fullScale + 0.5) | 0) - fullScale;
    const offset = index * frameSize;
    output[offset] = value;
    output[offset + 1] = value >> 8;
    if (hasThirdByte) {
      output[offset + 2] = value >> 16;
    }
  }
}

export function encodePcmChunk(
  audio: StereoSamples,
  format: PcmFormat,
): PcmChunk {
  const frameSize = getFrameSize(format.bitDepth);
  const pcm = new Uint8Array(audio.left.length * frameSize);
  const peaks: number[] = [];
  for (
    let from = 0;
    from < audio.left.length;
    from += PEAK_WINDOW_FRAME_COUNT
  ) {
    const window = sliceSamples(audio, from, from + PEAK_WINDOW_FRAME_COUNT);
    const peak = measurePeak(window);
    peaks.push(peak);
    if (peak > 0) {
      encodeChannel(window.left, format, pcm.subarray(from * frameSize));
      encodeChannel(
        window.right,
        format,
        pcm.subarray(from * frameSize + frameSize / 2),
      );
    }
  }
  return { pcm, peaks };
}

function decodeChannel(
  pcm: Uint8Array,
  bitDepth: BitDepth,
  channel: 0 | 1,
): Float32Array {
  const frameSize = getFrameSize(bitDepth);
  const sampleSize = bitDepth / 8;
  const samples = new Float32Array(Math.floor(pcm.length / frameSize));
  for (let index = 0; index < samples.length; index++) {
    const end = index * frameSize + (channel + 1) * sampleSize;
    const lowByte = bitDepth === 24 ? pcm[end - 3] : 0;
    samples[index] =
      ((pcm[end - 1] << 24) | (pcm[end - 2] << 16) | (lowByte << 8)) /
      0x80000000;
  }
  return samples;
}

export function decodeStereoPcm(
  pcm: Uint8Array,
  bitDepth: BitDepth,
): StereoSamples {
  return {
    left: decodeChannel(pcm, bitDepth, 0),
    right: decodeChannel(pcm, bitDepth, 1),
  };
}
