import { formatDetectedPitch } from '../../../src/music/sampleEdit/soundKey';

test.each([
  [2, 'A4, 97% sure'],
  [-12, 'A4, 12 cents flat, 97% sure'],
  [30, 'A4, 30 cents sharp, 97% sure'],
])('a note at %i cents is formatted as "%s"', (cents, expected) => {
  const pitch = { rootNote: 69, cents, confidence: 0.97 };
  expect(formatDetectedPitch(pitch)).toBe(expected);
});
