import type { SceneNumber } from '../types/ids';
import { scenesOf } from './blankProject';
import { patternAt, patternsOfScene } from './patterns';
import type { Project } from './project';

/** The first scene in which the most groups play. It stands for the project in a thumbnail. */
export function findBusiestScene(project: Project): SceneNumber {
  const groupCounts = scenesOf(project).map(
    scene =>
      patternsOfScene(scene).filter(
        id => patternAt(project, id).events.length > 0,
      ).length,
  );
  return groupCounts.indexOf(Math.max(...groupCounts)) + 1;
}
