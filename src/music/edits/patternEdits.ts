import equal from 'fast-deep-equal';
import type { PatternId } from '../../types/ids';
import { patternAt } from '../patterns';
import type { Project } from '../project';
import { changeEvents, changePattern } from './changes';
import type { Edit } from './edit';

/** Replaces `destination` with the length and events of `source`. */
export function planCopyPattern(
  project: Project,
  source: PatternId,
  destination: PatternId,
): Edit | null {
  const pattern = patternAt(project, source);
  if (equal(pattern, patternAt(project, destination))) {
    return null;
  }
  return {
    title: 'Copied a pattern',
    detail: `${source} to ${destination}`,
    changes: [changePattern(project, destination, pattern)],
  };
}

/** Removes only the current events, so that notes recorded on the unit before Commit survive. */
export function planClearPattern(project: Project, id: PatternId): Edit | null {
  const { events } = patternAt(project, id);
  if (events.length === 0) {
    return null;
  }
  return {
    title: 'Cleared a pattern',
    detail: id,
    changes: [changeEvents(project, id, events, [])],
  };
}
