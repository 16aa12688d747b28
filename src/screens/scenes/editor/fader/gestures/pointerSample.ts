import type { Pointer } from '../../../../../components/timeline/interaction';
import type { FaderSample } from '../../../../../music/automation/stroke';
import { formatTickPosition } from '../../../../../music/notes/editScope';
import { floorToGrid, getNextGridTick } from '../../../../../music/notes/grid';
import type { Interval } from '../../../../../components/timeline/axis';
import { TICKS_PER_STEP } from '../../../../../music/time';
import type { Ticks } from '../../../../../types/units';
import { convertYToLevel } from '../laneGeometry';
import type { LaneEditor } from '../useLaneEditor';

/** A pointer this many points from either end of the pattern counts as being on it. */
const END_SNAP_DISTANCE = 10;

export function getPointerSample(
  { endTick }: LaneEditor,
  pointer: Pointer,
): FaderSample {
  const level = convertYToLevel(pointer.y);
  const margin = END_SNAP_DISTANCE / pointer.scaleX;
  if (pointer.x < margin) {
    return { tick: 0, level };
  }
  return {
    tick: pointer.x > endTick - margin ? endTick - 1 : Math.floor(pointer.x),
    level,
  };
}

export function getCellRange(
  { cellGrid, endTick }: LaneEditor,
  tick: Ticks,
): Interval {
  return {
    from: floorToGrid(tick, cellGrid),
    to: Math.min(getNextGridTick(tick, cellGrid), endTick),
  };
}

export function formatSample(
  { signature }: LaneEditor,
  { tick, level }: FaderSample,
): string {
  return `${level} · ${formatTickPosition(tick - (tick % TICKS_PER_STEP), signature)}`;
}
