import {
  getEdgeScrollSpeed,
  getInsertionIndex,
} from '../../../src/components/drag/gridGeometry';

const LIST = { itemCount: 5, columnCount: 1, cellWidth: 300, cellHeight: 50 };
const GRID = { itemCount: 5, columnCount: 3, cellWidth: 100, cellHeight: 50 };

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
