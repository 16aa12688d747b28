import { padAt } from '../pads';
import { patternAt } from '../patterns';
import type { Project } from '../project';
import {
  applyChanges,
  fallsPastTheEnd,
  putsPatternsBesideLiveLoops,
} from './applyEdit';
import type { Change, Edit, EventsChange } from './edit';
import { sameSpot, subtractEvents } from './eventLists';
import { END_LIVE_LOOPS } from './liveLoops';
import { arrangementOf, forceArrangement } from './mergeArrangement';

function refitEvents(project: Project, change: EventsChange): Change[] {
  const { bars, events } = patternAt(project, change.pattern);
  const unchanged = subtractEvents(events, change.before);
  const changed = subtractEvents(unchanged.rest, unchanged.missing, sameSpot);
  const refitted = {
    ...change,
    before: [...unchanged.taken, ...changed.taken],
  };
  if (!fallsPastTheEnd(project, change)) {
    return [refitted];
  }
  return [
    {
      target: 'bars',
      pattern: change.pattern,
      before: bars,
      after: change.bars,
    },
    refitted,
  ];
}

function refitChange(project: Project, change: Change): Change[] {
  switch (change.target) {
    case 'events':
      return refitEvents(project, change);
    case 'pattern':
      return [{ ...change, before: project.patterns[change.pattern] ?? null }];
    case 'bars':
      return [{ ...change, before: patternAt(project, change.pattern).bars }];
    case 'arrangement': {
      const before = arrangementOf(project);
      return [{ ...change, before, after: forceArrangement(before, change) }];
    }
    case 'tempo':
      return [{ ...change, before: project.tempo }];
    case 'pad':
      return [{ ...change, before: padAt(project, change.pad) }];
    case 'liveLoops':
      return [change];
  }
}

/** Rewrites an edit that no longer fits so that it wins over what the project now holds. */
export function refitEdit(project: Project, edit: Edit): Edit {
  const changes: Change[] = [];
  let current = project;
  for (const change of edit.changes) {
    const fitting = applyChanges(current, [change])
      ? [change]
      : refitChange(current, change);
    current = applyChanges(current, fitting) ?? current;
    changes.push(...fitting);
  }
  if (putsPatternsBesideLiveLoops(project, current)) {
    changes.push(END_LIVE_LOOPS);
  }
  const { title, detail, barsRequest } = edit;
  return { title, detail, changes, ...(barsRequest && { barsRequest }) };
}
