import {
  buildRectPath,
  buildRowPath,
  getTilePosition,
  intersectsTile,
  STAGED_DASH,
  type Shape,
} from '../../../components/timeline/shapes';
import type { Tile } from '../../../components/timeline/tiles';
import { paintTimeGrid } from '../../../components/timeline/timeGrid';
import { getLane, getLaneValue } from '../../../music/automation/lane';
import { indexPattern } from '../../../music/notes/patternIndex';
import type { Fader, FaderParameter } from '../../../music/project';
import type { Colours } from '../../../theme/Theme';
import { buildDiffPath } from './diffPaths';
import { buildLanePaths, buildNotesPath } from './eventPaths';
import { getNoteSpans } from './noteSpans';
import type { OverviewContent } from './overviewContent';
import type { OverviewRow } from './overviewRows';
import {
  getBands,
  listTilePasses,
  type PassBand,
  type TilePass,
} from './tilePasses';

type PadRow = Extract<OverviewRow, { kind: 'pad' }>;

const REPEAT_OPACITY = 0.35;

function buildPassMarkerPath({ x, length, top, height }: PassBand): string {
  const left = getTilePosition(x, 0);
  const width = Math.max(1, getTilePosition(x, length) - left - 2);
  return buildRectPath(left, Math.round(top + height / 2 - 1), width, 2);
}

function buildPadPath(band: PassBand, { pad, pitchRange }: PadRow): string {
  const notes = indexPattern(band.part.pattern).notesByPad[pad - 1];
  return notes.length === 0
    ? ''
    : buildNotesPath(band, getNoteSpans(notes, band.x.scale), pitchRange);
}

function buildPassLanePaths(
  band: PassBand,
  fader: Fader,
  parameter: FaderParameter,
): { line: string; area: string } {
  const lane = getLane(band.part.pattern, fader, parameter);
  // A repeat starts from the value on which the previous pass ended.
  const restingValue = band.isRepeat
    ? getLaneValue(lane, band.part.length - 1)
    : lane.restingValue;
  return buildLanePaths(band, { ...lane, restingValue });
}

function paintPasses(
  tile: Tile,
  rows: readonly OverviewRow[],
  passes: readonly TilePass[],
  fader: Fader,
  colour: string,
  opacity: number,
): Shape[] {
  let solidPath = '';
  let linePath = '';
  let areaPath = '';
  for (const row of rows) {
    for (const band of getBands(tile, row, passes)) {
      if (row.kind === 'lane') {
        const { line, area } = buildPassLanePaths(band, fader, row.parameter);
        linePath += line;
        areaPath += area;
      } else {
        solidPath +=
          row.kind === 'pad'
            ? buildPadPath(band, row)
            : buildPassMarkerPath(band);
      }
    }
  }
  return [
    { d: solidPath, fill: colour, fillOpacity: opacity },
    { d: areaPath, fill: colour, fillOpacity: 0.16 * opacity },
    { d: linePath, stroke: colour, strokeOpacity: opacity, strokeWidth: 1.5 },
  ];
}

export function paintOverview(
  tile: Tile,
  content: OverviewContent,
  colours: Colours,
): Shape[] {
  const { timeline, rows, faders } = content;
  const visibleRows = rows.filter(({ top, height }) =>
    intersectsTile(tile.y, top, top + height),
  );
  const buildRowsPath = (subset: OverviewRow[]): string =>
    subset
      .map(({ top, height }) => buildRowPath(tile, top, top + height, 1))
      .join('');
  const shapes: Shape[] = [
    { d: buildRowsPath(visibleRows), fill: colours.text, fillOpacity: 0.03 },
    {
      d: buildRowsPath(visibleRows.filter(row => row.kind === 'group')),
      fill: colours.card,
    },
    ...paintTimeGrid(tile, timeline, colours),
  ];
  for (const group of new Set(visibleRows.map(row => row.group))) {
    const groupRows = visibleRows.filter(row => row.group === group);
    const passes = listTilePasses(tile.x, timeline, group);
    const firstPasses = passes.filter(pass => !pass.isRepeat);
    const repeats = passes.filter(pass => pass.isRepeat);
    shapes.push(
      {
        d: buildDiffPath(tile, groupRows, firstPasses, content, 'removed'),
        stroke: colours[group],
        strokeOpacity: 0.5,
      },
      ...paintPasses(
        tile,
        groupRows,
        firstPasses,
        faders[group],
        colours[group],
        1,
      ),
      ...paintPasses(
        tile,
        groupRows,
        repeats,
        faders[group],
        colours[group],
        REPEAT_OPACITY,
      ),
      {
        d: buildDiffPath(tile, groupRows, firstPasses, content, 'added'),
        stroke: colours.text,
        strokeDasharray: STAGED_DASH,
      },
    );
  }
  return shapes;
}
