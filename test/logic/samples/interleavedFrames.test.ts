import fc from 'fast-check';
import { streamBlobRange } from '../../../drivers/web/streamBlobRange';
import { crcOf } from '../../../src/formats/bytes';
import { readFrames } from '../../../src/formats/pcm/AudioFile';
import { createInterleavedReader } from '../../../src/formats/pcm/interleavedFrames';
import {
  createFloatEncoding,
  createIntegerEncoding,
} from '../../../src/formats/pcm/sampleEncodings';
import { noiseSound } from '../../support/backups/sounds';

const INT16 = createIntegerEncoding(2, true);
const INT24 = createIntegerEncoding(3, true);
const FLOAT32 = createFloatEncoding(4, true);

function decodeFile(
  file,
  encoding,
  { offset = 0, channelCount = 1, frameCount },
) {
  const size = encoding.width * channelCount * frameCount;
  const data = { file, offset, size, channelCount };
  return readFrames(createInterleavedReader(data, encoding), 0, frameCount);
}

function decodeBytes(bytes, encoding, layout) {
  const file = {
    size: bytes.length,
    read: async (start, length) => bytes.subarray(start, start + length),
  };
  return decodeFile(file, encoding, layout);
}

function decodeStream(bytes, encoding, layout) {
  const file = {
    size: bytes.length,
    read: () => Promise.reject(new Error('Expected a call of streamRange')),
    streamRange: (range, onChunk) =>
      streamBlobRange(new Blob([bytes]), range, onChunk),
  };
  return decodeFile(file, encoding, layout);
}

test.each([
  ['16-bit', INT16],
  ['24-bit', INT24],
  ['padded 24-bit', { ...INT24, width: 4 }],
  ['float', FLOAT32],
])('the %s decoder equals the general one at any byte offset', (_, encoding) =>
  fc.assert(
    fc.asyncProperty(
      fc.uint8Array({ minLength: 128, maxLength: 128 }),
      fc.record({
        offset: fc.nat(3),
        channelCount: fc.integer({ min: 1, max: 3 }),
        frameCount: fc.nat(10),
      }),
      async (bytes, layout) => {
        const generalEncoding = { ...encoding, decodeFrames: undefined };
        expect(await decodeBytes(bytes, encoding, layout)).toEqual(
          await decodeBytes(bytes, generalEncoding, layout),
        );
      },
    ),
  ),
);

test('non-finite floats become silence', async () => {
  const { buffer } = Float32Array.of(NaN, Infinity, -Infinity, 0.5);
  expect(
    await decodeBytes(new Uint8Array(buffer), FLOAT32, { frameCount: 4 }),
  ).toEqual([Float32Array.of(0, 0, 0, 0.5)]);
});

test('a short read is an error', async () => {
  await expect(
    decodeBytes(new Uint8Array(10), INT16, { frameCount: 8 }),
  ).rejects.toMatchObject({
    code: 'damagedSound',
  });
});

test('a streamed range has the samples of a single read', () => {
  const { pcm } = noiseSound(1, { size: 4e6 });
  const getChecksums = channels =>
    channels.map(({ buffer }) => crcOf(new Uint8Array(buffer)));
  return fc.assert(
    fc.asyncProperty(
      fc.constantFrom(INT16, INT24, FLOAT32),
      fc.record({
        offset: fc.nat(3),
        channelCount: fc.integer({ min: 1, max: 3 }),
        frameCount: fc.integer({ min: 2 ** 18, max: 300000 }),
      }),
      async (encoding, layout) => {
        const expected = await decodeBytes(pcm, encoding, layout);
        const streamed = await decodeStream(pcm, encoding, layout);
        expect(getChecksums(streamed)).toEqual(getChecksums(expected));
      },
    ),
    { numRuns: 12 },
  );
});

test('a stream that ends early is an error', async () => {
  await expect(
    decodeStream(new Uint8Array(10), INT16, { frameCount: 300000 }),
  ).rejects.toThrow('Expected 600000 bytes at offset 0, read 10');
});
