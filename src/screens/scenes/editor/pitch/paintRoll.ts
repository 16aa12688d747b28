import {
  buildRectPath,
  buildRoundedRectPath,
  buildRowPath,
  getTilePosition,
  intersectsTile,
  type Shape,
} from '../../../../components/timeline/shapes';
import {
  convertToPosition,
  type Interval,
} from '../../../../components/timeline/axis';
import type { Tile } from '../../../../components/timeline/tiles';
import { MAX_VELOCITY } from '../../../../music/limits';
import type { NoteEdge } from '../../../../music/notes/transforms';
import type { Note } from '../../../../music/project';
import {
  CHROMATIC,
  isInScale,
  isWhiteKey,
  type Tonality,
} from '../../../../music/scales';
import type { Theme } from '../../../../theme';
import type { MidiPitch } from '../../../../types/units';
import { getPitchRow, getRowPitch, type Region } from './rollGeometry';

const MIN_NOTE_WIDTH = 2;
/** Points per tick. Further out there can be thousands of notes, whose corners are costly and barely visible. */
const MIN_ROUNDED_SCALE = 0.3;
const VELOCITY_OPACITIES = [0.5, 0.66, 0.82, 1];
const HANDLE_WIDTH = 3;
const HANDLE_GAP = 3;

export function listVisiblePitches({ from, to }: Interval): MidiPitch[] {
  const lowest = getRowPitch(to);
  return Array.from(
    { length: getRowPitch(from) - lowest + 1 },
    (_, index) => lowest + index,
  );
}

export function buildPitchRowsPath(
  tile: Tile,
  includesPitch: (pitch: MidiPitch) => boolean,
): string {
  const rows = listVisiblePitches(tile.y)
    .filter(includesPitch)
    .map(getPitchRow);
  return rows.map(row => buildRowPath(tile, row, row + 1, 1)).join('');
}

/** Lightens the rows of the scale and tints its key. A chromatic scale shows the white keys and C. */
export function paintScaleGuide(
  tile: Tile,
  tonality: Tonality,
  { colours }: Theme,
): Shape[] {
  const isChromatic = tonality.scale === CHROMATIC.scale;
  const key = isChromatic ? CHROMATIC.key : tonality.key;
  return [
    {
      d: buildPitchRowsPath(tile, pitch =>
        isChromatic ? isWhiteKey(pitch) : isInScale(pitch, tonality),
      ),
      fill: colours.card,
      fillOpacity: 0.62,
    },
    {
      d: buildPitchRowsPath(tile, pitch => pitch % 12 === key),
      fill: colours.accent,
      fillOpacity: 0.12,
    },
  ];
}

export function filterVisibleNotes(tile: Tile, notes: readonly Note[]): Note[] {
  return notes.filter(({ tick, length, pitch }) => {
    const row = getPitchRow(pitch);
    return (
      intersectsTile(tile.x, tick, tick + length) &&
      intersectsTile(tile.y, row, row + 1)
    );
  });
}

export function buildRollNotesPath(tile: Tile, notes: readonly Note[]): string {
  const buildPath =
    tile.x.scale < MIN_ROUNDED_SCALE ? buildRectPath : buildRoundedRectPath;
  const height = Math.round(tile.y.scale) - 3;
  let path = '';
  for (const { tick, length, pitch } of filterVisibleNotes(tile, notes)) {
    const left = Math.floor(getTilePosition(tile.x, tick));
    const width = Math.floor(getTilePosition(tile.x, tick + length)) - left - 1;
    const top = Math.round(convertToPosition(tile.y, getPitchRow(pitch))) + 1;
    path += buildPath(left + 1, top, Math.max(MIN_NOTE_WIDTH, width), height);
  }
  return path;
}

/** Fills notes more strongly the higher their velocity. */
export function paintNotes(
  tile: Tile,
  notes: readonly Note[],
  fill: string,
): Shape[] {
  const visibleNotes = filterVisibleNotes(tile, notes);
  const bucketSize = (MAX_VELOCITY + 1) / VELOCITY_OPACITIES.length;
  return VELOCITY_OPACITIES.map((fillOpacity, bucket) => ({
    d: buildRollNotesPath(
      tile,
      visibleNotes.filter(
        note => Math.floor(note.velocity / bucketSize) === bucket,
      ),
    ),
    fill,
    fillOpacity,
  }));
}

/** A grip just outside one edge of a note. */
export function buildHandlePath(
  tile: Tile,
  note: Note,
  edge: NoteEdge,
): string {
  const left =
    edge === 'start'
      ? getTilePosition(tile.x, note.tick) + 1 - HANDLE_GAP - HANDLE_WIDTH
      : getTilePosition(tile.x, note.tick + note.length) + HANDLE_GAP;
  const top = Math.round(
    convertToPosition(tile.y, getPitchRow(note.pitch) + 0.2),
  );
  return buildRectPath(
    left,
    top,
    HANDLE_WIDTH,
    Math.round(0.6 * tile.y.scale) - 1,
  );
}

export function buildRegionPath(tile: Tile, { x, y }: Region): string {
  if (
    !intersectsTile(tile.x, x.from, x.to) ||
    !intersectsTile(tile.y, y.from, y.to)
  ) {
    return '';
  }
  const left = getTilePosition(tile.x, x.from);
  const top = getTilePosition(tile.y, y.from);
  return buildRoundedRectPath(
    left,
    top,
    getTilePosition(tile.x, x.to) - left,
    getTilePosition(tile.y, y.to) - top,
  );
}
