import { clamp } from '../../music/limits';
import type { Milliseconds } from '../../types/units';
import { encodeFields, u16, u32, u8 } from './fields';

const FROM_1601_TO_1970: Milliseconds = 11644473600000;
const NTFS_TICKS_PER_MILLISECOND = 10000;
const WORD = 2 ** 32;

/** The local date in the high 16 bits, and the time in two-second units in the low 16. */
export function encodeDosTime(time: Date): number {
  const year = clamp(time.getFullYear() - 1980, 0, 127);
  const datePart = (year << 9) | ((time.getMonth() + 1) << 5) | time.getDate();
  const timePart =
    (time.getHours() << 11) |
    (time.getMinutes() << 5) |
    (time.getSeconds() >> 1);
  return datePart * 0x10000 + timePart;
}

/** The Unix and NTFS time fields that the official tool gives every entry. */
export function encodeTimeFields(time: Date): Uint8Array {
  // Computed as two 32-bit words, because the tick count exceeds `Number.MAX_SAFE_INTEGER`.
  const since1601 = time.getTime() + FROM_1601_TO_1970;
  const low = (since1601 % WORD) * NTFS_TICKS_PER_MILLISECOND;
  const high = Math.floor(since1601 / WORD) * NTFS_TICKS_PER_MILLISECOND;
  const ticks = [u32(low % WORD), u32(high + Math.floor(low / WORD))];
  const seconds = Math.floor(time.getTime() / 1000);

  const unix = [u16(0x5455), u16(5), u8(1), u32(seconds)];
  const ntfs = [u16(0x000a), u16(32), u32(0), u16(1), u16(24)];
  return encodeFields([...unix, ...ntfs, ...ticks, ...ticks, ...ticks]);
}
