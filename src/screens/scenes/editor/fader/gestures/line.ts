import type { Interval } from '../../../../../components/timeline/axis';
import type {
  Interaction,
  Pointer,
} from '../../../../../components/timeline/interaction';
import type { LaneEdit } from '../../../../../music/automation/laneEdits';
import type { FaderSample } from '../../../../../music/automation/stroke';
import { roundToGrid } from '../../../../../music/notes/grid';
import { buildLineEdit } from '../rangeEdits';
import type { LaneEditor } from '../useLaneEditor';
import { formatSample, getCellRange, getPointerSample } from './pointerSample';

function buildLine(
  editor: LaneEditor,
  first: FaderSample,
  second: FaderSample,
): { range: Interval; edit: LaneEdit } {
  const [start, end] =
    first.tick <= second.tick ? [first, second] : [second, first];
  const from = roundToGrid(start.tick, editor.grid);
  const to = Math.min(roundToGrid(end.tick + 1, editor.grid), editor.endTick);
  const range = from < to ? { from, to } : getCellRange(editor, start.tick);
  return { range, edit: buildLineEdit(range, start.level, end.level) };
}

/** Draws a straight line between grid lines, and selects its range so that its ends can be adjusted. */
export function startLine(editor: LaneEditor, origin: Pointer): Interaction {
  const start = getPointerSample(editor, origin);
  let line = buildLine(editor, start, start);
  return {
    onTap: () => editor.setRange(null),
    onDrag: pointer => {
      const end = getPointerSample(editor, pointer);
      line = buildLine(editor, start, end);
      editor.overlay.set({
        edit: line.edit,
        readout: `${start.level} to ${formatSample(editor, end)}`,
      });
    },
    onDrop: () => {
      editor.stageEdit(line.edit);
      editor.setRange(line.range);
    },
    onFinalize: editor.overlay.clear,
  };
}
