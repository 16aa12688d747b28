import type { ProjectId } from '../../storage/ProjectStore';
import type { RootState } from '../store';
import type { Edits, History } from './historySlice';
import { selectChosenView } from './slice';

/** A list that something else has changed, such as a commit, starts afresh: written edits must not come back. */
export function getHistory(
  state: RootState,
  id: ProjectId,
  edits: Edits,
): History {
  const history = state.history[id];
  return history?.present === edits
    ? history
    : { past: null, present: edits, future: null };
}

export function pushEdits({ past, present }: History, edits: Edits): History {
  return {
    past: { edits: present, next: past },
    present: edits,
    future: null,
  };
}

/** After a restart there is no past, and Undo takes back the last edit. */
export function stepBack({ past, present, future }: History): History | null {
  if (!past && present.length === 0) {
    return null;
  }
  return {
    past: past?.next ?? null,
    present: past?.edits ?? present.slice(0, -1),
    future: { edits: present, next: future },
  };
}

export function stepForward({
  past,
  present,
  future,
}: History): History | null {
  return (
    future && {
      past: { edits: present, next: past },
      present: future.edits,
      future: future.next,
    }
  );
}

function selectHistory(state: RootState): History | null {
  const view = selectChosenView(state);
  return view?.draft
    ? getHistory(state, view.record.id, view.draft.edits)
    : null;
}

export function selectCanUndo(state: RootState): boolean {
  const history = selectHistory(state);
  return (
    history !== null && (history.past !== null || history.present.length > 0)
  );
}

export function selectCanRedo(state: RootState): boolean {
  return Boolean(selectHistory(state)?.future);
}
