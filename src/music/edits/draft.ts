import type { Project } from '../project';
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

/** Drops an edit, and with it the later ones that were built on it. */
export function withoutEdit(draft: Draft, id: string): Draft {
  const trial = draftOf(
    draft.stored,
    draft.edits.filter(edit => edit.id !== id),
  );
  const orphans = trial.conflicts.filter(
    edit => !draft.conflicts.includes(edit),
  );
  const survives = (edit: StagedEdit): boolean => !orphans.includes(edit);
  return {
    ...trial,
    edits: trial.edits.filter(survives),
    conflicts: trial.conflicts.filter(survives),
  };
}

/** The project that this edit meets, with the edits before it applied. */
export function projectBefore(draft: Draft, id: string): Project {
  const index = draft.edits.findIndex(edit => edit.id === id);
  return draftOf(draft.stored, draft.edits.slice(0, index)).staged;
}
