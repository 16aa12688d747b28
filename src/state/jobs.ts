import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { JobStatus } from '../workflows/jobs/Job';
import type { RootState, Thunk } from './store';

export const jobsSlice = createSlice({
  name: 'jobs',
  initialState: [] as JobStatus[],
  reducers: {
    jobsChanged: (_state, { payload }: PayloadAction<JobStatus[]>) => payload,
  },
});

export const { jobsChanged } = jobsSlice.actions;

export function selectIsJobRunning(state: RootState, kind: string): boolean {
  return state.jobs.some(job => job.kind === kind);
}

export function cancelJob(id: number): Thunk<void> {
  return (_dispatch, _getState, { jobs }) => jobs.cancel(id);
}
