import type { Edit } from '../../music/edits/edit';
import type { TakeMerge } from '../../music/edits/mergeTakes';
import { refitEdit } from '../../music/edits/refitEdit';
import type { ProjectId } from '../../storage/ProjectStore';
import { count } from '../../text/quantities';
import type { Drafts } from '../../workflows/drafts/Drafts';
import {
  dropEdit,
  replaceEdits,
  resolveConflict,
  stageEdit,
} from '../../workflows/drafts/staging';
import type { RootState, Thunk } from '../store';
import { showToast, toastDismissed, toastingFailure } from '../toast';
import {
  historyAt,
  historyChanged,
  movedOn,
  redone,
  undone,
  type History,
} from './history';
import { selectChosenView } from './slice';

function editCountOf(state: RootState): number {
  return selectChosenView(state)?.editCount ?? 0;
}

/** Changes the chosen project's edits as one step that can be undone. */
function undoableStep(
  change: (drafts: Drafts, id: ProjectId) => Promise<void>,
): Thunk {
  return toastingFailure(async (dispatch, getState, { drafts }) => {
    const view = selectChosenView(getState());
    if (!view?.draft) {
      return;
    }
    const { id } = view.record;
    const history = historyAt(getState(), id, view.draft.edits);
    const stored = change(drafts, id);
    const { edits } = drafts.current(id).draft;
    if (edits !== history.present) {
      dispatch(historyChanged({ id, history: movedOn(history, edits) }));
      dispatch(withdrawUndoOffer());
    }
    await stored;
  });
}

/** A toast's Undo is for the step that it tells of, and that is no longer the last. */
function withdrawUndoOffer(): Thunk<void> {
  return (dispatch, getState) => {
    if (getState().toast.shown?.canUndo) {
      dispatch(toastDismissed());
    }
  };
}

function travel(
  move: (history: History) => History | null,
  project?: ProjectId,
): Thunk {
  return toastingFailure(async (dispatch, getState, { drafts }) => {
    const id = project ?? getState().projects.chosen?.id;
    const draft =
      id === undefined ? null : getState().projects.views[id]?.draft;
    const history =
      id !== undefined && draft
        ? move(historyAt(getState(), id, draft.edits))
        : null;
    if (id !== undefined && history) {
      dispatch(historyChanged({ id, history }));
      dispatch(withdrawUndoOffer());
      await replaceEdits(drafts, id, history.present);
    }
  });
}

export function undo(project?: ProjectId): Thunk {
  return travel(undone, project);
}

export function redo(): Thunk {
  return travel(redone);
}

export function stage(edit: Edit): Thunk {
  return undoableStep((drafts, id) => stageEdit(drafts, id, edit));
}

export function keepMine(editId: string): Thunk {
  return undoableStep((drafts, id) =>
    resolveConflict(drafts, id, editId, refitEdit),
  );
}

export function keepBoth(editId: string, merge: TakeMerge): Thunk {
  return undoableStep((drafts, id) =>
    resolveConflict(drafts, id, editId, () => merge.edit),
  );
}

/** Runs a step that removes edits, and offers Undo under words that say how many went. */
function removingEdits(
  step: Thunk,
  describe: (removed: number) => string,
): Thunk {
  return async (dispatch, getState) => {
    const before = editCountOf(getState());
    const stored = dispatch(step);
    const removed = before - editCountOf(getState());
    if (removed > 0) {
      dispatch(
        showToast(describe(removed), undo(getState().projects.chosen?.id)),
      );
    }
    await stored;
  };
}

export function discard(): Thunk {
  return removingEdits(
    undoableStep((drafts, id) => replaceEdits(drafts, id, [])),
    removed => `Discarded ${count(removed, 'edit')}`,
  );
}

export function drop(editId: string): Thunk {
  return removingEdits(
    undoableStep((drafts, id) => dropEdit(drafts, id, editId)),
    removed =>
      removed === 1
        ? 'Dropped 1 edit'
        : `Dropped that edit and ${count(removed - 1, 'other')} built on it`,
  );
}
