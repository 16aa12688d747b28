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

export interface AssignmentResult<Id> {
  project: Project;
  placements: Placement<Id>[];
}

export function getPatternIds(group: Group): PatternId[] {
  return numbersUpTo(MAX_PATTERNS).map(number => patternId(group, number));
}

export function isSilent(project: Project, id: PatternId): boolean {
  return patternAt(project, id).events.length === 0;
}

/** True if pattern `id` has no events and no scene references it. */
export function isFreePattern(project: Project, id: PatternId): boolean {
  return (
    isSilent(project, id) &&
    scenesUsing({ ...project, scenes: scenesOf(project) }, id).length === 0
  );
}

export function createPatternLimitError(group: Group): AppError {
  return new AppError(
    'limit',
    `All ${MAX_PATTERNS} patterns of group ${group} are in use. Clear one, or restore to another project.`,
  );
}

export function assignPatterns(
  source: Project,
  target: Project,
  ids: readonly PatternId[],
  numbering: Numbering,
): AssignmentResult<PatternId> {
  let project = target;
  const placements: Placement<PatternId>[] = [];
  const isIdentical = (from: PatternId, to: PatternId): boolean =>
    source.patterns[from]
      ? equal(source.patterns[from], project.patterns[to])
      : isSilent(project, to);

  // Reusing an existing copy makes the restore idempotent.
  const findCopyOrFreePattern = (from: PatternId): PatternId | undefined => {
    const candidates = [from, ...getPatternIds(groupOfPattern(from))];
    const isTaken = (id: PatternId): boolean =>
      placements.some(({ to }) => to === id);
    return (
      candidates.find(id => isIdentical(from, id)) ??
      candidates.find(id => isFreePattern(project, id) && !isTaken(id))
    );
  };

  for (const from of [...new Set(ids)].sort()) {
    const to = numbering === 'own' ? from : findCopyOrFreePattern(from);
    if (!to) {
      throw createPatternLimitError(groupOfPattern(from));
    }
    if (isIdentical(from, to)) {
      placements.push({ from, to, outcome: 'alreadyThere' });
    } else {
      const outcome = isSilent(project, to) ? 'added' : 'replaces';
      placements.push({ from, to, outcome });
      project = withPattern(project, to, patternAt(source, from));
    }
  }
  return { project, placements };
}
