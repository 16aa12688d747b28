import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { JobStatus } from '../workflows/jobs/Job';
import type { Thunk } from './store';

export const jobsSlice = createSlice({
  name: 'jobs',
  initialState: [] as JobStatus[],
  reducers: {
    jobsChanged: (_state, { payload }: PayloadAction<JobStatus[]>) => payload,
  },
});

export const { jobsChanged } = jobsSlice.actions;

export function cancelJob(id: number): Thunk<void> {
  return (_dispatch, _getState, { jobs }) => jobs.cancel(id);
}
