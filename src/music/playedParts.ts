import type { Group } from '../types/ids';
import { eventsBetween } from './patterns';
import type { PatternEvent, Project } from './project';
import {
  buildTimeline,
  type Part,
  type Passage,
  type Timeline,
} from './timeline';

function listDistinctParts(timeline: Timeline): Part[] {
  const parts = timeline.sections.flatMap(section => section.parts);
  const partsByKey = new Map(
    parts.map(part => [`${part.id} ${part.length}`, part]),
  );
  return [...partsByKey.values()];
}

/** The events that `group` plays in `timeline`, with each pattern included once. */
export function listGroupEvents(
  timeline: Timeline,
  group: Group,
): PatternEvent[] {
  return listDistinctParts(timeline)
    .filter(part => part.group === group)
    .flatMap(({ pattern, length }) => eventsBetween(pattern.events, 0, length));
}

/** Empties the patterns that `passage` does not play. Their lengths are kept, since the timeline depends on them. */
export function removeUnplayedEvents(
  project: Project,
  passage: Passage,
): Project {
  const parts = listDistinctParts(buildTimeline(project, passage));
  const playedIds = new Set<string>(parts.map(part => part.id));
  const entries = Object.entries(project.patterns).map(([id, pattern]) => [
    id,
    pattern && !playedIds.has(id) ? { ...pattern, events: [] } : pattern,
  ]);
  return { ...project, patterns: Object.fromEntries(entries) };
}
