import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `playback`: a project write will stop the unit. `supertone`: the user must stop it. */
export type StopReason = 'playback' | 'supertone';

export const stopPromptSlice = createSlice({
  name: 'stopPrompt',
  initialState: { reason: null } as { reason: StopReason | null },
  reducers: {
    stopPromptChanged: (
      _state,
      { payload }: PayloadAction<StopReason | null>,
    ) => ({ reason: payload }),
  },
});

export const { stopPromptChanged } = stopPromptSlice.actions;
