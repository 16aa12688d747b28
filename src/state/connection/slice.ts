import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LinkStatus, UnitInfo } from '../../services/DeviceLink';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { state: 'none' } as LinkStatus,
  reducers: {
    statusChanged: (_state, { payload }: PayloadAction<LinkStatus>) => payload,
  },
  selectors: {
    selectUnit: (status): UnitInfo | null =>
      status.state === 'connected' ? status.unit : null,
  },
});

export const { statusChanged } = connectionSlice.actions;

export const { selectUnit } = connectionSlice.selectors;
