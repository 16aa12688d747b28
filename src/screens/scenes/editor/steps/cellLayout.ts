import {
  getCellIndex,
  type Point,
} from '../../../../components/drag/gridGeometry';
import type { StepPage } from '../../../../music/steps/stepGrid';
import type { StepAddress } from '../../../../music/steps/StepMatrix';
import type { PadNumber } from '../../../../types/ids';

export interface Rect {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface CellBox {
  address: StepAddress;
  /** The touch target. Neighbouring rectangles have no gap between them. */
  rect: Rect;
}

export interface CellLayout {
  /** In row-major order. */
  boxes: readonly CellBox[];
  columnCount: number;
  rowCount: number;
  cellWidth: number;
  cellHeight: number;
}

/** Lays out the steps of `page` for each of `pads`, wrapping after `columnCount` cells. */
export function buildCellLayout(
  pads: readonly PadNumber[],
  page: StepPage,
  columnCount: number,
  { width, height }: Pick<Rect, 'width' | 'height'>,
): CellLayout {
  const addresses = pads.flatMap(pad =>
    Array.from({ length: page.stepCount }, (_, index) => ({
      pad,
      step: page.firstStep + index,
    })),
  );
  const rowCount = Math.ceil(addresses.length / columnCount);
  const cellWidth = width / columnCount;
  const cellHeight = height / rowCount;
  const boxes = addresses.map((address, index) => ({
    address,
    rect: {
      left: (index % columnCount) * cellWidth,
      top: Math.floor(index / columnCount) * cellHeight,
      width: cellWidth,
      height: cellHeight,
    },
  }));
  return { boxes, columnCount, rowCount, cellWidth, cellHeight };
}

/** The cell at a position, or the nearest one if the position is outside the layout. */
export function findAddressAt(layout: CellLayout, point: Point): StepAddress {
  const itemCount = layout.boxes.length;
  return layout.boxes[getCellIndex({ ...layout, itemCount }, point)].address;
}
