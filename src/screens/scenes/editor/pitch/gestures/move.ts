import type {
  Interaction,
  Pointer,
} from '../../../../../components/timeline/interaction';
import { formatTickPosition } from '../../../../../music/notes/editScope';
import { snapDistance } from '../../../../../music/notes/grid';
import type { NoteEdit } from '../../../../../music/notes/noteEdit';
import {
  clampShift,
  getScaleIndex,
  shiftNotes,
  transposeNotes,
} from '../../../../../music/notes/transforms';
import type { Note } from '../../../../../music/project';
import { pitchName } from '../../../../../music/scales';
import type { Ticks } from '../../../../../types/units';
import type { RollEditor } from '../RollEditor';
import { getPitchRow, getRowPitch, ROW_COUNT } from '../rollGeometry';
import { getPointerCell } from './pointerCell';

/** Snaps `distance`, and stops on the last whole cell before the pattern's end. */
function getTickShift(
  { grid, endTick }: RollEditor,
  notes: readonly Note[],
  grabbed: Note,
  distance: Ticks,
): Ticks {
  const snapped = snapDistance(
    grabbed.tick,
    clampShift(notes, distance, endTick),
    grid,
  );
  const passesEnd = clampShift(notes, snapped, endTick) < snapped;
  return clampShift(
    notes,
    passesEnd ? snapDistance(grabbed.tick, snapped - grid.step, grid) : snapped,
    endTick,
  );
}

/** The number of allowed pitches between `grabbed` and `pointer`. */
function getStepCount(
  editor: RollEditor,
  grabbed: Note,
  pointer: Pointer,
): number {
  if (getRowPitch(pointer.y) === grabbed.pitch) {
    return 0;
  }
  const { pitch } = getPointerCell(editor, pointer);
  const distance =
    getScaleIndex(editor.allowedPitches, pitch) -
    getScaleIndex(editor.allowedPitches, grabbed.pitch);
  return Math.sign(distance) * Math.ceil(Math.abs(distance));
}

/** The earliest, latest, lowest and highest of `notes`. They alone limit how far all can move. */
function listOutermostNotes(notes: readonly Note[]): Note[] {
  const findMinimum = (getValue: (note: Note) => number): Note =>
    notes.reduce((minimum, note) =>
      getValue(note) < getValue(minimum) ? note : minimum,
    );
  return [
    findMinimum(note => note.tick),
    findMinimum(note => -note.tick),
    findMinimum(note => note.pitch),
    findMinimum(note => -note.pitch),
  ];
}

/** Drags `notes` in time and pitch by their member `grabbed`. With `isCopy`, the originals stay. */
export function startMove(
  editor: RollEditor,
  notes: readonly Note[],
  grabbed: Note,
  origin: Pointer,
  isCopy: boolean,
): Interaction {
  const { allowedPitches, endTick, signature } = editor;
  const outermost = listOutermostNotes(notes);
  // Under scale lock the intervals change, so the notes must be painted again.
  const keepsIntervals = allowedPitches.length === ROW_COUNT;
  let edit: NoteEdit = isCopy
    ? { verb: 'Duplicated', before: [], after: notes }
    : { verb: 'Moved', before: notes, after: notes };
  let { pitch } = grabbed;
  let stepCount = 0;
  let tickShift = 0;

  function transposeSubset(subset: readonly Note[]): readonly Note[] {
    return transposeNotes(subset, stepCount, allowedPitches);
  }

  return {
    onDrag: pointer => {
      // Measured from the row's centre, so that a grab near its border does not transpose at once.
      const y = getPitchRow(grabbed.pitch) + 0.5 + pointer.y - origin.y;
      const nextStepCount = getStepCount(editor, grabbed, { ...pointer, y });
      if (nextStepCount !== stepCount) {
        stepCount = nextStepCount;
        pitch = transposeSubset([grabbed, ...outermost])[0].pitch;
        edit = keepsIntervals
          ? edit
          : { ...edit, after: transposeSubset(notes) };
        editor.auditionNote(pitch, grabbed.velocity);
      }
      tickShift = getTickShift(
        editor,
        outermost,
        grabbed,
        pointer.x - origin.x,
      );
      const position = formatTickPosition(grabbed.tick + tickShift, signature);
      editor.overlay.set({
        edit,
        rowShift: keepsIntervals ? grabbed.pitch - pitch : 0,
        tickShift,
        readout: `${pitchName(pitch)} · ${position}`,
      });
    },
    onDrop: () =>
      editor.stageEdit({
        ...edit,
        after: shiftNotes(transposeSubset(notes), tickShift, endTick),
      }),
    onFinalize: editor.overlay.clear,
  };
}
