import {
  buildRoundedRectPath,
  getTilePosition,
  intersectsTile,
  roundPosition,
} from '../../../components/timeline/shapes';
import type { TileAxis } from '../../../components/timeline/tiles';
import { getLaneValue, type Lane } from '../../../music/automation/lane';
import { MAX_FADER_VALUE } from '../../../music/limits';
import type { PitchRange } from '../../../music/notes/patternIndex';
import { indexAtTick } from '../../../music/patterns';
import type { Ticks } from '../../../types/units';
import type { NoteSpan } from './noteSpans';

/** The area of a tile in which one pass of a pattern is drawn. */
export interface Band {
  /** Maps the pattern's own ticks to tile positions. */
  x: TileAxis;
  /** Events from this tick on are not drawn. */
  length: Ticks;
  /** In points. */
  top: number;
  height: number;
}

const MIN_NOTE_WIDTH = 1.5;
const MIN_NOTE_HEIGHT = 3;
const MAX_NOTE_HEIGHT = 14;

export function buildNotesPath(
  band: Band,
  spans: readonly NoteSpan[],
  { lowest, highest }: PitchRange,
): string {
  const pitchHeight = Math.round(band.height / (highest - lowest + 1));
  const height = Math.min(
    MAX_NOTE_HEIGHT,
    Math.max(MIN_NOTE_HEIGHT, pitchHeight),
  );
  let path = '';
  for (const { tick, length, pitch } of spans) {
    if (tick < band.length && intersectsTile(band.x, tick, tick + length)) {
      const left = getTilePosition(band.x, tick);
      const right = getTilePosition(
        band.x,
        Math.min(tick + length, band.length),
      );
      const depth =
        highest === lowest ? 0.5 : (highest - pitch) / (highest - lowest);
      const top = Math.round(band.top + depth * (band.height - height));
      path += buildRoundedRectPath(
        left,
        top,
        Math.max(MIN_NOTE_WIDTH, right - left - 1),
        height,
      );
    }
  }
  return path;
}

export function getValuePosition(band: Band, value: number): number {
  return roundPosition(band.top + (1 - value / MAX_FADER_VALUE) * band.height);
}

/** Returns a lane's step line, with at most one step per point of width, and the area under it. */
export function buildLanePaths(
  band: Band,
  lane: Lane,
): { line: string; area: string } {
  const { points } = lane;
  const ticksPerPoint = 1 / band.x.scale;
  const from = Math.max(0, band.x.from - ticksPerPoint);
  const to = Math.min(band.length, band.x.to + ticksPerPoint);
  if (from >= to) {
    return { line: '', area: '' };
  }
  const left = getTilePosition(band.x, from);
  let line = `M${left} ${getValuePosition(band, getLaneValue(lane, from))}`;
  let index = indexAtTick(points, from);
  while (index < points.length && points[index].tick < to) {
    const { tick } = points[index];
    index = indexAtTick(points, tick + ticksPerPoint);
    line += `H${getTilePosition(band.x, tick)}V${getValuePosition(band, points[index - 1].value)}`;
  }
  line += `H${getTilePosition(band.x, to)}`;
  return { line, area: `${line}V${getValuePosition(band, 0)}H${left}z` };
}

/** The step line through the points of `lane` whose values differ from `storedLane`. */
export function buildStagedLanePath(
  band: Band,
  lane: Lane,
  storedLane: Lane,
): string {
  let path = '';
  let isContinuing = false;
  lane.points.forEach((point, index) => {
    const nextTick = Math.min(
      lane.points[index + 1]?.tick ?? Infinity,
      band.length,
    );
    const isDrawn =
      intersectsTile(band.x, point.tick, nextTick) &&
      point.value !== getLaneValue(storedLane, point.tick);
    if (isDrawn) {
      path += `${isContinuing ? 'L' : 'M'}${getTilePosition(band.x, point.tick)} ${getValuePosition(band, point.value)}H${getTilePosition(band.x, nextTick)}`;
    }
    isContinuing = isDrawn;
  });
  return path;
}
