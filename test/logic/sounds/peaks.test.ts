import fc from 'fast-check';
import { computePeaks, cropPeaks } from '../../../src/music/peaks';

const toPcm = (samples: Int16Array) => new Uint8Array(samples.buffer);

test('each peak is the level of its part of the sound', () => {
  const pcm = toPcm(Int16Array.of(0, 16384, -32768, 1, 0, 0));
  expect([...computePeaks(pcm, 3)]).toEqual([0.5, 1, 0]);
});

test('the highest peak of a short sound is its loudest sample', () => {
  fc.assert(
    fc.property(fc.int16Array({ maxLength: 300 }), samples => {
      const expected = Math.max(0, ...[...samples].map(Math.abs)) / 32768;
      expect(Math.max(...computePeaks(toPcm(samples), 16))).toBe(expected);
    }),
  );
});

test('a long stereo sound with a silent left channel is not drawn flat', () => {
  const samples = new Int16Array(200000).map((_, index) => (index % 2) * 16384);
  expect([...computePeaks(toPcm(samples), 2)]).toEqual([0.5, 0.5]);
});

test.each([
  ['the whole sound', { from: 0, to: 49 }, [1, 0.5, 0.25, 0.75]],
  ['a slice that ends at the next hit', { from: 0, to: 40 }, [1, 0.5, 0.25]],
  ['a slice that starts at a hit', { from: 40, to: 49 }, [0.75]],
  ['a slice within one peak', { from: 13, to: 20 }, [0.5]],
])('%s is drawn with its own peaks only', (_name, range, expected) => {
  const peaks = Float32Array.of(1, 0.5, 0.25, 0.75);
  expect([...cropPeaks(peaks, range, 49)]).toEqual(expected);
});
