import { scenesOf } from './blankProject';
import { numbersUpTo } from './limits';
import type { Project } from './project';

/** Gives a project with several scenes and no song one that plays each scene once. For playback and export only. */
export function addDefaultSong(project: Project): Project {
  const sceneCount = scenesOf(project).length;
  return project.song || sceneCount === 1
    ? project
    : { ...project, song: numbersUpTo(sceneCount) };
}
