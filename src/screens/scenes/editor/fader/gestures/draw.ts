import type {
  Interaction,
  Pointer,
} from '../../../../../components/timeline/interaction';
import {
  extendStroke,
  sampleLine,
  type Stroke,
} from '../../../../../music/automation/stroke';
import { buildLineEdit } from '../rangeEdits';
import type { LaneEditor } from '../useLaneEditor';
import { formatSample, getCellRange, getPointerSample } from './pointerSample';

/** A drag draws freehand, and a tap sets the level of one grid cell. */
export function startDraw(editor: LaneEditor, origin: Pointer): Interaction {
  const start = getPointerSample(editor, origin);
  let previous = start;
  let stroke: Stroke = [];
  return {
    onTap: () =>
      editor.stageEdit(
        buildLineEdit(
          getCellRange(editor, start.tick),
          start.level,
          start.level,
        ),
      ),
    onDrag: pointer => {
      const sample = getPointerSample(editor, pointer);
      stroke = extendStroke(stroke, sampleLine(previous, sample));
      previous = sample;
      editor.overlay.set({
        edit: { kind: 'draw', stroke },
        readout: formatSample(editor, sample),
      });
    },
    onDrop: () => editor.stageEdit({ kind: 'draw', stroke }),
    onFinalize: editor.overlay.clear,
  };
}
