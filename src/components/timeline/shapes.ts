import { convertToPosition } from './axis';
import type { Tile, TileAxis } from './tiles';

/** All of a tile's geometry that has one style. It becomes one SVG path. */
export interface Shape {
  d: string;
  fill?: string;
  fillOpacity?: number;
  stroke?: string;
  strokeOpacity?: number;
  strokeWidth?: number;
  strokeDasharray?: string;
}

/** Returns a tile's shapes, back to front. */
export type Painter = (tile: Tile) => Shape[];

/** The dash pattern that marks a staged change. */
export const STAGED_DASH = '3 2';

/** Keeps clipped corners and outlines outside the tile. */
const CLIP_MARGIN = 8;
const MIN_ROUNDED_SIZE = 9;

/** Rounds to half points, which keeps path data short. */
export function roundPosition(position: number): number {
  return Math.round(position * 2) / 2;
}

/** Converts `value` to a tile position, clipped to just outside the tile. */
export function getTilePosition(axis: TileAxis, value: number): number {
  const position = roundPosition(convertToPosition(axis, value));
  return Math.min(axis.size + CLIP_MARGIN, Math.max(-CLIP_MARGIN, position));
}

/** Whether anything drawn between the values `from` and `to` can reach the tile. */
export function intersectsTile(
  axis: TileAxis,
  from: number,
  to: number,
): boolean {
  const margin = CLIP_MARGIN / axis.scale;
  return from < axis.to + margin && to > axis.from - margin;
}

export function buildRectPath(
  x: number,
  y: number,
  width: number,
  height: number,
): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

/** Small rectangles keep square corners, which are much cheaper to rasterise. */
export function buildRoundedRectPath(
  x: number,
  y: number,
  width: number,
  height: number,
): string {
  if (Math.min(width, height) < MIN_ROUNDED_SIZE) {
    return buildRectPath(x, y, width, height);
  }
  const topAndRight = `h${width - 6}q3 0 3 3v${height - 6}q0 3-3 3`;
  const bottomAndLeft = `h${6 - width}q-3 0-3-3v${6 - height}q0-3 3-3`;
  return `M${x + 3} ${y}${topAndRight}${bottomAndLeft}z`;
}

export function buildCirclePath(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 1`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

/** A full-width band between two values of the y axis. */
export function buildRowPath(
  tile: Tile,
  from: number,
  to: number,
  gap: number = 0,
): string {
  if (!intersectsTile(tile.y, from, to)) {
    return '';
  }
  const top = getTilePosition(tile.y, from);
  return buildRectPath(
    0,
    top,
    tile.x.size,
    getTilePosition(tile.y, to) - top - gap,
  );
}

/** A full-height band between two values of the x axis. */
export function buildColumnPath(tile: Tile, from: number, to: number): string {
  if (!intersectsTile(tile.x, from, to)) {
    return '';
  }
  const left = getTilePosition(tile.x, from);
  return buildRectPath(
    left,
    0,
    getTilePosition(tile.x, to) - left,
    tile.y.size,
  );
}
