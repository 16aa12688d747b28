import { strFromU8, strToU8 } from 'fflate';

export const NO_BYTES = new Uint8Array(0);

export function viewOf(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Joins bytes and text. */
export function join(
  parts: readonly (ArrayLike<number> | string)[],
): Uint8Array {
  const runs = parts.map(part =>
    typeof part === 'string' ? strToU8(part) : part,
  );
  const joined = new Uint8Array(runs.reduce((sum, run) => sum + run.length, 0));
  let offset = 0;
  for (const run of runs) {
    joined.set(run, offset);
    offset += run.length;
  }
  return joined;
}

export function be16(value: number): number[] {
  return [(value >> 8) & 0xff, value & 0xff];
}

export function be32(value: number): number[] {
  return [...be16(value >>> 16), ...be16(value)];
}

export function le16(value: number): number[] {
  return be16(value).reverse();
}

export function le32(value: number): number[] {
  return be32(value).reverse();
}

/** The text from `start` up to the first zero byte, or to the end. */
export function textAt(bytes: Uint8Array, start: number): string {
  const end = bytes.indexOf(0, start);
  return strFromU8(bytes.subarray(start, end < 0 ? bytes.length : end));
}

export function startsWith(
  bytes: Uint8Array,
  prefix: readonly number[],
): boolean {
  return prefix.every((byte, index) => bytes[index] === byte);
}

export function sameBytes(a: Uint8Array, b: Uint8Array | undefined): boolean {
  return a.length === b?.length && a.every((byte, index) => byte === b[index]);
}

export function digits(value: number, width: number): string {
  return String(value).padStart(width, '0');
}

/** 1 to `last`. */
export function oneTo(last: number): number[] {
  return Array.from({ length: last }, (_, index) => index + 1);
}
