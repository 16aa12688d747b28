import fc from 'fast-check';
import {
  countScrolledCells,
  findCellIndex,
  getCellIndex,
  getCellOrigin,
  getEdgeScrollSpeed,
  getInsertionIndex,
  isCellNearViewport,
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

test('no cell is found after the last item', () => {
  expect(findCellIndex(GRID, { x: 190, y: 70 })).toBe(4);
  expect(findCellIndex(GRID, { x: 210, y: 70 })).toBeNull();
});

describe('the cells near a viewport', () => {
  const scrolledCells = fc
    .record({
      columnCount: fc.integer({ min: 1, max: 8 }),
      cellHeight: fc.integer({ min: 40, max: 400 }),
      height: fc.integer({ min: 1, max: 1200 }),
      offset: fc.nat(3000),
    })
    .map(({ columnCount, cellHeight, height, offset }) => {
      const geometry = { itemCount: 99, columnCount, cellWidth: 1, cellHeight };
      const scrolledCellCount = countScrolledCells(geometry, offset);
      return Array.from({ length: geometry.itemCount }, (_, index) => {
        const top = getCellOrigin(geometry, index).y - offset;
        return {
          distance: Math.max(top - height, -(top + cellHeight)),
          isNear: isCellNearViewport(
            geometry,
            { scrolledCellCount, height },
            index,
          ),
        };
      });
    });

  test('include every visible cell', () => {
    fc.assert(
      fc.property(scrolledCells, cells => {
        const visibleCells = cells.filter(cell => cell.distance <= 0);
        expect(visibleCells.filter(cell => !cell.isNear)).toEqual([]);
      }),
    );
  });

  test('exclude cells far outside it', () => {
    fc.assert(
      fc.property(scrolledCells, cells => {
        const farCells = cells.filter(cell => cell.distance > 700);
        expect(farCells.filter(cell => cell.isNear)).toEqual([]);
      }),
    );
  });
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
