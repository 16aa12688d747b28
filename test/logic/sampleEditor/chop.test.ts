import fc from 'fast-check';
import {
  createTransientMarkers,
  getMarkerLimits,
  insertMarker,
} from '../../../src/music/chop/markers';
import { findEmptiestPadRun } from '../../../src/music/chop/slicePads';
import {
  convertToSourceSlices,
  DEFAULT_CHOP,
  listSlices,
} from '../../../src/music/chop/slices';
import { createIdentityMap } from '../../../src/music/frameMap';
import { padsWith, projectWith } from '../../support/projects/builders';

const ONSETS = Array.from({ length: 20 }, (_, index) => ({
  frame: 100 * index,
  strength: (index + 1) / 20,
}));

test('equal slices cover the sound, and their lengths differ by at most one frame', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 12, max: 1e6 }),
      fc.integer({ min: 1, max: 12 }),
      (frameCount, sliceCount) => {
        const slices = listSlices(
          { ...DEFAULT_CHOP, sliceCount },
          createIdentityMap(frameCount),
          [],
        );
        const lengths = slices.map(({ from, to }) => to - from);
        expect(slices).toHaveLength(sliceCount);
        expect([...slices.map(({ from }) => from), frameCount]).toEqual([
          0,
          ...slices.map(({ to }) => to),
        ]);
        expect(Math.max(...lengths) - Math.min(...lengths)).toBeLessThanOrEqual(
          1,
        );
      },
    ),
  );
});

test('equal slices ignore an effect tail, which the last slice plays', () => {
  const frameMap = { ...createIdentityMap(1000), totalLength: 1600 };
  expect(listSlices({ ...DEFAULT_CHOP, sliceCount: 2 }, frameMap, [])).toEqual([
    { from: 0, to: 500 },
    { from: 500, to: 1600 },
  ]);
});

test('transient markers are the twelve strongest onsets, in time order', () => {
  expect(createTransientMarkers(ONSETS, 1)).toEqual(
    ONSETS.slice(8).map(({ frame }) => frame),
  );
});

test('a sensitivity of 0 keeps only the strongest onset', () => {
  expect(createTransientMarkers(ONSETS, 0)).toEqual([1900]);
});

test('any sequence of taps gives at most twelve slices of the minimum length', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 0, max: 1200 }), {
        maxLength: 40,
        size: 'max',
      }),
      taps => {
        const markers = taps.reduce(
          (result, frame) => insertMarker(result, frame, 1000, 10),
          [0],
        );
        const lengths = markers.map(
          (marker, index) => (markers[index + 1] ?? 1000) - marker,
        );
        expect(markers.length).toBeLessThanOrEqual(12);
        expect(Math.min(...lengths)).toBeGreaterThanOrEqual(10);
      },
    ),
  );
});

test('a marker cannot pass its neighbours', () => {
  expect(getMarkerLimits([0, 300, 700], 1, 1000, 10)).toEqual({
    min: 10,
    max: 690,
  });
});

test('manual slices follow their audio through a crop and a reverse', () => {
  const manualSlices = convertToSourceSlices(
    [0, 100, 400],
    createIdentityMap(1000),
  );
  const frameMap = {
    sourceRange: { from: 200, to: 1000 },
    isReversed: true,
    bodyLength: 800,
    totalLength: 800,
  };
  expect(listSlices({ ...DEFAULT_CHOP, manualSlices }, frameMap, [])).toEqual([
    { from: 0, to: 600 },
    { from: 600, to: 800 },
  ]);
});

describe('the default pads of a chop', () => {
  // In note order, pad 10 is the first, pad 7 the fourth and pad 4 the seventh.
  const usedPad = { slot: 1 };
  const project = projectWith({
    pads: padsWith({
      A: { 7: usedPad },
      B: { 10: usedPad },
      C: { 4: usedPad },
      D: { 4: usedPad },
    }),
  });

  test.each([
    [3, { group: 'A', firstPadIndex: 0 }],
    [8, { group: 'A', firstPadIndex: 4 }],
    [9, { group: 'B', firstPadIndex: 1 }],
  ])('for %i slices start at %j', (sliceCount, expected) => {
    expect(findEmptiestPadRun(project, sliceCount)).toEqual(expected);
  });

  test('replace the fewest sounds if no run is empty', () => {
    const twoSounds = { 1: usedPad, 2: usedPad };
    const pads = padsWith({
      A: twoSounds,
      B: twoSounds,
      C: { 1: usedPad },
      D: twoSounds,
    });
    expect(findEmptiestPadRun(projectWith({ pads }), 12).group).toBe('C');
  });
});
