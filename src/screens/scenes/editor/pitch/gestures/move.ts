import type {
  Interaction,
  Pointer,
} from '../../../../../components/timeline/interaction';
import { formatTickPosition } from '../../../../../music/notes/editScope';
import { snapDistance } from '../../../../../music/notes/grid';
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

/** Drags `notes` in time and pitch by their member `grabbed`. With `isCopy`, the originals stay. */
export function startMove(
  editor: RollEditor,
  notes: readonly Note[],
  grabbed: Note,
  origin: Pointer,
  isCopy: boolean,
): Interaction {
  const source = isCopy
    ? { verb: 'Duplicated', before: [] }
    : { verb: 'Moved', before: notes };
  const grabbedIndex = notes.indexOf(grabbed);
  // Under scale lock the intervals change, so the notes must be painted again.
  const keepsIntervals = editor.allowedPitches.length === ROW_COUNT;
  let transposed = notes;
  let stepCount = 0;
  let tickShift = 0;
  return {
    onDrag: pointer => {
      // Measured from the row's centre, so that a grab near its border does not transpose at once.
      const y = getPitchRow(grabbed.pitch) + 0.5 + pointer.y - origin.y;
      const nextStepCount = getStepCount(editor, grabbed, { ...pointer, y });
      if (nextStepCount !== stepCount) {
        stepCount = nextStepCount;
        transposed = transposeNotes(notes, stepCount, editor.allowedPitches);
        editor.auditionNote(transposed[grabbedIndex].pitch, grabbed.velocity);
      }
      tickShift = getTickShift(editor, notes, grabbed, pointer.x - origin.x);
      const position = formatTickPosition(
        grabbed.tick + tickShift,
        editor.signature,
      );
      editor.overlay.set({
        edit: { ...source, after: keepsIntervals ? notes : transposed },
        rowShift: keepsIntervals
          ? grabbed.pitch - transposed[grabbedIndex].pitch
          : 0,
        tickShift,
        readout: `${pitchName(transposed[grabbedIndex].pitch)} · ${position}`,
      });
    },
    onDrop: () =>
      editor.stageEdit({
        ...source,
        after: shiftNotes(transposed, tickShift, editor.endTick),
      }),
    onFinalize: editor.overlay.clear,
  };
}
