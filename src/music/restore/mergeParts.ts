import equal from 'fast-deep-equal';
import type { PadId, PatternId } from '../../types/ids';
import { ALL_PADS, padAt, replacePads } from '../pads';
import type { Project } from '../project';

export interface MergeResult {
  project: Project;
  /** Whether `project` drops a change that `current` had made to a pattern or pad. */
  hasConflict: boolean;
}

function listChangedPatterns(base: Project, target: Project): PatternId[] {
  const ids = Object.keys({
    ...base.patterns,
    ...target.patterns,
  }) as PatternId[];
  return ids.filter(id => !equal(base.patterns[id], target.patterns[id]));
}

function listChangedPads(base: Project, target: Project): PadId[] {
  return ALL_PADS.filter(id => !equal(padAt(base, id), padAt(target, id)));
}

/**
 * Three-way merge: applies the patterns, pads and scenes that differ between `base` and `target`
 * to `current`. Returns null if `target` changes the live loops, or if it changes patterns or
 * scenes and `current` has its own scene list.
 */
export function mergeParts(
  base: Project,
  target: Project,
  current: Project,
): MergeResult | null {
  const hasDiverged = (getPart: (project: Project) => unknown): boolean =>
    !equal(getPart(current), getPart(base)) &&
    !equal(getPart(current), getPart(target));

  const changedPatterns = listChangedPatterns(base, target);
  const changedPads = listChangedPads(base, target);
  const changesArrangement =
    changedPatterns.length > 0 || !equal(base.scenes, target.scenes);
  if (
    base.hasLiveLoops !== target.hasLiveLoops ||
    (changesArrangement && hasDiverged(project => project.scenes))
  ) {
    return null;
  }
  const hasConflict =
    changedPatterns.some(id => hasDiverged(project => project.patterns[id])) ||
    changedPads.some(id => hasDiverged(project => padAt(project, id)));

  const patterns = { ...current.patterns };
  for (const id of changedPatterns) {
    if (target.patterns[id]) {
      patterns[id] = target.patterns[id];
    } else {
      delete patterns[id];
    }
  }
  const { scenes } = changesArrangement ? target : current;
  const selectedScene =
    current.selectedScene <= scenes.length
      ? current.selectedScene
      : target.selectedScene;
  const merged = replacePads(
    { ...current, patterns, scenes, selectedScene },
    changedPads,
    id => padAt(target, id),
  );
  return { project: merged, hasConflict };
}
