import { convertToPosition } from '../../../../components/timeline/axis';
import {
  buildCirclePath,
  buildRectPath,
  getTilePosition,
  intersectsTile,
  STAGED_DASH,
  type Shape,
} from '../../../../components/timeline/shapes';
import type { Tile } from '../../../../components/timeline/tiles';
import { getLaneValue, type Lane } from '../../../../music/automation/lane';
import { MAX_FADER_LEVEL } from '../../../../music/faders';
import { PADS_PER_GROUP } from '../../../../music/limits';
import { indexPattern } from '../../../../music/notes/patternIndex';
import type { FaderPoint, Pattern } from '../../../../music/project';
import type { Colours } from '../../../../theme/Theme';
import type { Ticks } from '../../../../types/units';
import {
  buildLanePaths,
  buildNotesPath,
  buildStagedLanePath,
  getValuePosition,
  type Band,
} from '../../overview/eventPaths';
import { getNoteSpans } from '../../overview/noteSpans';
import { convertLevelToY } from './laneGeometry';

export const LABELLED_LEVELS = [0, 32, 64, 96, MAX_FADER_LEVEL];

/** Points with a neighbour on each side closer than this, in screen points, get no dot. */
const MIN_DOT_SPACING = 12;

const DOTTED = '2 4';

export function getLaneBand(tile: Tile, endTick: Ticks): Band {
  return {
    x: tile.x,
    length: endTick,
    top: convertToPosition(tile.y, convertLevelToY(MAX_FADER_LEVEL)),
    height: MAX_FADER_LEVEL * tile.y.scale,
  };
}

/** Level lines, the pattern's notes in a row per pad, and the resting value. */
export function paintBackdrop(
  tile: Tile,
  band: Band,
  pattern: Pattern,
  restingValue: number,
  colours: Colours,
): Shape[] {
  const { notesByPad, pitchRangesByPad } = indexPattern(pattern);
  const padIndices = [...Array(PADS_PER_GROUP).keys()].filter(
    index => notesByPad[index].length > 0,
  );
  const rowHeight = band.height / padIndices.length;
  const notePaths = padIndices.map((padIndex, row) => {
    const rowBand = {
      ...band,
      top: band.top + (row + 0.15) * rowHeight,
      height: 0.7 * rowHeight,
    };
    return buildNotesPath(
      rowBand,
      getNoteSpans(notesByPad[padIndex], tile.x.scale),
      pitchRangesByPad[padIndex],
    );
  });
  const levelPaths = LABELLED_LEVELS.map(level =>
    buildRectPath(
      0,
      Math.floor(getTilePosition(tile.y, convertLevelToY(level))),
      tile.x.size,
      1,
    ),
  );
  return [
    { d: levelPaths.join(''), fill: colours.text, fillOpacity: 0.08 },
    { d: notePaths.join(''), fill: colours.soft, fillOpacity: 0.2 },
    {
      d: `M0 ${getValuePosition(band, restingValue)}h${tile.x.size}`,
      stroke: colours.soft,
      strokeDasharray: DOTTED,
    },
  ];
}

function buildDotsPath(band: Band, points: readonly FaderPoint[]): string {
  const minSpacing = MIN_DOT_SPACING / band.x.scale;
  const dots = points.filter(({ tick }, index) => {
    const gapBefore = tick - (points[index - 1]?.tick ?? -Infinity);
    const gapAfter = (points[index + 1]?.tick ?? Infinity) - tick;
    return (
      tick < band.length &&
      intersectsTile(band.x, tick, tick) &&
      Math.max(gapBefore, gapAfter) >= minSpacing
    );
  });
  return dots
    .map(({ tick, value }) =>
      buildCirclePath(
        getTilePosition(band.x, tick),
        getValuePosition(band, value),
        3,
      ),
    )
    .join('');
}

/** The final value, which a repeat of the pattern holds until its first point. */
function buildCarryOverPath(band: Band, lane: Lane): string {
  const y = getValuePosition(band, getLaneValue(lane, band.length - 1));
  return `M${getTilePosition(band.x, 0)} ${y}H${getTilePosition(band.x, lane.points[0].tick)}`;
}

/** The curve, with its staged part dashed and the stored curve faint beneath it. */
export function paintCurve(
  band: Band,
  lane: Lane,
  storedLane: Lane,
  colour: string,
  colours: Colours,
): Shape[] {
  const ghost = {
    d:
      storedLane.points.length > 0 ? buildLanePaths(band, storedLane).line : '',
    stroke: colour,
    strokeOpacity: 0.4,
  };
  if (lane.points.length === 0) {
    return [ghost];
  }
  const { line, area } = buildLanePaths(band, lane);
  return [
    ghost,
    { d: area, fill: colour, fillOpacity: 0.14 },
    {
      d: buildCarryOverPath(band, lane),
      stroke: colour,
      strokeDasharray: DOTTED,
    },
    { d: line, stroke: colour, strokeWidth: 2 },
    {
      d: buildStagedLanePath(band, lane, storedLane),
      stroke: colours.text,
      strokeWidth: 2,
      strokeDasharray: STAGED_DASH,
    },
    { d: buildDotsPath(band, lane.points), fill: colour },
  ];
}
