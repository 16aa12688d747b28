import type { PatternId } from '../../types/ids';
import type { Project } from '../project';
import { listAllocatedPatterns } from './allocatedPatterns';
import { applyEdit } from './applyEdit';
import type { StagedEdit } from './edit';

/** A project as last read, and what it becomes with the staged edits. */
export interface Draft {
  stored: Project;
  edits: readonly StagedEdit[];
  staged: Project;
  /** The edits that no longer fit. They stay in `edits`, without effect, until the user chooses. */
  conflicts: readonly StagedEdit[];
}

export function withEdit(draft: Draft, edit: StagedEdit): Draft {
  const edits = [...draft.edits, edit];
  const staged = applyEdit(draft.staged, edit);
  return staged
    ? { ...draft, edits, staged }
    : { ...draft, edits, conflicts: [...draft.conflicts, edit] };
}

export function draftOf(stored: Project, edits: readonly StagedEdit[]): Draft {
  const conflicts: StagedEdit[] = [];
  let staged = stored;
  for (const edit of edits) {
    const result = applyEdit(staged, edit);
    if (result) {
      staged = result;
    } else {
      conflicts.push(edit);
    }
  }
  return { stored, edits, staged, conflicts };
}

/** Drops edit `id`, and each later edit that then no longer fits or changes a pattern that a dropped edit allocated. */
export function withoutEdit(draft: Draft, id: string): Draft {
  const edits: StagedEdit[] = [];
  const conflicts: StagedEdit[] = [];
  const droppedPatterns = new Set<PatternId>();
  let staged = draft.stored;
  for (const edit of draft.edits) {
    const result = applyEdit(staged, edit);
    const isNewConflict = !result && !draft.conflicts.includes(edit);
    const changesDroppedPattern = edit.changes.some(
      change => 'pattern' in change && droppedPatterns.has(change.pattern),
    );
    if (edit.id === id || isNewConflict || changesDroppedPattern) {
      for (const pattern of listAllocatedPatterns(edit)) {
        droppedPatterns.add(pattern.id);
      }
      continue;
    }
    edits.push(edit);
    if (result) {
      staged = result;
    } else {
      conflicts.push(edit);
    }
  }
  return { stored: draft.stored, edits, staged, conflicts };
}

/** The project that this edit meets, with the edits before it applied. */
export function projectBefore(draft: Draft, id: string): Project {
  const index = draft.edits.findIndex(edit => edit.id === id);
  return draftOf(draft.stored, draft.edits.slice(0, index)).staged;
}
