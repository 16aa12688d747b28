import type { Ticks } from '../../types/units';
import type { Note } from '../project';
import { floorToGrid, getNextGridTick, type Grid } from './grid';

export const MIN_SWING_PERCENT = 50;
export const MAX_SWING_PERCENT = 75;
const MAX_PROJECT_SWING = 12;

interface QuantiseOptions {
  grid: Grid;
  /** 0 to 100: how far each note moves towards its target. */
  strengthPercent: number;
  /** 50 to 75: where in each pair of cells the second one starts. */
  swingPercent: number;
}

/** Converts `Project.swing`. */
export function convertToSwingPercent(projectSwing: number): number {
  const range = MAX_SWING_PERCENT - MIN_SWING_PERCENT;
  return Math.round(
    MIN_SWING_PERCENT + (projectSwing / MAX_PROJECT_SWING) * range,
  );
}

function findTargetTick(
  tick: Ticks,
  { grid, swingPercent }: QuantiseOptions,
): Ticks {
  const pairGrid = { ...grid, step: 2 * grid.step };
  const pairStart = floorToGrid(tick, pairGrid);
  const pairEnd = getNextGridTick(tick, pairGrid);
  const offbeat = Math.min(
    pairEnd,
    pairStart + Math.round((pairGrid.step * swingPercent) / 100),
  );
  const [previous, next] =
    tick < offbeat ? [pairStart, offbeat] : [offbeat, pairEnd];
  return tick - previous <= next - tick ? previous : next;
}

/** Moves note starts towards the grid. Patterns loop, so a note that reaches `endTick` wraps to 0. */
export function quantiseNotes(
  notes: readonly Note[],
  options: QuantiseOptions,
  endTick: Ticks,
): Note[] {
  return notes.map(note => {
    const distance = findTargetTick(note.tick, options) - note.tick;
    const tick =
      note.tick + Math.round((distance * options.strengthPercent) / 100);
    return { ...note, tick: tick < endTick ? tick : 0 };
  });
}
