import equal from 'fast-deep-equal';
import { AppError } from '../../types/errors';
import type { Group, PatternId } from '../../types/ids';
import { scenesOf } from '../blankProject';
import { withPattern } from '../edits/applyEdit';
import { MAX_PATTERNS, numbersUpTo } from '../limits';
import { groupOfPattern, patternAt, patternId, scenesUsing } from '../patterns';
import type { Project } from '../project';
import type { Placement } from './plan';
import type { Numbering } from './request';

export interface Placed<Id> {
  project: Project;
  placements: Placement<Id>[];
}

export function patternIdsOf(group: Group): PatternId[] {
  return numbersUpTo(MAX_PATTERNS).map(number => patternId(group, number));
}

export function isSilent(project: Project, id: PatternId): boolean {
  return patternAt(project, id).events.length === 0;
}

/** Filling it loses nothing and changes no scene. */
export function isFreePattern(project: Project, id: PatternId): boolean {
  return (
    isSilent(project, id) &&
    scenesUsing({ ...project, scenes: scenesOf(project) }, id).length === 0
  );
}

export function noFreePattern(group: Group): AppError {
  return new AppError(
    'limit',
    `All ${MAX_PATTERNS} patterns of group ${group} are in use. Clear one, or restore to another project.`,
  );
}

export function placePatterns(
  source: Project,
  target: Project,
  ids: readonly PatternId[],
  numbering: Numbering,
): Placed<PatternId> {
  let project = target;
  const placements: Placement<PatternId>[] = [];
  const holds = (from: PatternId, to: PatternId): boolean =>
    source.patterns[from]
      ? equal(source.patterns[from], project.patterns[to])
      : isSilent(project, to);

  // A copy that is already there counts, so that restoring again adds no second one.
  const copyOrFree = (from: PatternId): PatternId | undefined => {
    const candidates = [from, ...patternIdsOf(groupOfPattern(from))];
    const isTaken = (id: PatternId): boolean =>
      placements.some(({ to }) => to === id);
    return (
      candidates.find(id => holds(from, id)) ??
      candidates.find(id => isFreePattern(project, id) && !isTaken(id))
    );
  };

  for (const from of [...new Set(ids)].sort()) {
    const to = numbering === 'own' ? from : copyOrFree(from);
    if (!to) {
      throw noFreePattern(groupOfPattern(from));
    }
    if (holds(from, to)) {
      placements.push({ from, to, outcome: 'alreadyThere' });
    } else {
      const outcome = isSilent(project, to) ? 'added' : 'replaces';
      placements.push({ from, to, outcome });
      project = withPattern(project, to, patternAt(source, from));
    }
  }
  return { project, placements };
}
