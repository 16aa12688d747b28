import {
  estimateArchiveSize,
  estimatePatternSize,
} from '../../music/archiveSize';
import { MAX_EVENT_COUNT } from '../../music/bars/barLimits';
import type { Edit } from '../../music/edits/edit';
import type { Project } from '../../music/project';
import { AppError } from '../../types/errors';
import type { PatternId } from '../../types/ids';
import type { ByteCount } from '../../types/units';
import { MAX_ARCHIVE_SIZE } from './archive';

/** The resulting event count of each pattern whose events `edit` changes. */
function countEditedEvents(
  project: Project,
  edit: Edit,
): Map<PatternId, number | undefined> {
  const eventCounts = new Map<PatternId, number | undefined>();
  for (const change of edit.changes) {
    if (change.target === 'pattern') {
      eventCounts.set(change.pattern, change.after?.events.length);
    } else if (change.target === 'events') {
      const { pattern, before, after } = change;
      const eventCount =
        eventCounts.get(pattern) ??
        project.patterns[pattern]?.events.length ??
        0;
      eventCounts.set(pattern, eventCount - before.length + after.length);
    }
  }
  return eventCounts;
}

/** Throws `limit` if `edit` grows a pattern or the archive past what a unit stores. It encodes nothing. */
export function assertEditFits(project: Project, edit: Edit): void {
  let growth: ByteCount = 0;
  for (const [id, eventCount] of countEditedEvents(project, edit)) {
    if (eventCount !== undefined && eventCount > MAX_EVENT_COUNT) {
      throw new AppError(
        'limit',
        `Pattern ${id} would have more notes and fader moves than it can hold.`,
      );
    }
    growth +=
      estimatePatternSize(eventCount) -
      estimatePatternSize(project.patterns[id]?.events.length);
  }
  if (growth > 0 && estimateArchiveSize(project) + growth >= MAX_ARCHIVE_SIZE) {
    throw new AppError(
      'limit',
      'That would take the project past the 1 MB that the sampler holds. Clear a pattern that you no longer need.',
    );
  }
}
