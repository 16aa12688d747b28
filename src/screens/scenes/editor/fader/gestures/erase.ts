import type {
  Interaction,
  Pointer,
} from '../../../../../components/timeline/interaction';
import type { LaneEdit } from '../../../../../music/automation/laneEdits';
import type { LaneEditor } from '../useLaneEditor';
import { getCellRange, getPointerSample } from './pointerSample';

/** Removes the points between the start and end of a drag, or in the tapped grid cell. */
export function startErase(editor: LaneEditor, origin: Pointer): Interaction {
  const startTick = getPointerSample(editor, origin).tick;
  let edit: LaneEdit = { kind: 'erase', ...getCellRange(editor, startTick) };
  const stageRemoval = (): void => editor.stageEdit(edit);
  return {
    onDrag: pointer => {
      const { tick } = getPointerSample(editor, pointer);
      edit = {
        kind: 'erase',
        from: Math.min(startTick, tick),
        to: Math.max(startTick, tick) + 1,
      };
      editor.overlay.set({ edit });
    },
    onTap: stageRemoval,
    onDrop: stageRemoval,
    onFinalize: editor.overlay.clear,
  };
}
