import type {
  Group,
  PatternId,
  PatternNumber,
  SceneNumber,
} from '../types/ids';
import type { Ticks } from '../types/units';
import type {
  FaderPoint,
  Note,
  Pattern,
  PatternEvent,
  Project,
} from './project';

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

/** The pattern, or the empty one that the unit shows for a number never edited. */
export function patternAt(project: Project, id: PatternId): Pattern {
  return (
    project.patterns[id] ?? { bars: project.newPatternBars, events: NO_EVENTS }
  );
}

export function scenesUsing(project: Project, id: PatternId): SceneNumber[] {
  const group = groupOfPattern(id);
  const number = numberOfPattern(id);
  return project.scenes.flatMap((scene, index) =>
    scene.patterns[group] === number ? [index + 1] : [],
  );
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
