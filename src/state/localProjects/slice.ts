import { createSlice } from '@reduxjs/toolkit';

export const newProjectSlice = createSlice({
  name: 'newProject',
  initialState: { isSheetOpen: false },
  reducers: {
    newProjectRequested: () => ({ isSheetOpen: true }),
    newProjectClosed: () => ({ isSheetOpen: false }),
  },
});

export const { newProjectRequested, newProjectClosed } =
  newProjectSlice.actions;
