import equal from 'fast-deep-equal';
import { indexAtTick } from '../patterns';
import type { PatternEvent } from '../project';

type Events = readonly PatternEvent[];
type Likeness = (a: PatternEvent, b: PatternEvent) => boolean;

interface Subtraction {
  /** What is left of the list, in its order. */
  rest: PatternEvent[];
  /** The list's own events that were taken out. */
  taken: PatternEvent[];
  /** The events asked for that the list did not hold. */
  missing: PatternEvent[];
}

/** Two versions of one hit or one fader point, on the same tick. */
export function sameSpot(a: PatternEvent, b: PatternEvent): boolean {
  if (a.kind === 'note' && b.kind === 'note') {
    return a.pad === b.pad && a.pitch === b.pitch;
  }
  return (
    a.kind === 'fader' && b.kind === 'fader' && a.parameter === b.parameter
  );
}

/** Takes one match for each of `unwanted` out of `events`, which is in tick order. */
export function subtractEvents(
  events: Events,
  unwanted: Events,
  matches: Likeness = equal,
): Subtraction {
  const takenAt = new Set<number>();
  const missing: PatternEvent[] = [];
  for (const event of unwanted) {
    let index = indexAtTick(events, event.tick);
    while (
      events[index]?.tick === event.tick &&
      (takenAt.has(index) || !matches(events[index], event))
    ) {
      index += 1;
    }
    if (events[index]?.tick === event.tick) {
      takenAt.add(index);
    } else {
      missing.push(event);
    }
  }
  return {
    rest: events.filter((_, index) => !takenAt.has(index)),
    taken: [...takenAt].map(index => events[index]),
    missing,
  };
}

/** Puts each of `added` after the events already on its tick, which keep their order. */
export function insertEvents(events: Events, added: Events): PatternEvent[] {
  const merged: PatternEvent[] = [];
  let index = 0;
  for (const event of inTickOrder(added)) {
    while (index < events.length && events[index].tick <= event.tick) {
      merged.push(events[index]);
      index += 1;
    }
    merged.push(event);
  }
  return merged.concat(events.slice(index));
}

export function inTickOrder<Event extends PatternEvent>(
  events: readonly Event[],
): Event[] {
  return [...events].sort((a, b) => a.tick - b.tick);
}

/**
 * Swaps `before` for `after`, or gives null if one of `before` has since been changed.
 * What is already as wanted is left alone, so doing it twice is the same as doing it once.
 */
export function replaceEvents(
  events: Events,
  before: Events,
  after: Events,
): PatternEvent[] | null {
  const { rest, missing: gone } = subtractEvents(events, before);
  const { rest: others, missing: added } = subtractEvents(rest, after);
  const wasChanged = subtractEvents(others, gone, sameSpot).taken.length > 0;
  if (wasChanged || (gone.length > 0 && added.length > 0)) {
    return null;
  }
  return insertEvents(rest, added);
}
