import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Edit } from '../../music/edits/edit';

/** An edit that waits for the user to agree that the project's loops will no longer start by themselves. */
export const heldEditSlice = createSlice({
  name: 'heldEdit',
  initialState: { edit: null } as { edit: Edit | null },
  reducers: {
    editHeld: (_state, { payload }: PayloadAction<Edit | null>) => ({
      edit: payload,
    }),
  },
});

export const { editHeld } = heldEditSlice.actions;
