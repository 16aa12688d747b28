import type { Ticks } from '../types/units';
import { findSection, type Passage, type Timeline } from './timeline';

/**
 * Converts `tick` of the `timeline` that is playing to a tick within a scene or pattern.
 * Returns null if `target` is not playing at that tick.
 */
export function getTickInPassage(
  timeline: Timeline,
  tick: Ticks,
  target: Exclude<Passage, { kind: 'song' }>,
): Ticks | null {
  const section = findSection(timeline, tick);
  if (!section) {
    return null;
  }
  const sectionTick = tick - section.start;
  if (target.kind === 'scene') {
    return section.scene === target.scene ? sectionTick : null;
  }
  const part = section.parts.find(({ id }) => id === target.pattern);
  return part ? sectionTick % part.length : null;
}
