import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type {
  RestoreDirection,
  RestoreSummary,
} from '../../storage/RestoreStore';
import type { RestoreConflict } from '../../workflows/restore/continueRestore';

export const RESTORE_JOB = 'restore';

/** A resume or undo that waits for the user's confirmation. */
interface PendingConflict extends RestoreConflict {
  restoreId: string;
  direction: RestoreDirection;
}

interface RestoresState {
  /** Newest first. */
  summaries: RestoreSummary[];
  conflict: PendingConflict | null;
}

const initialState: RestoresState = { summaries: [], conflict: null };

export const restoresSlice = createSlice({
  name: 'restores',
  initialState,
  reducers: {
    restoresLoaded(state, { payload }: PayloadAction<RestoreSummary[]>) {
      state.summaries = payload;
    },
    restoreConflictChanged(
      state,
      { payload }: PayloadAction<PendingConflict | null>,
    ) {
      state.conflict = payload;
    },
  },
});

export const { restoresLoaded, restoreConflictChanged } = restoresSlice.actions;
