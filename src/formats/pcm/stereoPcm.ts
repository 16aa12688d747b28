import { clamp } from '../../music/limits';
import type { ByteCount, Frames } from '../../types/units';

/** Mono audio may use one array for both channels. */
interface StereoSamples {
  left: Float32Array;
  right: Float32Array;
}

export type BitDepth = 16 | 24;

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
  const leftSlice = left.subarray(from, to);
  const rightSlice = right === left ? leftSlice : right.subarray(from, to);
  return { left: leftSlice, right: rightSlice };
}

export function getFrameSize(bitDepth: BitDepth): ByteCount {
  return (bitDepth / 8) * 2;
}

/** The largest absolute sample value. */
export function measureChannelPeak(samples: Float32Array): number {
  const count = samples.length;
  let maxSquare = 0;
  let index = 0;
  // Squares and comparisons, because Hermes does not inline `Math` calls.
  // Four samples per iteration halve the time in V8.
  for (; index + 4 <= count; index += 4) {
    const a = samples[index];
    const b = samples[index + 1];
    const c = samples[index + 2];
    const d = samples[index + 3];
    if (a * a > maxSquare) {
      maxSquare = a * a;
    }
    if (b * b > maxSquare) {
      maxSquare = b * b;
    }
    if (c * c > maxSquare) {
      maxSquare = c * c;
    }
    if (d * d > maxSquare) {
      maxSquare = d * d;
    }
  }
  for (; index < count; index++) {
    const square = samples[index] * samples[index];
    if (square > maxSquare) {
      maxSquare = square;
    }
  }
  return Math.sqrt(maxSquare);
}

export function measurePeak({ left, right }: StereoSamples): number {
  const leftPeak = measureChannelPeak(left);
  return right === left
    ? leftPeak
    : Math.max(leftPeak, measureChannelPeak(right));
}

function clampSamples(
  { left, right }: StereoSamples,
  minimum: number,
  maximum: number,
): StereoSamples {
  const clampSample = (sample: number): number =>
    clamp(sample, minimum, maximum);
  return { left: left.map(clampSample), right: right.map(clampSample) };
}

/** Writes whole frames as little-endian words. No sample times `gain` may round to full scale. */
function quantizeFrames(
  { left, right }: StereoSamples,
  { bitDepth, gain }: PcmFormat,
  words: Uint16Array,
): void {
  const fullScale = 2 ** (bitDepth - 1);
  const scale = gain * fullScale;
  // The bias makes each value positive, so that truncation rounds it to the nearest integer.
  const bias = fullScale + 0.5;
  let wordIndex = 0;
  for (let index = 0, count = left.length; index < count; index++) {
    const leftValue = ((left[index] * scale + bias) | 0) - fullScale;
    const rightValue = ((right[index] * scale + bias) | 0) - fullScale;
    words[wordIndex++] = leftValue;
    if (bitDepth === 16) {
      words[wordIndex++] = rightValue;
    } else {
      words[wordIndex++] = ((leftValue >> 16) & 0xff) | (rightValue << 8);
      words[wordIndex++] = rightValue >> 8;
    }
  }
}

export function encodePcmChunk(
  audio: StereoSamples,
  format: PcmFormat,
): PcmChunk {
  const wordsPerFrame = getFrameSize(format.bitDepth) / 2;
  const words = new Uint16Array(audio.left.length * wordsPerFrame);
  // Two steps below full scale, which leaves room for the rounding of 32-bit floats.
  const sampleLimit = (1 - 2 ** (2 - format.bitDepth)) / format.gain;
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
      const samples =
        peak > sampleLimit
          ? clampSamples(window, -1 / format.gain, sampleLimit)
          : window;
      quantizeFrames(samples, format, words.subarray(from * wordsPerFrame));
    }
  }
  return { pcm: new Uint8Array(words.buffer), peaks };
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
