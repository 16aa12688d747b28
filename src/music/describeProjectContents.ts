import { count } from '../text/quantities';
import { hasMusic, hasRecordedEvents } from './backup';
import { scenesOf } from './blankProject';
import type { Project } from './project';

/** In lower case: "3 scenes", "pads only" or "empty". */
export function describeProjectContents(project: Project): string {
  if (hasRecordedEvents(project)) {
    return count(scenesOf(project).length, 'scene');
  }
  return hasMusic(project) ? 'pads only' : 'empty';
}
