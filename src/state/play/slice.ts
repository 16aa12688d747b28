import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  DEFAULT_PLAY_SETTINGS,
  type PlaySettings,
} from '../../music/playSettings';
import { statusChanged } from '../connection/slice';

export const MIN_OCTAVE = 1;
export const MAX_OCTAVE = 7;
export const MAX_ZONE_COUNT = 3;

interface PlayState {
  settings: PlaySettings;
  /** The user states that KEYS is lit on the connected unit. It is valid for one connection. */
  usesKeys: boolean;
}

const initialState: PlayState = {
  settings: DEFAULT_PLAY_SETTINGS,
  usesKeys: false,
};

export const playSlice = createSlice({
  name: 'play',
  initialState,
  reducers: {
    playSettingsChanged(
      state,
      { payload }: PayloadAction<Partial<PlaySettings>>,
    ) {
      Object.assign(state.settings, payload);
    },
    usesKeysChanged(state, { payload }: PayloadAction<boolean>) {
      state.usesKeys = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(statusChanged, (state, { payload }) => {
      if (payload.state !== 'connected') {
        state.usesKeys = false;
      }
    }),
});

export const { playSettingsChanged, usesKeysChanged } = playSlice.actions;
