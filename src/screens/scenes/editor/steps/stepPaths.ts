import equal from 'fast-deep-equal';
import { buildRoundedRectPath } from '../../../../components/timeline/shapes';
import { MAX_VELOCITY } from '../../../../music/limits';
import {
  isSameAddress,
  type StepCell,
  type StepMatrix,
} from '../../../../music/steps/StepMatrix';
import { TICKS_PER_STEP, ticksPerBeat } from '../../../../music/time';
import type { CellLayout, Rect } from './cellLayout';
import type { StepEditor } from './StepEditor';

/** SVG path data, one string for each style. */
type GridPaths = Record<'evenBeats' | 'oddBeats' | 'cursor', string>;
type CellPaths = Record<'hits' | 'offGridMarks' | 'staged' | 'removed', string>;

/** One entry for each box of a layout. Null for an empty step. */
type LayoutCells = readonly (StepCell | null)[];

const MIN_HIT_HEIGHT_RATIO = 0.35;
const HIT_GAP = 1.5;

function insetRect({ left, top, width, height }: Rect, inset: number): Rect {
  return {
    left: left + inset,
    top: top + inset,
    width: width - 2 * inset,
    height: height - 2 * inset,
  };
}

function buildBoxPath({ left, top, width, height }: Rect): string {
  return buildRoundedRectPath(left, top, width, height);
}

/** A bar for each hit of the ratchet, `heightRatio` of `area` high. */
function buildHitsPath(
  cell: StepCell,
  area: Rect,
  heightRatio: number,
): string {
  const stride = (area.width + HIT_GAP) / cell.ratchet;
  const height = area.height * heightRatio;
  const top = area.top + area.height - height;
  return Array.from({ length: cell.ratchet }, (_, index) =>
    buildBoxPath({
      left: area.left + index * stride,
      top,
      width: stride - HIT_GAP,
      height,
    }),
  ).join('');
}

function getHitHeightRatio({ velocity }: StepCell): number {
  return (
    MIN_HIT_HEIGHT_RATIO +
    ((1 - MIN_HIT_HEIGHT_RATIO) * velocity) / MAX_VELOCITY
  );
}

/** A triangle in the top left corner for an early note, and in the top right for a late one. */
function buildOffGridPath(
  { offset }: StepCell,
  area: Rect,
  size: number,
): string {
  return offset < 0
    ? `M${area.left} ${area.top}v${size}l${size} ${-size}z`
    : `M${area.left + area.width} ${area.top}v${size}l${-size} ${-size}z`;
}

function getCellFrame(rect: Rect, isCompact: boolean): Rect {
  return insetRect(rect, isCompact ? 1.25 : 2.5);
}

export function listCells(matrix: StepMatrix, layout: CellLayout): LayoutCells {
  return layout.boxes.map(({ address }) => matrix.getCell(address));
}

/** The paths that a stroke leaves unchanged. A compact cell is too small to show the cursor. */
export function buildGridPaths(
  { cursor, page, target }: StepEditor,
  layout: CellLayout,
  isCompact: boolean,
): GridPaths {
  const stepsPerBeat = ticksPerBeat(target.scene.signature) / TICKS_PER_STEP;
  const paths = { evenBeats: '', oddBeats: '', cursor: '' };
  for (const { address, rect } of layout.boxes) {
    const beatIndex = Math.floor(
      (address.step - page.firstStep) / stepsPerBeat,
    );
    paths[beatIndex % 2 === 0 ? 'evenBeats' : 'oddBeats'] += buildBoxPath(
      getCellFrame(rect, isCompact),
    );
    if (!isCompact && isSameAddress(address, cursor)) {
      paths.cursor = buildBoxPath(insetRect(rect, 0.75));
    }
  }
  return paths;
}

/** The notes and their staged marks. A compact cell is too small to show velocity. */
export function buildCellPaths(
  cells: LayoutCells,
  storedCells: LayoutCells,
  layout: CellLayout,
  isCompact: boolean,
): CellPaths {
  const paths = { hits: '', offGridMarks: '', staged: '', removed: '' };
  layout.boxes.forEach(({ rect }, index) => {
    const frame = getCellFrame(rect, isCompact);
    const area = isCompact ? frame : insetRect(frame, 3);
    const cell = cells[index];
    const storedCell = storedCells[index];
    if (cell) {
      paths.hits += buildHitsPath(
        cell,
        area,
        isCompact ? 1 : getHitHeightRatio(cell),
      );
    }
    if (cell && cell.offset !== 0) {
      paths.offGridMarks += buildOffGridPath(cell, area, isCompact ? 5 : 8);
    }
    if (cell && !equal(cell.voices, storedCell?.voices)) {
      paths.staged += buildBoxPath(frame);
    }
    if (!cell && storedCell) {
      paths.removed += buildBoxPath(insetRect(area, 0.5));
    }
  });
  return paths;
}
