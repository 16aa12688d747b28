import type { Interval } from '../../../../components/timeline/axis';
import type { Pointer } from '../../../../components/timeline/interaction';
import { clamp, MAX_PITCH, MAX_VELOCITY } from '../../../../music/limits';
import type { NoteEdge } from '../../../../music/notes/transforms';
import type { Note } from '../../../../music/project';
import type { MidiPitch } from '../../../../types/units';

/** The roll's y axis counts rows from the highest pitch down. */
export const ROW_COUNT = MAX_PITCH + 1;

const VELOCITY_HEADROOM = 16;
/** The velocity lane's y axis counts velocity from the top down. */
export const VELOCITY_AXIS_LENGTH = MAX_VELOCITY + VELOCITY_HEADROOM;

/** Ticks by rows. */
export interface Region {
  x: Interval;
  y: Interval;
}

export interface NoteHit {
  note: Note;
  /** Null for the note's body. */
  edge: NoteEdge | null;
  /** The hit is on a touch handle outside the note. */
  isHandle: boolean;
}

// Hit sizes, in points.
const EDGE_WIDTH = 8;
const MIN_MOUSE_WIDTH = 8;
const MIN_TOUCH_WIDTH = 24;
const HANDLE_REACH = 24;

export function getPitchRow(pitch: MidiPitch): number {
  return MAX_PITCH - pitch;
}

export function getRowPitch(row: number): MidiPitch {
  return clamp(MAX_PITCH - Math.floor(row), 0, MAX_PITCH);
}

export function getNoteRegion({
  tick,
  length,
  pitch,
}: Pick<Note, 'tick' | 'length' | 'pitch'>): Region {
  const row = getPitchRow(pitch);
  return {
    x: { from: tick, to: tick + length },
    y: { from: row, to: row + 1 },
  };
}

export function getRegionBetween(first: Pointer, second: Pointer): Region {
  return {
    x: { from: Math.min(first.x, second.x), to: Math.max(first.x, second.x) },
    y: { from: Math.min(first.y, second.y), to: Math.max(first.y, second.y) },
  };
}

export function intersectsRegion(
  { tick, length, pitch }: Note,
  { x, y }: Region,
): boolean {
  const row = getPitchRow(pitch);
  return (
    tick <= x.to && tick + length >= x.from && row <= y.to && row + 1 > y.from
  );
}

/** Whether the straight line from `start` to `end` passes through `note`. */
export function intersectsSegment(
  note: Note,
  start: Pointer,
  end: Pointer,
): boolean {
  if (!intersectsRegion(note, getRegionBetween(start, end))) {
    return false;
  }
  const { x, y } = getNoteRegion(note);
  const getSide = (tick: number, row: number): number =>
    (end.x - start.x) * (row - start.y) - (end.y - start.y) * (tick - start.x);
  const cornerSides = [
    getSide(x.from, y.from),
    getSide(x.to, y.from),
    getSide(x.from, y.to),
    getSide(x.to, y.to),
  ];
  return Math.min(...cornerSides) <= 0 && Math.max(...cornerSides) >= 0;
}

/** The horizontal distance in points from `pointer` to `note`; negative inside it. */
function getGap(note: Note, pointer: Pointer): number {
  return (
    Math.max(note.tick - pointer.x, pointer.x - note.tick - note.length) *
    pointer.scaleX
  );
}

function getNearestEdge(note: Note, pointer: Pointer): NoteEdge {
  return pointer.x < note.tick + note.length / 2 ? 'start' : 'end';
}

/** Tries note bodies, then notes too narrow to hit exactly, then the touch handles of `selection`. */
export function findNoteHit(
  notes: readonly Note[],
  selection: readonly Note[],
  pointer: Pointer,
): NoteHit | null {
  const rowNotes = notes.filter(note => note.pitch === getRowPitch(pointer.y));
  const bodyHit = rowNotes.filter(note => getGap(note, pointer) <= 0).pop();
  if (bodyHit) {
    const edgeWidth = Math.min(
      EDGE_WIDTH,
      (bodyHit.length * pointer.scaleX) / 4,
    );
    const isOnEdge = -getGap(bodyHit, pointer) < edgeWidth;
    const canResize = !pointer.isTouch || selection.includes(bodyHit);
    return {
      note: bodyHit,
      edge: isOnEdge && canResize ? getNearestEdge(bodyHit, pointer) : null,
      isHandle: false,
    };
  }

  const minWidth = pointer.isTouch ? MIN_TOUCH_WIDTH : MIN_MOUSE_WIDTH;
  const narrowHit = rowNotes.find(
    note =>
      note.length * pointer.scaleX + 2 * getGap(note, pointer) <= minWidth,
  );
  if (narrowHit) {
    return { note: narrowHit, edge: null, isHandle: false };
  }

  const isNearHandle = (note: Note): boolean =>
    Math.abs(getGap(note, pointer)) <= HANDLE_REACH &&
    Math.abs(getPitchRow(note.pitch) + 0.5 - pointer.y) * pointer.scaleY <=
      HANDLE_REACH;
  const handleHit = pointer.isTouch ? selection.find(isNearHandle) : undefined;
  if (handleHit) {
    return {
      note: handleHit,
      edge: getNearestEdge(handleHit, pointer),
      isHandle: true,
    };
  }
  return null;
}
