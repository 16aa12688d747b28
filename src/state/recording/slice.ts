import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RecordingOptions } from '../../music/recording/take';

const initialState: RecordingOptions = {
  hasCountIn: true,
  hasMetronome: true,
  isOverdub: true,
  quantiseSnap: 'off',
};

export const recordingOptionsSlice = createSlice({
  name: 'recordingOptions',
  initialState,
  reducers: {
    recordingOptionsChanged: (
      state,
      { payload }: PayloadAction<Partial<RecordingOptions>>,
    ) => ({ ...state, ...payload }),
  },
});

export const { recordingOptionsChanged } = recordingOptionsSlice.actions;
