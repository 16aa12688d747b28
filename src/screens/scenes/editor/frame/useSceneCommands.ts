import type { EditorTarget } from '../../../../hooks/useEditorTarget';
import { useStage, useStageWithToast } from '../../../../hooks/useStage';
import { useAppDispatch } from '../../../../hooks/useStore';
import { planMakeUnique } from '../../../../music/arrange/makeUnique';
import { scenesOf } from '../../../../music/blankProject';
import { clamp } from '../../../../music/limits';
import { planClearPattern } from '../../../../music/notes/patternEdits';
import { editorMoved } from '../../../../state/editor';

interface SceneCommands {
  hasPreviousScene: boolean;
  hasNextScene: boolean;
  openAdjacentScene: (delta: -1 | 1) => void;
  makeUnique: () => void;
  clearPattern: () => void;
}

/** The commands that the editor's buttons, menu and shortcuts share. */
export function useSceneCommands({
  draft,
  sceneNumber,
  group,
  patternId,
}: EditorTarget): SceneCommands {
  const dispatch = useAppDispatch();
  const stage = useStage();
  const stageWithToast = useStageWithToast();
  const sceneCount = scenesOf(draft.staged).length;
  return {
    hasPreviousScene: sceneNumber > 1,
    hasNextScene: sceneNumber < sceneCount,
    openAdjacentScene: delta =>
      dispatch(
        editorMoved({ scene: clamp(sceneNumber + delta, 1, sceneCount) }),
      ),
    makeUnique: () =>
      stage(project => planMakeUnique(project, sceneNumber, group)),
    clearPattern: () =>
      stageWithToast(
        project => planClearPattern(project, patternId),
        `Cleared Pattern ${patternId}`,
      ),
  };
}
