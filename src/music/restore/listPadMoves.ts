import equal from 'fast-deep-equal';
import type { PadId } from '../../types/ids';
import { getRhythmKey, groupNotesByPad } from '../edits/padEvents';
import { applyPadOperation, type PadOperation } from '../padEdits/padOperation';
import { ALL_PADS, getPadIndex, padAt } from '../pads';
import type { Project } from '../project';
import type { TuningData } from '../tuning/padTrack';

// In the app, a swap of pads can take their notes along. On the unit, or in a restore, it does
// not. A project has no history, so only its notes tell the two cases apart.

/** The inputs of a three-way merge. */
export interface MergeVersions {
  base: Project;
  target: Project;
  current: Project;
}

interface PadSwap {
  from: PadId;
  to: PadId;
}

export type PadMove = Extract<PadOperation, { kind: 'move' }>;

/** Enough for any permutation of the pads. */
const MAX_MOVE_COUNT = ALL_PADS.length;

/** The rhythm keys of all notes in `projects`, by pad index. */
function collectRhythmKeys(projects: readonly Project[]): Set<string>[] {
  const keysByPad = ALL_PADS.map(() => new Set<string>());
  for (const project of projects) {
    for (const [padIndex, notes] of groupNotesByPad(project).entries()) {
      notes.forEach(note => keysByPad[padIndex].add(getRhythmKey(note)));
    }
  }
  return keysByPad;
}

function countCommonKeys(first: Set<string>, second: Set<string>): number {
  return [...first].filter(key => second.has(key)).length;
}

function hasMovedSound(
  { base, target, current }: MergeVersions,
  { from, to }: PadSwap,
): boolean {
  const hasSamePads = (version: Project): boolean =>
    [from, to].every(id => equal(padAt(version, id), padAt(current, id)));
  const hasSwappedSlot = (version: Project): boolean =>
    padAt(version, from).slot === padAt(current, to).slot ||
    padAt(version, to).slot === padAt(current, from).slot;
  return (
    ![base, target].some(hasSamePads) && [base, target].some(hasSwappedSlot)
  );
}

/** Returns two pads that `current` has swapped together with their notes. */
function findPadSwap(versions: MergeVersions): PadSwap | undefined {
  const { base, target, current } = versions;
  const earlierKeys = collectRhythmKeys([base, target]);
  const currentKeys = collectRhythmKeys([current]);
  const countMatches = (earlierPad: PadId, currentPad: PadId): number =>
    countCommonKeys(
      earlierKeys[getPadIndex(earlierPad)],
      currentKeys[getPadIndex(currentPad)],
    );
  const hasMovedNotes = ({ from, to }: PadSwap): boolean =>
    countMatches(from, to) + countMatches(to, from) >
    countMatches(from, from) + countMatches(to, to);

  return ALL_PADS.flatMap((from, index) =>
    ALL_PADS.slice(index + 1).map(to => ({ from, to })),
  ).find(swap => hasMovedSound(versions, swap) && hasMovedNotes(swap));
}

/** The moves of pads with their notes that, in order, put those of `base` and `target` where `current` has them. */
export function listPadMoves(
  versions: MergeVersions,
  tuning: TuningData,
): PadMove[] {
  const moves: PadMove[] = [];
  let { base, target } = versions;
  while (moves.length < MAX_MOVE_COUNT) {
    const swap = findPadSwap({ base, target, current: versions.current });
    if (!swap) {
      break;
    }
    const move: PadMove = { kind: 'move', ...swap, includesNotes: true };
    base = applyPadOperation(base, move, tuning);
    target = applyPadOperation(target, move, tuning);
    moves.push(move);
  }
  return moves;
}
