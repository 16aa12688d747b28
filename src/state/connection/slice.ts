import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LinkStatus, UnitInfo } from '../../services/DeviceLink';
import type { RootState } from '../store';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { state: 'none' } as LinkStatus,
  reducers: {
    statusChanged: (_state, { payload }: PayloadAction<LinkStatus>) => payload,
  },
});

export const { statusChanged } = connectionSlice.actions;

export function selectUnit({ connection }: RootState): UnitInfo | null {
  return connection.state === 'connected' ? connection.unit : null;
}
