import type { ByteCount } from '../../types/units';
import {
  decodeFloat32Frames,
  decodeInt16Frames,
  decodeInt24Frames,
  type FrameDecoder,
} from './frameDecoders';

export interface SampleEncoding {
  width: ByteCount;
  /** Returns the sample at `offset`, with full scale at 1. */
  readSample(view: DataView, offset: ByteCount): number;
  /** A faster equivalent of calling `readSample` for each sample. */
  decodeFrames?: FrameDecoder;
}

const FULL_SCALE_8 = 2 ** 7;
export const FULL_SCALE_16 = 2 ** 15;
const FULL_SCALE_24 = 2 ** 23;
const FULL_SCALE_32 = 2 ** 31;

/** By width, for little-endian samples. */
const INTEGER_DECODERS: Partial<Record<ByteCount, FrameDecoder>> = {
  2: decodeInt16Frames,
  3: decodeInt24Frames,
};

/** Signed integers of `width` 1 to 4. */
export function createIntegerEncoding(
  width: ByteCount,
  isLittleEndian: boolean,
): SampleEncoding {
  const highOffset = isLittleEndian ? 1 : 0;
  const lowOffset = isLittleEndian ? 0 : 2;
  const readers: SampleEncoding['readSample'][] = [
    (view, offset) => view.getInt8(offset) / FULL_SCALE_8,
    (view, offset) => view.getInt16(offset, isLittleEndian) / FULL_SCALE_16,
    (view, offset) => {
      const high = view.getInt16(offset + highOffset, isLittleEndian);
      return (high * 256 + view.getUint8(offset + lowOffset)) / FULL_SCALE_24;
    },
    (view, offset) => view.getInt32(offset, isLittleEndian) / FULL_SCALE_32,
  ];
  return {
    width,
    readSample: readers[width - 1],
    decodeFrames: isLittleEndian ? INTEGER_DECODERS[width] : undefined,
  };
}

/** IEEE floats of `width` 4 or 8. NaN and infinities become silence, since a filter would spread them. */
export function createFloatEncoding(
  width: ByteCount,
  isLittleEndian: boolean,
): SampleEncoding {
  return {
    width,
    readSample(view, offset) {
      const sample =
        width === 4
          ? view.getFloat32(offset, isLittleEndian)
          : Math.fround(view.getFloat64(offset, isLittleEndian));
      return Number.isFinite(sample) ? sample : 0;
    },
    decodeFrames:
      width === 4 && isLittleEndian ? decodeFloat32Frames : undefined,
  };
}

export const UNSIGNED_8_BIT: SampleEncoding = {
  width: 1,
  readSample: (view, offset) => view.getUint8(offset) / FULL_SCALE_8 - 1,
};

/** ITU-T G.711. */
export const MU_LAW: SampleEncoding = {
  width: 1,
  readSample(view, offset) {
    const bias = 0x84;
    const code = view.getUint8(offset) ^ 0xff;
    const exponent = (code >> 4) & 7;
    const magnitude = ((((code & 0x0f) << 3) + bias) << exponent) - bias;
    return (code & 0x80 ? -magnitude : magnitude) / FULL_SCALE_16;
  },
};

/** ITU-T G.711. */
export const A_LAW: SampleEncoding = {
  width: 1,
  readSample(view, offset) {
    const code = view.getUint8(offset) ^ 0x55;
    const exponent = (code >> 4) & 7;
    const mantissa = ((code & 0x0f) << 4) + 8;
    const magnitude =
      exponent === 0 ? mantissa : (mantissa + 0x100) << (exponent - 1);
    return (code & 0x80 ? magnitude : -magnitude) / FULL_SCALE_16;
  },
};
