import type { PatternId } from '../../types/ids';
import { patternsOfScene, scenesUsing } from '../patterns';
import type { Project } from '../project';
import type { Change, Edit } from './edit';

/** A pattern that an edit writes to a free number, such as the copy of Make unique. */
interface AllocatedPattern {
  id: PatternId;
  /** The number of scenes that the edit makes play it. */
  sceneCount: number;
}

export function listAllocatedPatterns({ changes }: Edit): AllocatedPattern[] {
  const writtenIds = changes
    .filter(change => change.target === 'pattern')
    .map(change => change.pattern);
  return changes
    .filter(change => change.target === 'arrangement')
    .flatMap(({ before, after }) =>
      [...new Set(writtenIds)]
        .filter(id => scenesUsing(before, id).length === 0)
        .map(id => ({ id, sceneCount: scenesUsing(after, id).length })),
    )
    .filter(({ sceneCount }) => sceneCount > 0);
}

export function listChangedPatterns({ changes }: Edit): PatternId[] {
  return changes.flatMap(change => ('pattern' in change ? change.pattern : []));
}

/** The patterns that `edit` needs for its own scenes, and that others play too in `result`, the project after `edit`. */
export function findAllocationConflicts(
  result: Project,
  edit: Edit,
): PatternId[] {
  if (edit.targetScene !== undefined) {
    return listChangedPatterns(edit).filter(
      id => scenesUsing(result, id).length > 1,
    );
  }
  return listAllocatedPatterns(edit)
    .filter(({ id, sceneCount }) => scenesUsing(result, id).length > sceneCount)
    .map(({ id }) => id);
}

function listReferencedPatterns(change: Change): PatternId[] {
  if (change.target === 'arrangement') {
    return change.after.scenes.flatMap(patternsOfScene);
  }
  return 'pattern' in change ? [change.pattern] : [];
}

/** The patterns that `edits` change or put in a scene. A conflict resolution must not allocate them. */
export function getReservedPatterns(edits: readonly Edit[]): Set<PatternId> {
  return new Set(
    edits.flatMap(({ changes }) => changes.flatMap(listReferencedPatterns)),
  );
}
