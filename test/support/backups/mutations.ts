import fc from 'fast-check';

/** Copies of `bytes` with a few bytes overwritten, and sometimes cut short. */
export function mutationsOf(bytes: Uint8Array) {
  const position = fc.noBias(fc.nat(bytes.length - 1));
  const value = fc.oneof(fc.constantFrom(0, 1, 0x7f, 0x80, 0xff), fc.nat(255));
  return fc
    .record({
      writes: fc.array(fc.tuple(position, value), {
        minLength: 1,
        maxLength: 4,
      }),
      length: fc.oneof(
        { arbitrary: fc.constant(bytes.length), weight: 6 },
        position,
      ),
    })
    .map(({ writes, length }) => {
      const copy = bytes.slice();
      writes.forEach(([at, byte]) => (copy[at] = byte));
      return copy.subarray(0, length);
    });
}
