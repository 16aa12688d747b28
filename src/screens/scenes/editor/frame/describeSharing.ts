import type { EditorTarget } from '../../../../hooks/useEditorTarget';
import { scenesUsing } from '../../../../music/patterns';
import { formatSceneNumbers } from '../../../../text/sceneNumbers';

/** Null unless other scenes play the target's pattern. */
export function describeSharing({
  draft,
  patternId,
  sceneNumber,
}: EditorTarget): string | null {
  const otherScenes = scenesUsing(draft.staged, patternId).filter(
    number => number !== sceneNumber,
  );
  return otherScenes.length > 0
    ? `Also used in ${formatSceneNumbers(otherScenes)}`
    : null;
}
