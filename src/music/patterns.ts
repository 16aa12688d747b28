import { AppError } from '../types/errors';
import {
  GROUPS,
  type Group,
  type PatternId,
  type PatternNumber,
  type SceneNumber,
} from '../types/ids';
import type { Bars, Ticks } from '../types/units';
import { scenesOf } from './blankProject';
import { MAX_PATTERNS, numbersUpTo } from './limits';
import type {
  FaderPoint,
  Note,
  Pattern,
  PatternEvent,
  Project,
  Scene,
} from './project';

/** What a group that names no pattern reads as. It is never written. */
export const NO_PATTERN = 0;

const NO_EVENTS: readonly PatternEvent[] = [];

export function patternId(group: Group, number: PatternNumber): PatternId {
  return `${group}${String(number).padStart(2, '0')}`;
}

export function groupOfPattern(id: PatternId): Group {
  return id[0] as Group;
}

export function numberOfPattern(id: PatternId): PatternNumber {
  return Number(id.slice(1));
}

export function patternsOfScene(scene: Scene): PatternId[] {
  return GROUPS.map(group => patternId(group, scene.patterns[group]));
}

/** Patterns that were never edited take no time, unless there is nothing else. */
export function longestBars(project: Project, ids: readonly PatternId[]): Bars {
  const bars = ids.map(id => project.patterns[id]?.bars ?? 0);
  return Math.max(...bars) || project.newPatternBars;
}

/** No longer than any scene that uses it, so that its first note never lengthens a song. */
function barsOfUnedited(project: Project, id: PatternId): Bars {
  const scenes = scenesOf(project);
  const lengths = scenesUsing(project, id).map(number =>
    longestBars(project, patternsOfScene(scenes[number - 1])),
  );
  return Math.min(project.newPatternBars, ...lengths);
}

/** The pattern, or an empty one for a number that was never edited. */
export function patternAt(project: Project, id: PatternId): Pattern {
  return (
    project.patterns[id] ?? {
      bars: barsOfUnedited(project, id),
      events: NO_EVENTS,
    }
  );
}

export function scenesUsing(
  project: Pick<Project, 'scenes'>,
  id: PatternId,
): SceneNumber[] {
  const group = groupOfPattern(id);
  const number = numberOfPattern(id);
  return scenesOf(project).flatMap((scene, index) =>
    scene.patterns[group] === number ? [index + 1] : [],
  );
}

/** The group's patterns that have at least one event, in ascending order. */
export function listRecordedPatterns(
  project: Project,
  group: Group,
): PatternId[] {
  return (Object.keys(project.patterns) as PatternId[])
    .filter(id => groupOfPattern(id) === group)
    .filter(id => patternAt(project, id).events.length > 0)
    .sort();
}

export function isNote(event: PatternEvent): event is Note {
  return event.kind === 'note';
}

export function isFaderPoint(event: PatternEvent): event is FaderPoint {
  return event.kind === 'fader';
}

/** Where the first event at or after `tick` is, in a list in tick order. */
export function indexAtTick(
  events: readonly { tick: Ticks }[],
  tick: Ticks,
): number {
  let low = 0;
  let high = events.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (events[middle].tick < tick) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** The events from `from` up to, but without, `to`. */
export function eventsBetween<Event extends { tick: Ticks }>(
  events: readonly Event[],
  from: Ticks,
  to: Ticks,
): Event[] {
  return events.slice(indexAtTick(events, from), indexAtTick(events, to));
}

/** The lowest pattern number in `group` that has no events and no scene. Throws `limit` if there is none. */
export function findFreePatternNumber(
  project: Project,
  group: Group,
  reservedIds?: ReadonlySet<PatternId>,
): PatternNumber {
  const referencedNumbers = new Set(
    scenesOf(project).map(scene => scene.patterns[group]),
  );
  const freeNumber = numbersUpTo(MAX_PATTERNS).find(
    number =>
      !referencedNumbers.has(number) &&
      !reservedIds?.has(patternId(group, number)) &&
      !project.patterns[patternId(group, number)]?.events.length,
  );
  if (freeNumber === undefined) {
    throw new AppError(
      'limit',
      `All ${MAX_PATTERNS} patterns of group ${group} are in use. Clear one that no scene plays.`,
    );
  }
  return freeNumber;
}
