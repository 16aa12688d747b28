import { clamp } from '../../music/limits';
import { PCM_FULL_SCALE } from '../../music/sound';
import type { ByteCount } from '../../types/units';
import type { Steps } from '../../types/work';
import { viewOf } from '../bytes';
import type { SampleFormat } from './sampleFormat';

const SAMPLES_PER_STEP = 8192;

/** Gives the sample at an offset, on the 16-bit scale but not yet rounded. */
type SampleReader = (offset: ByteCount) => number;

/**
 * The standard puts 24 bits at the top of four bytes, over a zero. ALSA's recorder puts them
 * at the bottom, under a zero or the sign, and writes the same header. Only the samples tell.
 */
export function* isLowAligned(data: Uint8Array): Steps<boolean> {
  let usesLowByte = false;
  for (let offset = 0; offset < data.length; offset += 4) {
    const top = data[offset + 3];
    if (top !== 0 && top !== 0xff) {
      return false;
    }
    usesLowByte = usesLowByte || data[offset] !== 0;
    if (offset % (4 * SAMPLES_PER_STEP) === 0) {
      yield 0;
    }
  }
  return usesLowByte;
}

function* readerFor(
  data: Uint8Array,
  { isFloat, width, bits }: SampleFormat,
): Steps<SampleReader> {
  const view = viewOf(data);
  if (isFloat) {
    return width === 4
      ? offset => view.getFloat32(offset, true) * PCM_FULL_SCALE
      : offset => view.getFloat64(offset, true) * PCM_FULL_SCALE;
  }
  if (width === 1) {
    // Only 8-bit samples are unsigned.
    return offset => (data[offset] - 128) * 256;
  }
  if (width === 3 || (bits === 24 && (yield* isLowAligned(data)))) {
    return offset => view.getInt16(offset + 1, true) + data[offset] / 256;
  }
  return offset => view.getInt32(offset, true) / 65536;
}

/** Samples that are 16-bit already come back as they are, without a copy. */
export function* toSixteenBit(
  data: Uint8Array,
  format: SampleFormat,
): Steps<Uint8Array> {
  if (format.width === 2) {
    return data;
  }
  const read = yield* readerFor(data, format);
  const total = data.length / format.width;
  const pcm = new Uint8Array(total * 2);
  const view = viewOf(pcm);
  const convert = (from: number, to: number): void => {
    for (let index = from; index < to; index++) {
      const sample = Math.round(read(index * format.width));
      view.setInt16(
        index * 2,
        clamp(sample, -PCM_FULL_SCALE, PCM_FULL_SCALE - 1),
        true,
      );
    }
  };
  for (let from = 0; from < total; from += SAMPLES_PER_STEP) {
    const to = Math.min(total, from + SAMPLES_PER_STEP);
    convert(from, to);
    yield to / total;
  }
  return pcm;
}
