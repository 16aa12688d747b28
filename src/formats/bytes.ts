import { buf as signedCrc } from 'crc-32';

export function viewOf(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Reads `pcm` as 16-bit integers in the platform's byte order. It is copied only if its offset is odd. */
export function getInt16Samples(pcm: Uint8Array): Int16Array {
  const aligned = pcm.byteOffset % 2 === 0 ? pcm : new Uint8Array(pcm);
  const sampleCount = Math.floor(aligned.length / 2);
  return new Int16Array(aligned.buffer, aligned.byteOffset, sampleCount);
}

export function joinBytes(pieces: readonly Uint8Array[]): Uint8Array {
  const joined = new Uint8Array(getTotalSize(pieces));
  copyPieces(pieces, joined);
  return joined;
}

export function getTotalSize(pieces: readonly Uint8Array[]): number {
  return pieces.reduce((size, piece) => size + piece.length, 0);
}

export function copyPieces(
  pieces: readonly Uint8Array[],
  target: Uint8Array,
): void {
  let offset = 0;
  for (const piece of pieces) {
    target.set(piece, offset);
    offset += piece.length;
  }
}

/** The unsigned CRC-32. Give the CRC of the bytes before these to carry on from them. */
export function crcOf(bytes: Uint8Array, soFar: number = 0): number {
  return signedCrc(bytes, soFar) >>> 0;
}

export function sameBytes(a: Uint8Array, b: Uint8Array): boolean {
  return a.length === b.length && a.every((byte, index) => byte === b[index]);
}
