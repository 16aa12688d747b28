import equal from 'fast-deep-equal';
import { count, listed } from '../../text/quantities';
import type { PatternId } from '../../types/ids';
import { sameSpot, subtractEvents } from '../edits/eventLists';
import { patternAt } from '../patterns';
import type { PatternEvent } from '../project';
import {
  type Difference,
  describeEachSide,
  describeOneSided,
  type ProjectSide,
} from './comparison';

const EVENT_NAMES: Record<PatternEvent['kind'], string> = {
  note: 'note',
  fader: 'fader point',
  kept: 'MIDI message',
};

/** Such as "3 notes and 1 fader point changed"; nothing if there are no events. */
function describeEventCounts(
  events: readonly PatternEvent[],
  ending: string,
): string[] {
  const counts = Object.entries(EVENT_NAMES).flatMap(([kind, name]) => {
    const matchCount = events.filter(event => event.kind === kind).length;
    return matchCount > 0 ? [count(matchCount, name)] : [];
  });
  return counts.length > 0 ? [`${listed(counts)} ${ending}`] : [];
}

function describeChanges(
  first: ProjectSide,
  second: ProjectSide,
  id: PatternId,
): string[] {
  const [a, b] = [patternAt(first.project, id), patternAt(second.project, id)];
  const unequal = subtractEvents(a.events, b.events, equal);
  const { rest, taken, missing } = subtractEvents(
    unequal.rest,
    unequal.missing,
    sameSpot,
  );
  const lengths = describeEachSide([first, second], ({ project }) =>
    count(patternAt(project, id).bars, 'bar'),
  );
  return [
    ...(a.bars === b.bars ? [] : [lengths]),
    ...describeEventCounts(taken, 'changed'),
    ...describeEventCounts(rest, `only ${first.where}`),
    ...describeEventCounts(missing, `only ${second.where}`),
  ];
}

function comparePattern(
  first: ProjectSide,
  second: ProjectSide,
  pattern: PatternId,
): Difference[] {
  const a = first.project.patterns[pattern];
  const b = second.project.patterns[pattern];
  const subject = `Pattern ${pattern}`;
  if (!a || !b) {
    const only = describeOneSided(subject, a ? first : second, !b);
    return (a ?? b)?.events.length
      ? [{ part: 'pattern', pattern, ...only }]
      : [];
  }
  const changes = describeChanges(first, second, pattern);
  const description = `${subject}: ${changes.join('; ')}.`;
  return changes.length > 0
    ? [{ part: 'pattern', pattern, status: 'changed', description }]
    : [];
}

/** An empty pattern is the same as one that was never edited. */
export function comparePatterns(
  first: ProjectSide,
  second: ProjectSide,
): Difference[] {
  const all = { ...first.project.patterns, ...second.project.patterns };
  return (Object.keys(all) as PatternId[])
    .sort()
    .flatMap(id => comparePattern(first, second, id));
}
