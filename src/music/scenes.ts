import { AppError } from '../types/errors';
import type { Group, SceneNumber } from '../types/ids';
import { scenesOf } from './blankProject';
import { patternId } from './patterns';
import type { Pattern, Project, Scene } from './project';
import { sceneBars } from './timeline';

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

/** The pattern that `scene` plays in `group`. An absent pattern gets a length that preserves the scene's. */
export function getScenePattern(
  project: Project,
  scene: Scene,
  group: Group,
): Pattern {
  return (
    project.patterns[patternId(group, scene.patterns[group])] ?? {
      bars: Math.min(project.newPatternBars, sceneBars(project, scene)),
      events: [],
    }
  );
}
