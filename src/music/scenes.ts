import { AppError } from '../types/errors';
import type { SceneNumber } from '../types/ids';
import { scenesOf } from './blankProject';
import type { Project, Scene } from './project';

/** Throws an `AppError` if `sceneNumber` is out of range, as it can be after an undo. */
export function getScene(project: Project, sceneNumber: SceneNumber): Scene {
  const scene = scenesOf(project)[sceneNumber - 1];
  if (!scene) {
    throw new AppError(
      'conflict',
      `Scene ${sceneNumber} is no longer in this project.`,
    );
  }
  return scene;
}

/** The scene's label, or "Scene 3" if it has none. */
export function getSceneName(
  project: Project,
  sceneNumber: SceneNumber,
): string {
  return project.sceneLabels[sceneNumber]?.name || `Scene ${sceneNumber}`;
}
