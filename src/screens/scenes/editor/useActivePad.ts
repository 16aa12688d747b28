import type { EditorTarget } from '../../../hooks/useEditorTarget';
import { useAppSelector } from '../../../hooks/useStore';
import { indexPattern } from '../../../music/notes/patternIndex';
import type { PadNumber } from '../../../types/ids';

/** The selected pad. Until there is one: the pad with the most notes, or else the first with a sound. */
export function useActivePad({
  draft,
  group,
  pattern,
}: EditorTarget): PadNumber {
  const selectedPad = useAppSelector(state => state.editor.pad);
  if (selectedPad !== null) {
    return selectedPad;
  }
  const noteCounts = indexPattern(pattern).notesByPad.map(
    notes => notes.length,
  );
  const maxNoteCount = Math.max(...noteCounts);
  const padIndex =
    maxNoteCount > 0
      ? noteCounts.indexOf(maxNoteCount)
      : draft.staged.pads[group].findIndex(pad => pad.slot !== 0);
  return Math.max(padIndex, 0) + 1;
}
