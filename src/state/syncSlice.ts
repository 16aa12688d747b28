import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SyncStatus } from '../workflows/sync/SyncEngine';

export const syncSlice = createSlice({
  name: 'sync',
  initialState: { state: 'off' } as SyncStatus,
  reducers: {
    syncStatusChanged: (_state, { payload }: PayloadAction<SyncStatus>) =>
      payload,
  },
});

export const { syncStatusChanged } = syncSlice.actions;
