import type { Bars, Ticks } from '../../types/units';
import { getRestingValue } from '../faders';
import { eventsBetween, isFaderPoint, isNote } from '../patterns';
import type {
  Fader,
  FaderParameter,
  FaderPoint,
  Pattern,
  PatternEvent,
} from '../project';

// Events past a pattern's last bar are silent. Each function here keeps them past the new last bar.

function shiftEvents(
  events: readonly PatternEvent[],
  offset: Ticks,
): PatternEvent[] {
  return events.map(event => ({ ...event, tick: event.tick + offset }));
}

/** The events before `from`, with each note shortened by its overlap with the range `from` to `to`. */
function trimEventsBefore(
  events: readonly PatternEvent[],
  from: Ticks,
  to: Ticks,
): PatternEvent[] {
  return eventsBetween(events, 0, from).map(event => {
    if (!isNote(event)) {
      return event;
    }
    const overlap = Math.min(event.tick + event.length, to) - from;
    return overlap > 0 ? { ...event, length: event.length - overlap } : event;
  });
}

/** Each parameter's last point from `from` up to, but excluding, `to`. */
function listLastPoints(
  events: readonly PatternEvent[],
  from: Ticks,
  to: Ticks,
): FaderPoint[] {
  const lastPoints = new Map<FaderParameter, FaderPoint>();
  for (const point of eventsBetween(events, from, to).filter(isFaderPoint)) {
    lastPoints.set(point.parameter, point);
  }
  return [...lastPoints.values()];
}

/** Points at `from` that give each fader the value that the range `from` to `to` leaves it with. */
function carryFaderValues(
  events: readonly PatternEvent[],
  from: Ticks,
  to: Ticks,
): FaderPoint[] {
  // A point at `to` survives the cut and sets the value itself.
  return listLastPoints(events, from, to + 1)
    .filter(point => point.tick < to)
    .map(point => ({ ...point, tick: from }));
}

/**
 * A looping pattern holds its final value until its first point. Returns a resting point at tick 0
 * for each parameter whose final value changes when the last bar, `from` to `to`, is removed.
 */
function resetFaderValues(
  events: readonly PatternEvent[],
  from: Ticks,
  to: Ticks,
  fader: Fader,
): FaderPoint[] {
  const remainingPoints = eventsBetween(events, 0, from).filter(isFaderPoint);
  return listLastPoints(events, from, to)
    .filter(({ parameter, value }) => {
      const points = remainingPoints.filter(
        point => point.parameter === parameter,
      );
      return (
        points.length > 0 &&
        points[0].tick > 0 &&
        points[points.length - 1].value !== value
      );
    })
    .map(point => ({
      ...point,
      tick: 0,
      value: getRestingValue(fader, point.parameter),
    }));
}

/** Writes out the pattern's repeats up to `bars`, which is at least `pattern.bars`. */
export function repeatPattern(
  pattern: Pattern,
  bars: Bars,
  barTicks: Ticks,
): Pattern {
  const period = pattern.bars * barTicks;
  const end = bars * barTicks;
  const passes: PatternEvent[][] = [];
  for (let start = 0; start < end; start += period) {
    const passEvents = eventsBetween(
      pattern.events,
      0,
      Math.min(period, end - start),
    );
    passes.push(shiftEvents(passEvents, start));
  }
  const hiddenEvents = shiftEvents(
    eventsBetween(pattern.events, period, Infinity),
    end - period,
  );
  return { bars, events: [...passes.flat(), ...hiddenEvents] };
}

/** Inserts an empty bar before the bar at `barIndex`. A note that crosses the cut ends at it. */
export function insertBar(
  { bars, events }: Pattern,
  barIndex: number,
  barTicks: Ticks,
): Pattern {
  const cut = barIndex * barTicks;
  return {
    bars: bars + 1,
    events: [
      ...trimEventsBefore(events, cut, Infinity),
      ...shiftEvents(eventsBetween(events, cut, Infinity), barTicks),
    ],
  };
}

/** Removes the bar at `barIndex` with the events that start in it, and closes the gap. */
export function removeBar(
  { bars, events }: Pattern,
  barIndex: number,
  barTicks: Ticks,
  fader: Fader,
): Pattern {
  const from = barIndex * barTicks;
  const to = from + barTicks;
  const isLastBar = barIndex === bars - 1;
  return {
    bars: bars - 1,
    events: [
      ...(isLastBar ? resetFaderValues(events, from, to, fader) : []),
      ...trimEventsBefore(events, from, to),
      ...(isLastBar ? [] : carryFaderValues(events, from, to)),
      ...shiftEvents(eventsBetween(events, to, Infinity), -barTicks),
    ],
  };
}
