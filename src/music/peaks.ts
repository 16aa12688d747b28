import type { FrameRange } from './frameRange';
import { PCM_FULL_SCALE } from './sound';

/** Bounds the work for a long sound, which a phone would otherwise scan for several frames. */
const MAX_SAMPLES_PER_PEAK = 256;

/**
 * The peak level, from 0 to 1, of each of `peakCount` equal parts of 16-bit PCM. Long parts are
 * subsampled, so the result suits thumbnails and not level measurement.
 */
export function computePeaks(pcm: Uint8Array, peakCount: number): Float32Array {
  const view = new DataView(pcm.buffer, pcm.byteOffset, pcm.byteLength);
  const sampleCount = Math.floor(pcm.length / 2);
  // An odd stride alternates between the channels of a stereo sound.
  const stride =
    2 * Math.floor(sampleCount / peakCount / MAX_SAMPLES_PER_PEAK) + 1;
  const peaks = new Float32Array(peakCount);
  for (let peakIndex = 0; peakIndex < peakCount; peakIndex++) {
    const start = Math.floor((peakIndex * sampleCount) / peakCount);
    const end = Math.ceil(((peakIndex + 1) * sampleCount) / peakCount);
    let peak = 0;
    for (let index = start; index < end; index += stride) {
      peak = Math.max(peak, Math.abs(view.getInt16(2 * index, true)));
    }
    peaks[peakIndex] = peak / PCM_FULL_SCALE;
  }
  return peaks;
}

/**
 * The peaks of a range of a sound with `frameCount` frames. It omits a last peak that extends past
 * the range, because that can hold the attack of the next slice.
 */
export function cropPeaks(
  peaks: Float32Array,
  { from, to }: FrameRange,
  frameCount: number,
): Float32Array {
  const start = Math.floor((from * peaks.length) / frameCount);
  const end = Math.floor((to * peaks.length) / frameCount);
  return peaks.subarray(start, Math.max(end, start + 1));
}
