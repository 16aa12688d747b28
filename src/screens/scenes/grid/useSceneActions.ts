import { useStage, useStageWithToast } from '../../../hooks/useStage';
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
  const stage = useStage();
  const stageWithToast = useStageWithToast();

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
