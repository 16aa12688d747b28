import equal from 'fast-deep-equal';
import type { PadId, PatternId } from '../../types/ids';
import { withPattern } from '../edits/applyEdit';
import { applyPadOperation } from '../padEdits/padOperation';
import {
  ALL_PADS,
  getPadIndex,
  hasPad,
  listChangedPads,
  padAt,
  replacePads,
} from '../pads';
import type { Project } from '../project';
import { findAppliedShift } from '../tuning/findAppliedShift';
import {
  chooseNoteShift,
  findNoteShift,
  getNoteShift,
  hasMelody,
  hasSameTuning,
} from '../tuning/noteShift';
import {
  getPadTrack,
  listPadTracks,
  type TuningData,
} from '../tuning/padTrack';
import { shiftNotes } from '../tuning/shiftNotes';
import { listPadMoves, type MergeVersions, type PadMove } from './listPadMoves';
import { mergeScenes } from './mergeScenes';

export interface MergeResult {
  project: Project;
  /** Whether `current` has its own change to a part that the merge writes. */
  hasConflict: boolean;
}

interface Merge extends MergeVersions {
  tuning: TuningData;
  /** By pad index, the `findAppliedShift` from `base` to `target`. */
  noteShifts: readonly (number | null)[];
  /** The patterns that differ between `base` and `target` by more than `noteShifts`. */
  changedPatterns: readonly PatternId[];
}

function createMerge(versions: MergeVersions, tuning: TuningData): Merge {
  const { base, target } = versions;
  const baseTracks = listPadTracks(base, tuning);
  const targetTracks = listPadTracks(target, tuning);
  const noteShifts = ALL_PADS.map((id, index) =>
    hasSameTuning(baseTracks[index], targetTracks[index])
      ? 0
      : findAppliedShift(base, target, id),
  );
  const { patterns } = shiftNotes(base, id => noteShifts[getPadIndex(id)] ?? 0);
  const ids = Object.keys({ ...patterns, ...target.patterns }) as PatternId[];
  const changedPatterns = ids.filter(
    id => !equal(patterns[id], target.patterns[id]),
  );
  return { ...versions, tuning, noteShifts, changedPatterns };
}

function changesArrangement({ base, target, changedPatterns }: Merge): boolean {
  return changedPatterns.length > 0 || !equal(base.scenes, target.scenes);
}

function hasOverlappingChanges(merge: Merge): boolean {
  const { base, target, current, changedPatterns } = merge;
  const hasDiverged = (getPart: (project: Project) => unknown): boolean =>
    !equal(getPart(current), getPart(base)) &&
    !equal(getPart(current), getPart(target));
  return (
    (changesArrangement(merge) && hasDiverged(project => project.scenes)) ||
    changedPatterns.some(id => hasDiverged(project => project.patterns[id])) ||
    listChangedPads(base, target).some(id =>
      hasDiverged(project => padAt(project, id)),
    )
  );
}

function applyMove(merge: Merge, move: PadMove): Merge {
  const noteShifts = [...merge.noteShifts];
  noteShifts[getPadIndex(move.from)] = merge.noteShifts[getPadIndex(move.to)];
  noteShifts[getPadIndex(move.to)] = merge.noteShifts[getPadIndex(move.from)];
  return {
    ...merge,
    base: applyPadOperation(merge.base, move, merge.tuning),
    target: applyPadOperation(merge.target, move, merge.tuning),
    noteShifts,
  };
}

/**
 * Repeats in `base` and `target` the swaps of pads with their notes that `current` has. Returns null
 * if a swap between groups may have moved the notes of a changed pattern into other patterns.
 */
function alignPadPositions(merge: Merge): Merge | null {
  const moves = listPadMoves(merge, merge.tuning);
  const crossesGroups = moves.some(({ from, to }) => from.group !== to.group);
  if (crossesGroups && changesArrangement(merge)) {
    return null;
  }
  return moves.reduce(applyMove, merge);
}

/** The note shift from `current` to `target`. Going through `base` gives its notes their exact pitches. */
function getShiftToTarget(merge: Merge, id: PadId): number {
  const [base, target, current] = [merge.base, merge.target, merge.current].map(
    project => getPadTrack(project, id, merge.tuning),
  );
  if (hasSameTuning(current, target)) {
    return 0;
  }
  // An edited melody needs the shift of the original, even if none of its notes is recognized.
  const shiftsLikeBase =
    hasSameTuning(current, base) && hasMelody(current) === hasMelody(base);
  const shiftToBase = shiftsLikeBase ? 0 : findNoteShift(current, base);
  const shiftFromBase = merge.noteShifts[getPadIndex(id)];
  return shiftToBase !== null && shiftFromBase !== null
    ? shiftToBase + shiftFromBase
    : chooseNoteShift(current, target);
}

/** The note shift from `target` to `current`, for a pad that is the same in `base` and `target`. */
function getShiftToCurrent(merge: Merge, id: PadId): number {
  const [base, target, current] = [merge.base, merge.target, merge.current].map(
    project => getPadTrack(project, id, merge.tuning),
  );
  return findNoteShift(base, current) ?? getNoteShift(target, current);
}

/** Each pad comes from either `current` or `target`, and the notes from the other are shifted to suit it. */
function mergePadsAndPatterns(merge: Merge): Project {
  const changedPads = listChangedPads(merge.base, merge.target);
  const current = shiftNotes(merge.current, id =>
    hasPad(changedPads, id) ? getShiftToTarget(merge, id) : 0,
  );
  const merged = replacePads(current, changedPads, id =>
    padAt(merge.target, id),
  );
  if (merge.changedPatterns.length === 0) {
    return merged;
  }
  const editedPads = listChangedPads(merged, merge.target);
  const target = shiftNotes(merge.target, id =>
    hasPad(editedPads, id) ? getShiftToCurrent(merge, id) : 0,
  );
  return merge.changedPatterns.reduce(
    (project, id) => withPattern(project, id, target.patterns[id] ?? null),
    merged,
  );
}

/**
 * Three-way merge: applies the patterns, pads and scenes that differ between `base` and `target`
 * to `current`. Returns null if `target` changes the live loops, or if its changes cannot be located
 * in `current`. Throws `limit` if the notes that it has to move or shift do not fit.
 */
export function mergeParts(
  base: Project,
  target: Project,
  current: Project,
  tuning: TuningData,
): MergeResult | null {
  const merge = createMerge({ base, target, current }, tuning);
  const aligned = alignPadPositions(merge);
  const arrangement = mergeScenes(merge);
  if (base.hasLiveLoops !== target.hasLiveLoops || !aligned || !arrangement) {
    return null;
  }
  const project = { ...mergePadsAndPatterns(aligned), ...arrangement };
  const changesEditedSong =
    !equal(current.song, base.song) && !equal(current.song, project.song);
  const hasConflict =
    changesEditedSong || [merge, aligned].some(hasOverlappingChanges);
  return { project, hasConflict };
}
