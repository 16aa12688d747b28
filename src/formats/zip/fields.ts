/** An integer as little-endian bytes. */
export type Field = readonly number[];

export function u8(value: number): Field {
  return [value & 0xff];
}

export function u16(value: number): Field {
  return [...u8(value), ...u8(value >>> 8)];
}

export function u32(value: number): Field {
  return [...u16(value), ...u16(value >>> 16)];
}

export function encodeFields(fields: readonly Field[]): Uint8Array {
  return Uint8Array.from(fields.flat());
}
