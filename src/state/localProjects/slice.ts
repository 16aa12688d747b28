import { createSlice } from '@reduxjs/toolkit';
import { findUniqueName } from '../../text/uniqueName';
import type { RootState } from '../store';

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

/** A variant of `baseName` that no project has. */
export function selectUniqueProjectName(
  state: RootState,
  baseName: string,
): string {
  const usedNames = Object.values(state.projects.views).flatMap(
    view => view?.record.name ?? [],
  );
  return findUniqueName(baseName, usedNames);
}
