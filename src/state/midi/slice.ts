import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { MidiPatternRecord } from '../../storage/MidiPatternStore';

/** Mirrors the stored MIDI patterns. */
export const midiPatternsSlice = createSlice({
  name: 'midiPatterns',
  initialState: [] as MidiPatternRecord[],
  reducers: {
    midiPatternsLoaded: (
      _state,
      { payload }: PayloadAction<MidiPatternRecord[]>,
    ) => payload,
  },
});

export const { midiPatternsLoaded } = midiPatternsSlice.actions;
