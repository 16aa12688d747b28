import equal from 'fast-deep-equal';
import type {
  Interaction,
  Pointer,
} from '../../../../../components/timeline/interaction';
import type { Note } from '../../../../../music/project';
import { count } from '../../../../../text/quantities';
import type { RollEditor } from '../RollEditor';
import { getRegionBetween, intersectsRegion } from '../rollGeometry';
import { getPointerCell } from './pointerCell';

/** Selects the notes in a dragged rectangle, in addition to `retained`. A tap sets the cursor. */
export function startMarquee(
  editor: RollEditor,
  origin: Pointer,
  retained: readonly Note[],
): Interaction {
  const retainedSet = new Set(retained);
  let selection = retained;
  return {
    onTap: () => editor.setCursor(getPointerCell(editor, origin)),
    onDrag: pointer => {
      const region = getRegionBetween(origin, pointer);
      const enclosed = editor.notes.filter(
        note => retainedSet.has(note) || intersectsRegion(note, region),
      );
      // An unchanged selection keeps its identity, so that its layer is not painted again.
      selection = equal(enclosed, selection) ? selection : enclosed;
      editor.overlay.set({
        region,
        selection,
        readout: count(selection.length, 'note'),
      });
    },
    onDrop: () => editor.selectNotes(selection),
    onFinalize: editor.overlay.clear,
  };
}
