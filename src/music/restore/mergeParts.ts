import equal from 'fast-deep-equal';
import type { PatternId } from '../../types/ids';
import { ALL_PADS, padAt, replacePads } from '../pads';
import type { Project } from '../project';

/**
 * Three-way merge: applies the patterns, pads and scenes that differ between `base` and `target`
 * to `current`. Returns null if `current` has its own change to one of them, or to the scene list.
 */
export function mergeParts(
  base: Project,
  target: Project,
  current: Project,
): Project | null {
  const hasDiverged = (getPart: (project: Project) => unknown): boolean =>
    !equal(getPart(current), getPart(base)) &&
    !equal(getPart(current), getPart(target));

  const patternIds = Object.keys({
    ...base.patterns,
    ...target.patterns,
  }) as PatternId[];
  const changedPatterns = patternIds.filter(
    id => !equal(base.patterns[id], target.patterns[id]),
  );
  const changedPads = ALL_PADS.filter(
    id => !equal(padAt(base, id), padAt(target, id)),
  );
  if (
    base.hasLiveLoops !== target.hasLiveLoops ||
    hasDiverged(project => project.scenes) ||
    changedPatterns.some(id => hasDiverged(project => project.patterns[id])) ||
    changedPads.some(id => hasDiverged(project => padAt(project, id)))
  ) {
    return null;
  }

  const patterns = { ...current.patterns };
  for (const id of changedPatterns) {
    if (target.patterns[id]) {
      patterns[id] = target.patterns[id];
    } else {
      delete patterns[id];
    }
  }
  const { scenes } = target;
  const selectedScene =
    current.selectedScene <= scenes.length
      ? current.selectedScene
      : target.selectedScene;
  return replacePads(
    { ...current, patterns, scenes, selectedScene },
    changedPads,
    id => padAt(target, id),
  );
}
