import { floorToGrid, getNextGridTick } from '../../music/notes/grid';
import { ticksPerBar, ticksPerBeat } from '../../music/time';
import type { Section, Timeline } from '../../music/timeline';
import type { Colours } from '../../theme/Theme';
import type { Ticks } from '../../types/units';
import { convertToPosition, type Interval } from './axis';
import { buildRectPath, type Shape } from './shapes';
import type { Tile } from './tiles';

/** The closest zoom of a tick axis, in points per tick. */
export const MAX_TICK_SCALE = 16;

const MIN_LINE_SPACING = 9;
const MIN_LABEL_SPACING = 40;

interface RulerMark {
  tick: Ticks;
  label: string;
}

export function getVisibleSections(
  timeline: Timeline,
  { from, to }: Interval,
): Section[] {
  return timeline.sections.filter(
    ({ start, length }) => start < to && start + length > from,
  );
}

/** Lists the ticks `origin + n * step` that lie in both `section` and `interval`. */
function listTicks(
  section: Section,
  interval: Interval,
  step: Ticks,
  origin: Ticks = section.start,
): Ticks[] {
  const from = Math.max(interval.from, section.start);
  const to = Math.min(interval.to, section.start + section.length);
  const ticks: Ticks[] = [];
  for (
    let tick = origin + Math.ceil((from - origin) / step) * step;
    tick < to;
    tick += step
  ) {
    ticks.push(tick);
  }
  return ticks;
}

/** Lists lines `step` ticks apart that restart at each bar, as snapping does. */
function listCellTicks(
  section: Section,
  interval: Interval,
  step: Ticks,
): Ticks[] {
  const grid = { step, barLength: ticksPerBar(section.signature) };
  const from = floorToGrid(Math.max(0, interval.from - section.start), grid);
  const to = Math.min(section.length, interval.to - section.start);
  const ticks: Ticks[] = [];
  for (let tick = from; tick < to; tick = getNextGridTick(tick, grid)) {
    ticks.push(section.start + tick);
  }
  return ticks;
}

/** Lists every 1st, 2nd, 4th… bar line: the densest series at least `minSpacing` ticks apart. */
function listBarTicks(
  section: Section,
  interval: Interval,
  minSpacing: Ticks,
): Ticks[] {
  const barLength = ticksPerBar(section.signature);
  const stride = 2 ** Math.max(0, Math.ceil(Math.log2(minSpacing / barLength)));
  return listTicks(
    section,
    interval,
    stride * barLength,
    section.start - section.startBar * barLength,
  );
}

/** Labels beats ("2.3") where they fit at `scale`, and otherwise bars ("2"). */
export function getRulerMarks(
  timeline: Timeline,
  interval: Interval,
  scale: number,
): RulerMark[] {
  return getVisibleSections(timeline, interval).flatMap(section => {
    const beatLength = ticksPerBeat(section.signature);
    const showsBeats = beatLength * scale >= MIN_LABEL_SPACING;
    const ticks = showsBeats
      ? listTicks(section, interval, beatLength)
      : listBarTicks(section, interval, MIN_LABEL_SPACING / scale);
    return ticks.map(tick => {
      const beatIndex = (tick - section.start) / beatLength;
      const bar =
        section.startBar +
        Math.floor(beatIndex / section.signature.numerator) +
        1;
      const beat = (beatIndex % section.signature.numerator) + 1;
      return { tick, label: showsBeats ? `${bar}.${beat}` : String(bar) };
    });
  });
}

/** Paints bar, beat and `subdivision` lines, omitting any series that is too dense. */
export function paintTimeGrid(
  tile: Tile,
  timeline: Timeline,
  colours: Colours,
  subdivision: Ticks = 0,
): Shape[] {
  const sections = getVisibleSections(timeline, tile.x);
  const minSpacing = MIN_LINE_SPACING / tile.x.scale;
  const listLines = (section: Section, step: Ticks): Ticks[] =>
    step < minSpacing ? [] : listCellTicks(section, tile.x, step);
  const paintLines = (ticks: Ticks[], fillOpacity: number): Shape => ({
    d: ticks
      .map(tick =>
        buildRectPath(
          Math.floor(convertToPosition(tile.x, tick)),
          0,
          1,
          tile.y.size,
        ),
      )
      .join(''),
    fill: colours.text,
    fillOpacity,
  });
  return [
    paintLines(
      sections.flatMap(section => listLines(section, subdivision)),
      0.04,
    ),
    paintLines(
      sections.flatMap(section =>
        listLines(section, ticksPerBeat(section.signature)),
      ),
      0.08,
    ),
    paintLines(
      sections.flatMap(section =>
        listBarTicks(section, tile.x, 3 * minSpacing),
      ),
      0.15,
    ),
  ];
}
