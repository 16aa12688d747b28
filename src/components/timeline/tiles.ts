import {
  convertToValue,
  type AxisLimits,
  type AxisTransform,
  type Interval,
} from './axis';

const MAX_TILE_SIZE = 384;
/** Points rendered beyond each viewport edge, so that tiles mount before they are visible. */
const OVERSCAN = 96;

/** The tiles of one axis that are mounted, and the scale they are rendered at. */
export interface TileRange {
  scale: number;
  tileSize: number;
  firstIndex: number;
  lastIndex: number;
}

/** One axis of a tile: its local transform, its size in points and the values it covers. */
export interface TileAxis extends AxisTransform, Interval {
  size: number;
}

export interface Tile {
  x: TileAxis;
  y: TileAxis;
}

/** Returns the tiles, rendered at `scale`, that cover what `transform` shows. */
export function getTileRange(
  transform: AxisTransform,
  limits: AxisLimits,
  scale: number,
  overscan: number = OVERSCAN,
): TileRange {
  const tileSize = Math.min(MAX_TILE_SIZE, Math.ceil(limits.size));
  const from = Math.max(0, convertToValue(transform, -overscan));
  const to = Math.min(
    limits.length,
    convertToValue(transform, limits.size + overscan),
  );
  return {
    scale,
    tileSize,
    firstIndex: Math.floor((from * scale) / tileSize),
    lastIndex: Math.ceil(Math.round(to * scale) / tileSize) - 1,
  };
}

/** Whether the tiles of `range` fill the viewport that `transform` shows. */
export function coversViewport(
  range: TileRange,
  transform: AxisTransform,
  limits: AxisLimits,
): boolean {
  const visible = getTileRange(transform, limits, range.scale, 0);
  return (
    range.tileSize === visible.tileSize &&
    range.firstIndex <= visible.firstIndex &&
    range.lastIndex >= visible.lastIndex
  );
}

export function listTileIndices({
  firstIndex,
  lastIndex,
}: TileRange): number[] {
  return Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, index) => firstIndex + index,
  );
}

export function getTileAxis(
  scale: number,
  size: number,
  index: number,
): TileAxis {
  const offset = index * size;
  return {
    scale,
    offset,
    size,
    from: offset / scale,
    to: (offset + size) / scale,
  };
}

export function getRenderedInterval({
  scale,
  tileSize,
  firstIndex,
  lastIndex,
}: TileRange): Interval {
  return {
    from: (firstIndex * tileSize) / scale,
    to: ((lastIndex + 1) * tileSize) / scale,
  };
}
