import type { ProjectId } from '../../storage/ProjectStore';
import { toFailure } from '../../types/errors';
import { timeNow } from '../../workflows/stamps';
import type { Thunk } from '../store';
import { toastingFailure } from '../toast';
import { readEnded } from './slice';

/** Decodes every stored project that is not loaded yet, so that the chooser can draw it. */
export function loadStoredProjects(): Thunk {
  return async (dispatch, _getState, { drafts }) => {
    for (const { record } of drafts.views()) {
      try {
        await drafts.load(record.id);
      } catch (error) {
        dispatch(readEnded({ id: record.id, failure: toFailure(error) }));
      }
    }
  };
}

export function renameProject(id: ProjectId, name: string): Thunk {
  return toastingFailure((_dispatch, _getState, { drafts }) =>
    drafts.saveRecord(id, { name: name.trim(), updatedAt: timeNow() }),
  );
}
