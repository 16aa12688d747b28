import { byGroup } from '../music/groups';
import { clamp, MAX_PITCH } from '../music/limits';
import { indexAtTick, isNote } from '../music/patterns';
import { TICKS_PER_STEP } from '../music/time';
import { passesBetween, type Pass, type Timeline } from '../music/timeline';
import type { Group } from '../types/ids';
import type { Ticks } from '../types/units';

export const MARK_SIZE = 2.4;

// Only the first few events of each column are read, which bounds the cost by the width.
const COLUMN_WIDTH = 4;
const MAX_COLUMNS = 128;
const EVENTS_READ = 32;
const MAX_STACK = 4;
// A low band shows only the lowest of the notes that start together.
const HEIGHT_FOR_A_MARK = 10;
export const THUMBNAIL_MARGIN = 5;
const DASH_GAP = 2;

interface Mark {
  tick: Ticks;
  /** 0 for a hit. */
  length: Ticks;
  /** Orders the marks from the top: by pad, and then from high to low. */
  lane: number;
}

function marksInColumn(pass: Pass, from: Ticks, to: Ticks): Mark[] {
  const { events } = pass.part.pattern;
  const first = indexAtTick(events, from - pass.start);
  const end = Math.min(pass.length, to - pass.start);
  const notes = events.slice(first, first + EVENTS_READ).filter(isNote);
  return notes
    .filter(note => note.tick < end && note.tick === notes[0].tick)
    .map(note => ({
      tick: pass.start + note.tick,
      length: note.length > TICKS_PER_STEP ? note.length : 0,
      lane: note.pad * (MAX_PITCH + 1) - note.pitch,
    }))
    .sort((a, b) => b.lane - a.lane);
}

function sampleMarks(
  timeline: Timeline,
  width: number,
  height: number,
): Record<Group, Mark[]> {
  const marks = byGroup((): Mark[] => []);
  const columns = Math.min(MAX_COLUMNS, Math.ceil(width / COLUMN_WIDTH));
  const stack = clamp(Math.floor(height / HEIGHT_FOR_A_MARK), 1, MAX_STACK);
  // Whole steps, so that an even rhythm is drawn evenly.
  const span =
    Math.ceil(timeline.length / columns / TICKS_PER_STEP) * TICKS_PER_STEP;
  for (let from = 0; from < timeline.length; from += span) {
    for (const pass of passesBetween(timeline, from, from + span)) {
      const drawn = marks[pass.part.group];
      if ((drawn.at(-1)?.tick ?? -1) < from) {
        drawn.push(...marksInColumn(pass, from, from + span).slice(0, stack));
      }
    }
  }
  return marks;
}

interface Band {
  top: number;
  height: number;
  width: number;
  ticks: Ticks;
}

function drawMarks(marks: readonly Mark[], band: Band): string {
  const lanes = [...new Set(marks.map(mark => mark.lane))].sort(
    (a, b) => a - b,
  );
  const pointsPerTick = band.width / band.ticks;
  return marks
    .map(({ tick, length, lane }) => {
      const x = THUMBNAIL_MARGIN + tick * pointsPerTick;
      const y =
        band.top + (band.height * (lanes.indexOf(lane) + 0.5)) / lanes.length;
      const held = Math.min(length, band.ticks - tick) * pointsPerTick;
      const dash = Math.max(held - MARK_SIZE - DASH_GAP, 0.1);
      return `M${x.toFixed(1)} ${y.toFixed(1)}h${dash.toFixed(1)}`;
    })
    .join('');
}

/** A path for each of `groups`, in bands from the top, to be stroked with round caps. */
export function thumbnailPaths(
  timeline: Timeline,
  groups: readonly Group[],
  width: number,
  height: number,
): string[] {
  const band = {
    width: width - 2 * THUMBNAIL_MARGIN,
    height: (height - THUMBNAIL_MARGIN) / groups.length,
    ticks: timeline.length,
  };
  if (band.width <= 0) {
    return [];
  }
  const marks = sampleMarks(timeline, band.width, band.height);
  return groups.map((group, index) =>
    drawMarks(marks[group], {
      ...band,
      top: THUMBNAIL_MARGIN / 2 + index * band.height,
    }),
  );
}
