import fc from 'fast-check';
import { createInterleavedReader } from '../../../src/formats/pcm/interleavedFrames';
import { createIntegerEncoding } from '../../../src/formats/pcm/sampleEncodings';

const INT16 = createIntegerEncoding(2, true);
const FRAME_COUNT = 8;

function readFrames(bytes, { offset = 0, channelCount = 1, encoding = INT16 }) {
  const file = {
    size: bytes.length,
    read: async (start, length) => bytes.subarray(start, start + length),
  };
  const size = 2 * channelCount * FRAME_COUNT;
  const data = { file, offset, size, channelCount };
  return createInterleavedReader(data, encoding).readFrames(0, FRAME_COUNT);
}

test('the 16-bit decoder equals the general one at any byte offset', () =>
  fc.assert(
    fc.asyncProperty(
      fc.uint8Array({ minLength: 64, maxLength: 64 }),
      fc.record({
        offset: fc.nat(3),
        channelCount: fc.integer({ min: 1, max: 3 }),
      }),
      async (bytes, layout) => {
        const encoding = { ...INT16, isNativeInt16: false };
        expect(await readFrames(bytes, layout)).toEqual(
          await readFrames(bytes, { ...layout, encoding }),
        );
      },
    ),
  ));

test('a short read is an error', async () => {
  await expect(readFrames(new Uint8Array(10), {})).rejects.toMatchObject({
    code: 'damagedSound',
  });
});
