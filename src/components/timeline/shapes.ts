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
const MIN_CORNER_RADIUS = 2;
const MAX_CORNER_RADIUS = 3;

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
  const radius = Math.min(
    MAX_CORNER_RADIUS,
    Math.floor(Math.min(width, height) / 2.5),
  );
  if (radius < MIN_CORNER_RADIUS) {
    return buildRectPath(x, y, width, height);
  }
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  const top = `h${innerWidth}q${radius} 0 ${radius} ${radius}`;
  const right = `v${innerHeight}q0 ${radius} ${-radius} ${radius}`;
  const bottom = `h${-innerWidth}q${-radius} 0 ${-radius} ${-radius}`;
  const left = `v${-innerHeight}q0 ${-radius} ${radius} ${-radius}`;
  return `M${x + radius} ${y}${top}${right}${bottom}${left}z`;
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
