import type { Pointer } from '../../../../../components/timeline/interaction';
import { clamp } from '../../../../../music/limits';
import { floorToGrid } from '../../../../../music/notes/grid';
import type { MidiPitch } from '../../../../../types/units';
import type { Cell, RollEditor } from '../RollEditor';
import { getPitchRow } from '../rollGeometry';

/** The grid cell under `pointer`, on the nearest allowed pitch. */
export function getPointerCell(
  { allowedPitches, grid, endTick }: RollEditor,
  pointer: Pointer,
): Cell {
  const getDistance = (pitch: MidiPitch): number =>
    Math.abs(getPitchRow(pitch) + 0.5 - pointer.y);
  return {
    tick: floorToGrid(clamp(pointer.x, 0, endTick - 1), grid),
    pitch: allowedPitches.reduce((nearest, pitch) =>
      getDistance(pitch) < getDistance(nearest) ? pitch : nearest,
    ),
  };
}
