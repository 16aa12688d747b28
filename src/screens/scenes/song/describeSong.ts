import type { IndexRange } from '../../../music/arrange/indexRange';
import type { LoopRange } from '../../../music/loopRange';
import { ticksToSeconds } from '../../../music/time';
import type { Passage, Section, Timeline } from '../../../music/timeline';
import { count, formatDuration } from '../../../text/quantities';
import type { Bpm, Ticks } from '../../../types/units';

export const SONG_PASSAGE: Passage = { kind: 'song' };

export function formatTickTime(tick: Ticks, tempo: Bpm): string {
  return formatDuration(ticksToSeconds(tick, tempo));
}

/** The total length of `sections`, such as "34 bars · 1:27". */
export function formatLength(sections: readonly Section[], tempo: Bpm): string {
  const bars = sections.reduce((sum, section) => sum + section.bars, 0);
  const ticks = sections.reduce((sum, section) => sum + section.length, 0);
  return `${count(bars, 'bar')} · ${formatTickTime(ticks, tempo)}`;
}

export function getTickRange(
  { sections }: Timeline,
  positions: IndexRange,
): LoopRange {
  const lastSection = sections[positions.end - 1];
  return {
    from: sections[positions.start].start,
    to: lastSection.start + lastSection.length,
  };
}
