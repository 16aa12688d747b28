import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  RestoreStore,
  type RestoreDirection,
  type RestoreSummary,
} from '../../storage/RestoreStore';
import type { ProjectNumber } from '../../types/ids';
import type { RestoreConflict } from '../../workflows/restore/continueRestore';
import { selectUnit } from '../connection/slice';
import { selectIsJobRunning } from '../jobs';
import type { RootState, Thunk } from '../store';

export const RESTORE_JOB = 'restore';

/** A resume or undo that waits for the user's confirmation. */
export interface PendingConflict extends RestoreConflict {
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

export const { restoreConflictChanged } = restoresSlice.actions;

export function loadRestores(): Thunk {
  return async (dispatch, _getState, { records }) => {
    const summaries = await new RestoreStore(records).readSummaries();
    dispatch(restoresSlice.actions.restoresLoaded(summaries));
  };
}

export function selectIsRestoring(state: RootState): boolean {
  return selectIsJobRunning(state, RESTORE_JOB);
}

/** Returns the interrupted restore of the connected unit, or of any unit if none is connected. */
export function selectUnfinishedRestore(
  state: RootState,
): RestoreSummary | null {
  const unit = selectUnit(state);
  const unfinished = state.restores.summaries.find(
    ({ status, serial }) =>
      status === 'unfinished' && (!unit || unit.serial === serial),
  );
  return unfinished ?? null;
}

/** Returns the project whose write was cut on the unit of the unfinished restore, if any. */
export function selectUnverifiedProject(
  state: RootState,
): ProjectNumber | null {
  const serial = selectUnfinishedRestore(state)?.serial;
  const unverified = Object.values(state.projects.views).find(
    view => view?.record.pending && view.record.home?.serial === serial,
  );
  return unverified?.record.home?.number ?? null;
}
