// SysEx carries 7-bit bytes. Each run of up to seven bytes travels as one byte of their top
// bits, followed by the rest of each.
const RUN = 7;

function packedLength(length: number): number {
  return length + Math.ceil(length / RUN);
}

export function unpackedLength(length: number): number {
  return length - Math.ceil(length / (RUN + 1));
}

export function pack(bytes: Uint8Array): Uint8Array {
  const length = bytes.length;
  const packed = new Uint8Array(packedLength(length));
  let to = 0;
  for (let start = 0; start < length; start += RUN) {
    const topBitsAt = to++;
    let topBits = 0;
    for (let bit = 0; bit < RUN && start + bit < length; bit++) {
      const byte = bytes[start + bit];
      topBits |= (byte >> 7) << bit;
      packed[to++] = byte & 0x7f;
    }
    packed[topBitsAt] = topBits;
  }
  return packed;
}

export function unpack(packed: Uint8Array): Uint8Array {
  const length = packed.length;
  const bytes = new Uint8Array(unpackedLength(length));
  let from = 0;
  let to = 0;
  while (from < length) {
    const topBits = packed[from++];
    for (let bit = 0; bit < RUN && from < length; bit++) {
      bytes[to++] = packed[from++] | (((topBits >> bit) & 1) << 7);
    }
  }
  return bytes;
}
