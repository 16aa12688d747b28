import type { Project } from '../project';
import { applyChanges, putsPatternsBesideLiveLoops } from './applyEdit';
import type { Edit, LiveLoopsChange } from './edit';

export const END_LIVE_LOOPS: LiveLoopsChange = {
  target: 'liveLoops',
  before: true,
  after: false,
};

/** The user must first agree that the project's loops will no longer start by themselves. */
export function wouldEndLiveLoops(project: Project, edit: Edit): boolean {
  const result = project.hasLiveLoops
    ? applyChanges(project, edit.changes)
    : null;
  return result !== null && putsPatternsBesideLiveLoops(project, result);
}

export function endingLiveLoops(edit: Edit): Edit {
  return { ...edit, changes: [END_LIVE_LOOPS, ...edit.changes] };
}
