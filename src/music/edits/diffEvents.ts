import type { PatternId } from '../../types/ids';
import type { PatternEvent } from '../project';
import type { Draft } from './draft';
import { subtractEvents } from './eventLists';

/** A moved or changed event is in both lists. Each list is in tick order. */
export interface EventsDiff {
  /** Events only in the staged pattern. They are the pattern's own objects, so `===` finds them. */
  added: readonly PatternEvent[];
  /** Events only in the stored pattern. */
  removed: readonly PatternEvent[];
}

const EMPTY_DIFF: EventsDiff = { added: [], removed: [] };

/** Compares the staged and stored events of pattern `id`. */
export function diffEvents(
  draft: Pick<Draft, 'stored' | 'staged'>,
  id: PatternId,
): EventsDiff {
  const storedEvents = draft.stored.patterns[id]?.events;
  const stagedEvents = draft.staged.patterns[id]?.events;
  if (storedEvents === stagedEvents) {
    return EMPTY_DIFF;
  }
  const { rest, missing } = subtractEvents(
    stagedEvents ?? [],
    storedEvents ?? [],
  );
  return { added: rest, removed: missing };
}
