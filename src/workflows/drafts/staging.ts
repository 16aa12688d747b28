import {
  draftOf,
  projectBefore,
  withEdit,
  withoutEdit,
  type Draft,
} from '../../music/edits/draft';
import type { Edit, StagedEdit } from '../../music/edits/edit';
import type { Project } from '../../music/project';
import type { ProjectId } from '../../storage/ProjectStore';
import { AppError } from '../../types/errors';
import type { Drafts } from './Drafts';
import { timeNow, withNewId } from '../stamps';

// Each of these changes the draft at once, and resolves when the change is stored.

async function changeDraft(
  drafts: Drafts,
  id: ProjectId,
  change: (draft: Draft) => Draft,
): Promise<void> {
  const { record, file, draft: previous } = drafts.current(id);
  const draft = change(previous);
  const nothingLeftToWrite = draft.edits.length === 0 && !record.pending;
  const notWritten = nothingLeftToWrite ? null : record.notWritten;
  await drafts.save({
    file,
    draft,
    record: { ...record, notWritten, updatedAt: timeNow() },
  });
}

export function stageEdit(
  drafts: Drafts,
  id: ProjectId,
  edit: Edit,
): Promise<void> {
  return changeDraft(drafts, id, draft => {
    const next = withEdit(draft, withNewId(edit));
    if (next.conflicts !== draft.conflicts) {
      throw new AppError(
        'conflict',
        'The project changed just then, so that edit was not made. Try it again.',
      );
    }
    return next;
  });
}

/** Undo, redo and Discard all put another list of edits in place. */
export function replaceEdits(
  drafts: Drafts,
  id: ProjectId,
  edits: readonly StagedEdit[],
): Promise<void> {
  return changeDraft(drafts, id, draft => draftOf(draft.stored, edits));
}

export function dropEdit(
  drafts: Drafts,
  id: ProjectId,
  editId: string,
): Promise<void> {
  return changeDraft(drafts, id, draft => withoutEdit(draft, editId));
}

/** Replaces a conflicting edit with one that fits `project`. Dropping the edit resolves it for the unit. */
export function resolveConflict(
  drafts: Drafts,
  id: ProjectId,
  editId: string,
  getReplacement: (project: Project, edit: Edit) => Edit,
): Promise<void> {
  return changeDraft(drafts, id, draft => {
    const project = projectBefore(draft, editId);
    const edits = draft.edits.map(edit =>
      edit.id === editId ? withNewId(getReplacement(project, edit)) : edit,
    );
    return draftOf(draft.stored, edits);
  });
}
