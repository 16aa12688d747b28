import type { PadId } from '../../types/ids';
import { filterPadNotes } from '../edits/padEvents';
import { listRecordedPatterns, patternAt } from '../patterns';
import type { Note, Project } from '../project';

/** Null unless `after` has the ticks of `before`, and its pitches at one interval. */
function findInterval(
  before: readonly Note[],
  after: readonly Note[],
): number | null {
  if (before.length === 0 || before.length !== after.length) {
    return null;
  }
  const interval = after[0].pitch - before[0].pitch;
  const isTransposition = before.every(
    ({ tick, pitch }, index) =>
      after[index].tick === tick && after[index].pitch === pitch + interval,
  );
  return isTransposition ? interval : null;
}

/**
 * The note shift that the write of `after` over `before` applied to pad `id`, read from the first
 * pattern that still has the pad's notes. Returns null if no pattern has.
 */
export function findAppliedShift(
  before: Project,
  after: Project,
  id: PadId,
): number | null {
  for (const patternId of listRecordedPatterns(before, id.group)) {
    const interval = findInterval(
      filterPadNotes(patternAt(before, patternId), id.pad),
      filterPadNotes(patternAt(after, patternId), id.pad),
    );
    if (interval !== null) {
      return interval;
    }
  }
  return null;
}
