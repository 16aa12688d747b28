import fc from 'fast-check';
import {
  getCellIndex,
  getCellOrigin,
  getEdgeScrollSpeed,
  getInsertionIndex,
} from '../../../src/components/drag/gridGeometry';

const LIST = { itemCount: 5, columnCount: 1, cellWidth: 300, cellHeight: 50 };
const GRID = { itemCount: 5, columnCount: 3, cellWidth: 100, cellHeight: 50 };

test('every point of a cell has the index of that cell', () => {
  fc.assert(
    fc.property(fc.nat(4), fc.nat(99), fc.nat(49), (index, dx, dy) => {
      const { x, y } = getCellOrigin(GRID, index);
      expect(getCellIndex(GRID, { x: x + dx, y: y + dy })).toBe(index);
    }),
  );
});

test.each([
  [{ x: -5, y: -5 }, 0],
  [{ x: 300, y: 10 }, 2],
  [{ x: 10, y: 100 }, 3],
  [{ x: 290, y: 70 }, 4],
])('the point %j, which is in no cell, has the index %i', (point, index) => {
  expect(getCellIndex(GRID, point)).toBe(index);
});

test('a list drop goes to the nearest gap between rows', () => {
  expect(
    [-40, 24, 26, 900].map(y => getInsertionIndex(LIST, { x: 290, y })),
  ).toEqual([0, 0, 1, 5]);
});

test('a grid drop goes to the nearest gap in its row', () => {
  expect([10, 60, 290].map(x => getInsertionIndex(GRID, { x, y: 70 }))).toEqual(
    [3, 4, 5],
  );
});

test('a drag scrolls only near an edge, and at full speed beyond it', () => {
  expect(
    [-100, 24, 200, 376, 500].map(y => getEdgeScrollSpeed(y, 400)),
  ).toEqual([-1, -0.25, 0, 0.25, 1]);
});
