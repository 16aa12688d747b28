import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { KeepFolderStatus } from '../../services/Documents';

/** Null until a directory is picked. */
export const keepFolderSlice = createSlice({
  name: 'keepFolder',
  initialState: null as KeepFolderStatus | null,
  reducers: {
    keepFolderLoaded: (
      _state,
      { payload }: PayloadAction<KeepFolderStatus | null>,
    ) => payload,
  },
});

export const { keepFolderLoaded } = keepFolderSlice.actions;
