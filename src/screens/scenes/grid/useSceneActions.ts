import { useStage } from '../../../hooks/useStage';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import {
  planClearScene,
  planDeleteScene,
  planDuplicateScene,
  planMoveScene,
  type DuplicateMode,
} from '../../../music/arrange/sceneEdits';
import {
  getPositions,
  planInsertPosition,
} from '../../../music/arrange/songEdits';
import type { EditPlan } from '../../../state/projects/planning';
import { undo } from '../../../state/projects/staging';
import { showToast } from '../../../state/toast';
import type { SceneNumber } from '../../../types/ids';

export interface SceneActions {
  addToSong(sceneNumber: SceneNumber): void;
  duplicateScene(sceneNumber: SceneNumber, mode: DuplicateMode): void;
  moveScene(from: SceneNumber, to: SceneNumber): void;
  clearScene(sceneNumber: SceneNumber): void;
  deleteScene(sceneNumber: SceneNumber): void;
}

/** Stages edits of the scene list. `selectScene` gets the number of a scene that was moved or created. */
export function useSceneActions(
  selectScene: (sceneNumber: SceneNumber) => void,
): SceneActions {
  const dispatch = useAppDispatch();
  const stage = useStage();
  const projectId = useAppSelector(state => state.projects.chosen?.id);

  function stageWithToast(plan: EditPlan, message: string): void {
    if (stage(plan)) {
      dispatch(showToast(message, undo(projectId)));
    }
  }

  return {
    addToSong: sceneNumber =>
      stageWithToast(
        project =>
          planInsertPosition(
            project,
            getPositions(project).length,
            sceneNumber,
          ),
        `Added scene ${sceneNumber} to the end of the song`,
      ),
    duplicateScene: (sceneNumber, mode) => {
      if (stage(project => planDuplicateScene(project, sceneNumber, mode))) {
        selectScene(sceneNumber + 1);
      }
    },
    moveScene: (from, to) => {
      if (stage(project => planMoveScene(project, from, to))) {
        selectScene(to);
      }
    },
    clearScene: sceneNumber =>
      stageWithToast(
        project => planClearScene(project, sceneNumber),
        `Cleared scene ${sceneNumber}`,
      ),
    deleteScene: sceneNumber =>
      stageWithToast(
        project => planDeleteScene(project, sceneNumber),
        `Deleted scene ${sceneNumber}`,
      ),
  };
}
