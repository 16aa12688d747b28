import { clamp } from '../../music/limits';

export interface Point {
  x: number;
  y: number;
}

/** A grid of equal cells. A list is a grid of one column. */
export interface GridGeometry {
  itemCount: number;
  columnCount: number;
  cellWidth: number;
  cellHeight: number;
}

const EDGE_SIZE = 48;
/** Points per millisecond. */
const MAX_SCROLL_SPEED = 1;
/** How far outside the viewport a cell stays mounted, in points. */
const OVERSCAN_DISTANCE = 250;

export function getCellOrigin(
  { columnCount, cellWidth, cellHeight }: GridGeometry,
  index: number,
): Point {
  return {
    x: (index % columnCount) * cellWidth,
    y: Math.floor(index / columnCount) * cellHeight,
  };
}

/** The cell that contains `point`, or the nearest one if `point` is outside the grid. */
export function getCellIndex(
  { itemCount, columnCount, cellWidth, cellHeight }: GridGeometry,
  point: Point,
): number {
  const lastRow = Math.ceil(itemCount / columnCount) - 1;
  const row = clamp(Math.floor(point.y / cellHeight), 0, lastRow);
  const column = clamp(Math.floor(point.x / cellWidth), 0, columnCount - 1);
  return Math.min(row * columnCount + column, itemCount - 1);
}

/** Like `getCellIndex`, but null if `point` is after the last item. */
export function findCellIndex(
  geometry: GridGeometry,
  point: Point,
): number | null {
  const index = getCellIndex({ ...geometry, itemCount: Infinity }, point);
  return index < geometry.itemCount ? index : null;
}

/**
 * How many cells a scroll `offset` has passed. It counts fractions of a row, so that scrolling
 * mounts a row's cells over several frames instead of in one.
 */
export function countScrolledCells(
  { columnCount, cellHeight }: GridGeometry,
  offset: number,
): number {
  return Math.floor((offset / cellHeight) * columnCount);
}

/** Whether the cell at `index` is in the viewport or within the overscan distance of it. */
export function isCellNearViewport(
  geometry: GridGeometry,
  viewport: { scrolledCellCount: number; height: number },
  index: number,
): boolean {
  const overscanCount =
    countScrolledCells(geometry, OVERSCAN_DISTANCE) + geometry.columnCount;
  const visibleCount = countScrolledCells(geometry, viewport.height);
  const relativeIndex = index - viewport.scrolledCellCount;
  return (
    relativeIndex >= -overscanCount &&
    relativeIndex <= visibleCount + overscanCount
  );
}

/** The gap nearest to `point`, in content coordinates: from 0, before the first item, to `itemCount`. */
export function getInsertionIndex(
  { itemCount, columnCount, cellWidth, cellHeight }: GridGeometry,
  point: Point,
): number {
  if (columnCount === 1) {
    return clamp(Math.round(point.y / cellHeight), 0, itemCount);
  }
  const row = Math.max(0, Math.floor(point.y / cellHeight));
  const column = clamp(Math.round(point.x / cellWidth), 0, columnCount);
  return Math.min(row * columnCount + column, itemCount);
}

/** Points per millisecond, negative upwards. It grows as `y` nears an edge of the viewport. */
export function getEdgeScrollSpeed(y: number, viewportHeight: number): number {
  const topDepth = clamp(1 - y / EDGE_SIZE, 0, 1);
  const bottomDepth = clamp(1 - (viewportHeight - y) / EDGE_SIZE, 0, 1);
  return (bottomDepth ** 2 - topDepth ** 2) * MAX_SCROLL_SPEED;
}
