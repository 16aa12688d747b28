import type { Edit } from '../../music/edits/edit';
import { refitEdit } from '../../music/edits/refitEdit';
import type { TakeMerge } from '../../music/recording/mergeTakes';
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
import { showToast, toastingFailure } from '../toast';
import { toastDismissed } from '../toastSlice';
import { getHistory, pushEdits, stepBack, stepForward } from './history';
import { historyChanged, type History } from './historySlice';
import { selectChosenView } from './slice';

function selectEditCount(state: RootState): number {
  return selectChosenView(state)?.editCount ?? 0;
}

/** Changes the chosen project's edits as one step that can be undone. */
function runUndoableStep(
  change: (drafts: Drafts, id: ProjectId) => Promise<void>,
): Thunk {
  return toastingFailure(async (dispatch, getState, { drafts }) => {
    const view = selectChosenView(getState());
    if (!view?.draft) {
      return;
    }
    const { id } = view.record;
    const history = getHistory(getState(), id, view.draft.edits);
    const stored = change(drafts, id);
    const { edits } = drafts.current(id).draft;
    if (edits !== history.present) {
      dispatch(historyChanged({ id, history: pushEdits(history, edits) }));
      dispatch(dismissUndoToast());
    }
    await stored;
  });
}

/** A toast's Undo reverts the latest step, which is no longer the one that the toast names. */
function dismissUndoToast(): Thunk<void> {
  return (dispatch, getState) => {
    if (getState().toast.shown?.canUndo) {
      dispatch(toastDismissed());
    }
  };
}

function navigateHistory(
  move: (history: History) => History | null,
  project?: ProjectId,
): Thunk {
  return toastingFailure(async (dispatch, getState, { drafts }) => {
    const id = project ?? getState().projects.chosen?.id;
    const draft =
      id === undefined ? null : getState().projects.views[id]?.draft;
    const history =
      id !== undefined && draft
        ? move(getHistory(getState(), id, draft.edits))
        : null;
    if (id !== undefined && history) {
      dispatch(historyChanged({ id, history }));
      dispatch(dismissUndoToast());
      await replaceEdits(drafts, id, history.present);
    }
  });
}

export function undo(project?: ProjectId): Thunk {
  return navigateHistory(stepBack, project);
}

export function redo(): Thunk {
  return navigateHistory(stepForward);
}

export function stage(edit: Edit): Thunk {
  return runUndoableStep((drafts, id) => stageEdit(drafts, id, edit));
}

export function keepMine(editId: string): Thunk {
  return runUndoableStep((drafts, id) =>
    resolveConflict(drafts, id, editId, (project, edit) =>
      refitEdit(project, edit, drafts.getEdits(id)),
    ),
  );
}

export function keepBoth(editId: string, merge: TakeMerge): Thunk {
  return runUndoableStep((drafts, id) =>
    resolveConflict(drafts, id, editId, () => merge.edit),
  );
}

/** Runs a step that removes edits, and offers Undo under words that say how many went. */
function removeEditsWithUndo(
  step: Thunk,
  describe: (removed: number) => string,
): Thunk {
  return async (dispatch, getState) => {
    const before = selectEditCount(getState());
    const stored = dispatch(step);
    const removed = before - selectEditCount(getState());
    if (removed > 0) {
      dispatch(
        showToast(describe(removed), undo(getState().projects.chosen?.id)),
      );
    }
    await stored;
  };
}

export function discard(): Thunk {
  return removeEditsWithUndo(
    runUndoableStep((drafts, id) => replaceEdits(drafts, id, [])),
    removed => `Discarded ${count(removed, 'edit')}`,
  );
}

export function drop(editId: string): Thunk {
  return removeEditsWithUndo(
    runUndoableStep((drafts, id) => dropEdit(drafts, id, editId)),
    removed =>
      removed === 1
        ? 'Dropped 1 edit'
        : `Dropped that edit and ${count(removed - 1, 'other')} built on it`,
  );
}
