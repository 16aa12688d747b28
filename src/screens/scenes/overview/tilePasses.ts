import { convertToPosition } from '../../../components/timeline/axis';
import type { Tile, TileAxis } from '../../../components/timeline/tiles';
import { getVisibleSections } from '../../../components/timeline/timeGrid';
import {
  passesBetween,
  type Part,
  type Timeline,
} from '../../../music/timeline';
import type { Group } from '../../../types/ids';
import type { Ticks } from '../../../types/units';
import type { Band } from './eventPaths';
import type { OverviewRow } from './overviewRows';

/** One pass of a pattern, with an x axis in the pattern's own ticks. */
export interface TilePass {
  part: Part;
  x: TileAxis;
  length: Ticks;
  isRepeat: boolean;
}

export type PassBand = TilePass & Band;

const ROW_PADDING = 3;
/** A pattern narrower than this is stretched over its section instead of being repeated. */
const MIN_PASS_WIDTH = 3;

function getPassAxis(axis: TileAxis, start: Ticks, stretch: number): TileAxis {
  return {
    size: axis.size,
    scale: axis.scale * stretch,
    offset: axis.offset - start * axis.scale,
    from: (axis.from - start) / stretch,
    to: (axis.to - start) / stretch,
  };
}

/** Lists the passes of `group` in a tile. Their count is bounded by its width plus its sections. */
export function listTilePasses(
  axis: TileAxis,
  timeline: Timeline,
  group: Group,
): TilePass[] {
  return getVisibleSections(timeline, axis).flatMap(section => {
    const parts = section.parts.filter(part => part.group === group);
    const [part] = parts;
    if (part.length * axis.scale < MIN_PASS_WIDTH) {
      const x = getPassAxis(axis, section.start, section.length / part.length);
      return [{ part, x, length: part.length, isRepeat: false }];
    }
    const groupTimeline = { ...timeline, sections: [{ ...section, parts }] };
    return passesBetween(groupTimeline, axis.from, axis.to).map(
      ({ start, length, repeat }) => ({
        part,
        x: getPassAxis(axis, start, 1),
        length,
        isRepeat: repeat > 0,
      }),
    );
  });
}

export function getBands(
  tile: Tile,
  row: OverviewRow,
  passes: readonly TilePass[],
): PassBand[] {
  const top = convertToPosition(tile.y, row.top) + ROW_PADDING;
  const height = row.height * tile.y.scale - 2 * ROW_PADDING;
  return passes.map(pass => ({ ...pass, top, height }));
}
