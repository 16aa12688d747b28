import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StagedEdit } from '../../music/edits/edit';
import type { ProjectId } from '../../storage/ProjectStore';

export type Edits = readonly StagedEdit[];

/** A linked stack, so that a step costs the same however long the history is. */
interface Stack {
  edits: Edits;
  next: Stack | null;
}

/** The lists of edits that Undo and Redo lead to from `present`. */
export interface History {
  past: Stack | null;
  present: Edits;
  future: Stack | null;
}

export const historySlice = createSlice({
  name: 'history',
  initialState: {} as Partial<Record<ProjectId, History>>,
  reducers: {
    historyChanged(
      state,
      { payload }: PayloadAction<{ id: ProjectId; history: History }>,
    ) {
      Object.assign(state, { [payload.id]: Object.freeze(payload.history) });
    },
  },
});

export const { historyChanged } = historySlice.actions;
