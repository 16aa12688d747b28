import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { FileImportResult } from '../../workflows/library/importFiles';

/** The files that failed or were imported only in part, until the user dismisses them or imports again. */
export const importProblemsSlice = createSlice({
  name: 'importProblems',
  initialState: [] as FileImportResult[],
  reducers: {
    importProblemsFound(state, { payload }: PayloadAction<FileImportResult[]>) {
      state.push(...payload);
    },
    importProblemDismissed(state, { payload: index }: PayloadAction<number>) {
      state.splice(index, 1);
    },
    importProblemsCleared: () => [],
  },
});

export const {
  importProblemsFound,
  importProblemDismissed,
  importProblemsCleared,
} = importProblemsSlice.actions;
