import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { JobStatus } from '../workflows/jobs/Job';

export const jobsSlice = createSlice({
  name: 'jobs',
  initialState: [] as JobStatus[],
  reducers: {
    jobsChanged: (_state, { payload }: PayloadAction<JobStatus[]>) => payload,
  },
});

export const { jobsChanged } = jobsSlice.actions;
