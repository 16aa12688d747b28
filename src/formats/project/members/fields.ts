import type { ByteCount } from '../../../types/units';
import { sameBytes, viewOf } from '../../bytes';
import { unsafe } from '../refusals';

const WIDTHS = { Uint8: 1, Int8: 1, Uint16: 2, Uint32: 4, Float32: 4 };

export interface Range {
  /** What a musician calls the value. */
  label: string;
  accepts: (value: number) => boolean;
}

/** A little-endian number at a fixed place in a member. */
export interface Field extends Range {
  type: keyof typeof WIDTHS;
  offset: number;
}

export type FieldValue = readonly [Field, number];

/** A member that firmware has lengthened over time. */
export interface GrowingLayout {
  /** In rising order. */
  sizes: readonly ByteCount[];
  /** The longest form as a unit starts it. A shorter member implies its last bytes. */
  blank: Uint8Array;
}

export function whole(label: string, lowest: number, highest: number): Range {
  return {
    label,
    accepts: value =>
      Number.isInteger(value) && value >= lowest && value <= highest,
  };
}

export function decimal(label: string, lowest: number, highest: number): Range {
  return {
    label,
    accepts: value =>
      Number.isFinite(value) && value >= lowest && value <= highest,
  };
}

export function field(
  type: Field['type'],
  offset: number,
  range: Range,
): Field {
  return { type, offset, ...range };
}

/** `owner` begins the refusal: "Pad A7". */
export function inRange(value: number, range: Range, owner: string): number {
  if (!range.accepts(value)) {
    throw unsafe(`${owner}: ${range.label} ${value} is out of range`);
  }
  return value;
}

export function bytesOf(
  bytes: Uint8Array,
  { type, offset }: Field,
): Uint8Array {
  return bytes.subarray(offset, offset + WIDTHS[type]);
}

export function storedValue(bytes: Uint8Array, source: Field): number {
  // Adding zero turns -0, which JSON cannot hold, into 0.
  return viewOf(bytes)[`get${source.type}`](source.offset, true) + 0;
}

export function checkField(
  bytes: Uint8Array,
  source: Field,
  owner: string,
): number {
  return inRange(storedValue(bytes, source), source, owner);
}

/** Gives `fallback` for a value that the model has no meaning for. */
export function readField(
  bytes: Uint8Array,
  source: Field,
  fallback: number,
): number {
  const value = storedValue(bytes, source);
  return source.accepts(value) ? value : fallback;
}

export function writeFields(
  bytes: Uint8Array,
  values: readonly FieldValue[],
  owner: string,
): Uint8Array {
  const view = viewOf(bytes);
  for (const [target, value] of values) {
    inRange(value, target, owner);
    view[`set${target.type}`](target.offset, value, true);
  }
  return bytes;
}

/** Refuses a value out of range, unless `before` has the very same bytes there. */
export function checkChangedFields(
  bytes: Uint8Array,
  before: Uint8Array,
  fields: readonly Field[],
  owner: string,
): void {
  for (const each of fields) {
    if (!sameBytes(bytesOf(bytes, each), bytesOf(before, each))) {
      checkField(bytes, each, owner);
    }
  }
}

/** A copy that is at least as long as the longest form. */
export function longestForm(
  bytes: Uint8Array,
  { blank }: GrowingLayout,
): Uint8Array {
  const longest = new Uint8Array(Math.max(bytes.length, blank.length));
  longest.set(blank);
  longest.set(bytes);
  return longest;
}

/** Cuts the longest form back to `size`, or to the next size that loses no value. */
export function shortestForm(
  longest: Uint8Array,
  size: ByteCount,
  { sizes, blank }: GrowingLayout,
): Uint8Array {
  const fitting = [size, ...sizes.filter(each => each > size)].find(each =>
    sameBytes(longest.subarray(each), blank.subarray(each)),
  );
  return longest.subarray(0, fitting);
}
