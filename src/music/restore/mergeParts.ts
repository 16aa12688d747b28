import equal from 'fast-deep-equal';
import type { PadId, PatternId } from '../../types/ids';
import type { BySlot } from '../backup';
import { applyPadOperation, type PadOperation } from '../padEdits/padOperation';
import { transposePadNotes } from '../padEdits/padUpdates';
import { ALL_PADS, hasPad, padAt, replacePads } from '../pads';
import type { Project } from '../project';
import type { SoundInfo } from '../sound';
import {
  findPadSwap,
  findTransposition,
  type MergeVersions,
} from './detectPadEdits';
import { mergeScenes } from './mergeScenes';

export interface MergeResult {
  project: Project;
  /** Whether `current` has its own change to a part that the merge writes. */
  hasConflict: boolean;
}

/** Enough for any permutation of the pads. */
const MAX_SWAP_COUNT = ALL_PADS.length;

function listChangedPatterns({ base, target }: MergeVersions): PatternId[] {
  const ids = Object.keys({
    ...base.patterns,
    ...target.patterns,
  }) as PatternId[];
  return ids.filter(id => !equal(base.patterns[id], target.patterns[id]));
}

function listChangedPads({ base, target }: MergeVersions): PadId[] {
  return ALL_PADS.filter(id => !equal(padAt(base, id), padAt(target, id)));
}

function changesArrangement(versions: MergeVersions): boolean {
  return (
    listChangedPatterns(versions).length > 0 ||
    !equal(versions.base.scenes, versions.target.scenes)
  );
}

function hasOverlappingChanges(versions: MergeVersions): boolean {
  const { base, target, current } = versions;
  const hasDiverged = (getPart: (project: Project) => unknown): boolean =>
    !equal(getPart(current), getPart(base)) &&
    !equal(getPart(current), getPart(target));
  return (
    (changesArrangement(versions) && hasDiverged(project => project.scenes)) ||
    listChangedPatterns(versions).some(id =>
      hasDiverged(project => project.patterns[id]),
    ) ||
    listChangedPads(versions).some(id =>
      hasDiverged(project => padAt(project, id)),
    )
  );
}

/**
 * Repeats in `base` and `target` the swaps of pads with their notes that `current` has. Returns null
 * if a swap between groups may have moved the notes of a changed pattern into other patterns.
 */
function alignPadPositions(versions: MergeVersions): MergeVersions | null {
  let aligned = versions;
  for (let swapCount = 0; swapCount < MAX_SWAP_COUNT; swapCount++) {
    const swap = findPadSwap(aligned);
    if (!swap) {
      break;
    }
    if (swap.from.group !== swap.to.group && changesArrangement(versions)) {
      return null;
    }
    const move: PadOperation = { kind: 'move', ...swap, includesNotes: true };
    aligned = {
      ...aligned,
      base: applyPadOperation(aligned.base, move, {}),
      target: applyPadOperation(aligned.target, move, {}),
    };
  }
  return aligned;
}

/** A transposition is reverted if the merge replaces the root that caused it, and otherwise applied to `base` and `target`. */
function alignPitches(
  versions: MergeVersions,
  sounds: BySlot<SoundInfo>,
): MergeVersions {
  const changedPads = listChangedPads(versions);
  const changesPatterns = listChangedPatterns(versions).length > 0;
  let { base, target, current } = versions;
  for (const id of ALL_PADS) {
    const semitones = findTransposition(versions, id, sounds);
    if (semitones === 0) {
      continue;
    }
    if (hasPad(changedPads, id)) {
      current = transposePadNotes(current, id, -semitones);
    } else if (changesPatterns) {
      base = transposePadNotes(base, id, semitones);
      target = transposePadNotes(target, id, semitones);
    }
  }
  return { base, target, current };
}

function mergePatterns(versions: MergeVersions): Project['patterns'] {
  const { target, current } = versions;
  const patterns = { ...current.patterns };
  for (const id of listChangedPatterns(versions)) {
    if (target.patterns[id]) {
      patterns[id] = target.patterns[id];
    } else {
      delete patterns[id];
    }
  }
  return patterns;
}

/**
 * Three-way merge: applies the patterns, pads and scenes that differ between `base` and `target`
 * to `current`. `sounds` identifies the multi-samples, whose notes do not follow a root. Returns null
 * if `target` changes the live loops, or if its changes cannot be located in `current`. Throws
 * `limit` if the notes that it has to move or transpose do not fit.
 */
export function mergeParts(
  base: Project,
  target: Project,
  current: Project,
  sounds: BySlot<SoundInfo> = {},
): MergeResult | null {
  const versions = { base, target, current };
  const positioned = alignPadPositions(versions);
  const arrangement = mergeScenes(versions);
  if (
    base.hasLiveLoops !== target.hasLiveLoops ||
    !positioned ||
    !arrangement
  ) {
    return null;
  }
  const aligned = alignPitches(positioned, sounds);
  const project = replacePads(
    { ...current, ...arrangement, patterns: mergePatterns(aligned) },
    listChangedPads(aligned),
    id => padAt(aligned.target, id),
  );
  const changesEditedSong =
    !equal(current.song, base.song) && !equal(current.song, project.song);
  const hasConflict =
    changesEditedSong || [versions, aligned].some(hasOverlappingChanges);
  return { project, hasConflict };
}
