import type { OverlayStore } from '../../../../components/timeline/overlayStore';
import type { Grid } from '../../../../music/notes/grid';
import type { NoteEdit } from '../../../../music/notes/noteEdit';
import type { NoteEdge } from '../../../../music/notes/transforms';
import type { Note, TimeSignature } from '../../../../music/project';
import type { Tonality } from '../../../../music/scales';
import type { PadId } from '../../../../types/ids';
import type { Listeners } from '../../../../types/Listeners';
import type { MidiPitch, Ticks } from '../../../../types/units';
import type { Region } from './rollGeometry';

export type Cell = Pick<Note, 'tick' | 'pitch'>;

/** What a gesture in progress draws over the roll. */
export interface RollOverlay {
  /** Its `before` notes are dimmed and its `after` notes drawn on top. */
  edit?: NoteEdit;
  /** These are added to `edit.after` by a transform, so that a drag paints nothing. */
  tickShift?: Ticks;
  rowShift?: number;
  /** Replaces the editor's selection. */
  selection?: readonly Note[];
  /** A marquee, or the cell under the mouse. */
  region?: Region;
  hoveredEdge?: { note: Note; edge: NoteEdge };
  readout?: string;
}

/** The piano roll's state and primitive operations, shared by gestures, commands and views. */
export interface RollEditor {
  padId: PadId;
  rootPitch: MidiPitch;
  signature: TimeSignature;
  endTick: Ticks;
  /** The active pad's audible notes, in tick order. */
  notes: readonly Note[];
  /** A subset of `notes`, in tick order. */
  selection: readonly Note[];
  /** Where the keyboard adds notes and where a paste lands. Null while notes are selected. */
  cursor: Cell | null;
  /** The grid that drags snap to. */
  grid: Grid;
  /** As `grid`, but sixteenths while snap is off. */
  cellGrid: Grid;
  tonality: Tonality;
  /** The pitches that notes may be drawn on or moved to, ascending. */
  allowedPitches: readonly MidiPitch[];
  overlay: OverlayStore<RollOverlay>;
  /** Commands emit a cell here to scroll it into view. */
  revealRequests: Listeners<[Cell]>;
  selectNotes: (notes: readonly Note[]) => void;
  setCursor: (cell: Cell) => void;
  /** A new note with the length and velocity last used on this pad. */
  createNote: (cell: Cell) => Note;
  /** Stages `edit` and selects its `after` notes. */
  stageEdit: (edit: NoteEdit) => void;
  auditionNote: (pitch: MidiPitch, velocity?: number) => void;
}
