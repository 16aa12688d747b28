import fc from 'fast-check';
import {
  clampTransform,
  convertToPosition,
  convertToValue,
  revealInterval,
  zoomTransform,
} from '../../../src/components/timeline/axis';
import {
  coversViewport,
  getRenderedInterval,
  getTileRange,
  listTileIndices,
} from '../../../src/components/timeline/tiles';
import { getRulerMarks } from '../../../src/components/timeline/timeGrid';
import { buildTimeline } from '../../../src/music/timeline';
import { projectWith, scene } from '../../support/projects/builders';

const LIMITS = { size: 800, length: 100000, minScale: 0.008, maxScale: 16 };
const anyNumber = (min: number, max: number) =>
  fc.double({ min, max, noNaN: true });
const anyTransform = fc
  .record({ scale: anyNumber(0.008, 16), offset: fc.nat(1600000) })
  .map(transform => clampTransform(transform, LIMITS));

describe('axis transform', () => {
  test('converts a value to a position and back', () => {
    fc.assert(
      fc.property(anyTransform, fc.nat(LIMITS.length), (axis, value) => {
        expect(
          convertToValue(axis, convertToPosition(axis, value)),
        ).toBeCloseTo(value);
      }),
    );
  });

  test('keeps the value under the anchor when zooming in', () => {
    fc.assert(
      fc.property(
        anyTransform,
        anyNumber(1, 8),
        fc.nat(LIMITS.size),
        (axis, factor, anchor) => {
          const zoomed = zoomTransform(axis, LIMITS, factor, anchor);
          expect(convertToValue(zoomed, anchor)).toBeCloseTo(
            convertToValue(axis, anchor),
          );
        },
      ),
    );
  });

  test('stops zooming out when the content fits', () => {
    expect(zoomTransform({ scale: 4, offset: 9000 }, LIMITS, 0, 400)).toEqual({
      scale: 0.008,
      offset: 0,
    });
  });

  test.each([
    ['before the view', 10, 20],
    ['inside the view', 600, 1000],
    ['after the view', 2000, 3248],
  ])(
    'reveals an interval %s with the minimum scroll',
    (_, from, expectedOffset) => {
      const revealed = revealInterval({ scale: 2, offset: 1000 }, LIMITS, {
        from,
        to: from + 24,
      });
      expect(revealed.offset).toBe(expectedOffset);
    },
  );
});

describe('tiles', () => {
  test('cover the view while it is stretched by a zoom', () => {
    fc.assert(
      fc.property(anyTransform, anyNumber(0.5, 2), (axis, stretch) => {
        const { from, to } = getRenderedInterval(
          getTileRange(axis, LIMITS, axis.scale * stretch),
        );
        expect(convertToPosition(axis, from)).toBeLessThanOrEqual(0);
        expect(convertToPosition(axis, to)).toBeGreaterThanOrEqual(
          LIMITS.size - 1,
        );
      }),
    );
  });

  test('still cover the view after a scroll within the overscan', () => {
    fc.assert(
      fc.property(
        anyTransform,
        fc.integer({ min: -90, max: 90 }),
        (axis, distance) => {
          const range = getTileRange(axis, LIMITS, axis.scale);
          const scrolled = clampTransform(
            { ...axis, offset: axis.offset + distance },
            LIMITS,
          );
          expect(coversViewport(range, scrolled, LIMITS)).toBe(true);
        },
      ),
    );
  });

  test.each([
    ['a jump back', { scale: 1, offset: 4000 }],
    ['a jump forward', { scale: 1, offset: 6000 }],
    ['zooming far out', { scale: 0.25, offset: 950 }],
  ])('no longer cover the view after %s', (_name, transform) => {
    const range = getTileRange({ scale: 1, offset: 5000 }, LIMITS, 1);
    expect(coversViewport(range, transform, LIMITS)).toBe(false);
  });

  test('are bounded in number at any zoom', () => {
    fc.assert(
      fc.property(anyTransform, axis => {
        expect(
          listTileIndices(getTileRange(axis, LIMITS, axis.scale)).length,
        ).toBeLessThanOrEqual(4);
      }),
    );
  });
});

describe('ruler marks', () => {
  const project = projectWith({
    newPatternBars: 1,
    scenes: [scene([1, 1, 1, 1], { numerator: 3, denominator: 4 }), scene()],
    song: [1, 2, 2, 2, 2],
  });
  const timeline = buildTimeline(project, { kind: 'song' });

  test('follow the time signature of each section', () => {
    const marks = getRulerMarks(timeline, { from: 0, to: 480 }, 1);
    expect(marks.map(mark => mark.label)).toEqual([
      '1.1',
      '1.2',
      '1.3',
      '2.1',
      '2.2',
    ]);
  });

  test('skip bars when zoomed out', () => {
    const marks = getRulerMarks(
      timeline,
      { from: 0, to: timeline.length },
      0.08,
    );
    expect(marks.map(mark => mark.label)).toEqual(['1', '3', '5']);
  });
});
