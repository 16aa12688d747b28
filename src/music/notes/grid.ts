import type { Ticks } from '../../types/units';
import type { TimeSignature } from '../project';
import { TICKS_PER_STEP, ticksPerBar } from '../time';

const SNAP_TICKS = {
  bar: Infinity,
  '1/2': 192,
  '1/4': 96,
  '1/4T': 64,
  '1/8': 48,
  '1/8T': 32,
  '1/16': 24,
  '1/16T': 16,
  '1/32': 12,
  '1/32T': 8,
  off: 1,
};

export type Snap = keyof typeof SNAP_TICKS;
export const SNAPS = Object.keys(SNAP_TICKS) as Snap[];

/** Lines `step` ticks apart. They restart at each bar, so a bar's last cell may be shorter. */
export interface Grid {
  step: Ticks;
  barLength: Ticks;
}

export function buildGrid(snap: Snap, signature: TimeSignature): Grid {
  const barLength = ticksPerBar(signature);
  return { step: Math.min(SNAP_TICKS[snap], barLength), barLength };
}

/** The grid for operations that need a musical unit even when `snap` is off. */
export function buildCellGrid(snap: Snap, signature: TimeSignature): Grid {
  const grid = buildGrid(snap, signature);
  return snap === 'off' ? { ...grid, step: TICKS_PER_STEP } : grid;
}

function getBarStart(tick: Ticks, { barLength }: Grid): Ticks {
  return Math.floor(tick / barLength) * barLength;
}

export function floorToGrid(tick: Ticks, grid: Grid): Ticks {
  const barStart = getBarStart(tick, grid);
  return barStart + Math.floor((tick - barStart) / grid.step) * grid.step;
}

/** The first grid line after `tick`. */
export function getNextGridTick(tick: Ticks, grid: Grid): Ticks {
  return Math.min(
    floorToGrid(tick, grid) + grid.step,
    getBarStart(tick, grid) + grid.barLength,
  );
}

/** A tie rounds down, because full swing delays a note by exactly half a step. */
export function roundToGrid(tick: Ticks, grid: Grid): Ticks {
  const previous = floorToGrid(tick, grid);
  const next = getNextGridTick(tick, grid);
  return tick - previous <= next - tick ? previous : next;
}

/** Rounds `distance` to whole cells, so that an off-grid `tick` keeps its offset from the grid. */
export function snapDistance(tick: Ticks, distance: Ticks, grid: Grid): Ticks {
  const anchor = roundToGrid(tick, grid);
  return roundToGrid(anchor + distance, grid) - anchor;
}

/** The signed distance from the grid line nearest `tick` to the adjacent line in `direction`. */
export function getCellDistance(
  tick: Ticks,
  direction: number,
  grid: Grid,
): Ticks {
  const anchor = roundToGrid(tick, grid);
  return (
    (direction > 0
      ? getNextGridTick(anchor, grid)
      : floorToGrid(anchor - 1, grid)) - anchor
  );
}
