import equal from 'fast-deep-equal';
import type { PatternId } from '../../types/ids';
import { padAt, withPad } from '../pads';
import { patternAt } from '../patterns';
import type { Pattern, Project } from '../project';
import { buildTimeline } from '../timeline';
import { findAllocationConflicts } from './allocatedPatterns';
import type { Change, Edit, EventsChange } from './edit';
import { replaceEvents } from './eventLists';
import { arrangementOf, mergeArrangement } from './mergeArrangement';

export function withPattern(
  project: Project,
  id: PatternId,
  pattern: Pattern | null,
): Project {
  const patterns = { ...project.patterns };
  if (pattern) {
    patterns[id] = pattern;
  } else {
    delete patterns[id];
  }
  return { ...project, patterns };
}

/** The pattern has been shortened since, so that some of the new events would be silent. */
export function fallsPastTheEnd(
  project: Project,
  change: EventsChange,
): boolean {
  const pattern = project.patterns[change.pattern];
  if (!pattern || pattern.bars >= change.bars) {
    return false;
  }
  const { length } = buildTimeline(project, {
    kind: 'pattern',
    pattern: change.pattern,
  });
  return change.after.some(event => event.tick >= length);
}

function applyEvents(project: Project, change: EventsChange): Project | null {
  const pattern = project.patterns[change.pattern] ?? {
    bars: change.bars,
    events: [],
  };
  const events = replaceEvents(pattern.events, change.before, change.after);
  if (!events || fallsPastTheEnd(project, change)) {
    return null;
  }
  return withPattern(project, change.pattern, { ...pattern, events });
}

function isEither<Value>(
  value: Value,
  change: { before: Value; after: Value },
): boolean {
  return equal(value, change.before) || equal(value, change.after);
}

function applyChange(project: Project, change: Change): Project | null {
  switch (change.target) {
    case 'events':
      return applyEvents(project, change);
    case 'pattern': {
      const fits = isEither(project.patterns[change.pattern] ?? null, change);
      return fits ? withPattern(project, change.pattern, change.after) : null;
    }
    case 'bars': {
      const pattern = patternAt(project, change.pattern);
      const fits =
        !project.patterns[change.pattern] || isEither(pattern.bars, change);
      return fits
        ? withPattern(project, change.pattern, {
            ...pattern,
            bars: change.after,
          })
        : null;
    }
    case 'arrangement': {
      const arrangement = mergeArrangement(arrangementOf(project), change);
      return arrangement && { ...project, ...arrangement };
    }
    case 'tempo': {
      // The unit holds a 32-bit float, so a tempo comes back from it slightly changed.
      const known = [change.before, change.after].map(Math.fround);
      return known.includes(Math.fround(project.tempo))
        ? { ...project, tempo: change.after }
        : null;
    }
    case 'pad':
      return isEither(padAt(project, change.pad), change)
        ? withPad(project, change.pad, change.after)
        : null;
    case 'liveLoops':
      return { ...project, hasLiveLoops: change.after };
  }
}

/** The project after these changes, or null if one of them no longer fits it. */
export function applyChanges(
  project: Project,
  changes: readonly Change[],
): Project | null {
  let result: Project | null = project;
  for (const change of changes) {
    result = result && applyChange(result, change);
  }
  return result;
}

/** A changed scene or song counts too, because encoding stores every pattern that it references. */
export function putsPatternsBesideLiveLoops(
  before: Project,
  after: Project,
): boolean {
  return (
    after.hasLiveLoops &&
    (after.patterns !== before.patterns ||
      after.scenes !== before.scenes ||
      after.song !== before.song)
  );
}

/** The project after the edit, or null if the edit no longer fits it. */
export function applyEdit(project: Project, edit: Edit): Project | null {
  if (edit.mayBeCommitted) {
    return null;
  }
  const result = applyChanges(project, edit.changes);
  if (!result || putsPatternsBesideLiveLoops(project, result)) {
    return null;
  }
  return findAllocationConflicts(result, edit).length === 0 ? result : null;
}
