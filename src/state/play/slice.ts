import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ArpeggioSettings } from '../../music/arpeggio/arpeggio';
import type { ChordChoice } from '../../music/chords/chords';
import type { Pad } from '../../music/project';
import type { Tonality } from '../../music/scales';
import type { ProjectHome } from '../../storage/ProjectStore';
import type { PadId } from '../../types/ids';
import type { Bpm } from '../../types/units';

export const MIN_OCTAVE = 1;
export const MAX_OCTAVE = 7;
export const MAX_ZONE_COUNT = 3;

export interface PadSetup {
  home: ProjectHome;
  pad: PadId;
  /** The values that the set-up replaced. */
  previous: Partial<Pad>;
}

export interface PlayState extends ChordChoice {
  /** 4 is the octave of MIDI note 60. */
  octave: number;
  zoneCount: number;
  isHoldEnabled: boolean;
  /** Null follows the project. */
  tonality: Tonality | null;
  isArpeggioEnabled: boolean;
  arpeggio: ArpeggioSettings;
  /** Null follows the project. */
  tempo: Bpm | null;
  typingVelocity: number;
  typingInversion: number;
  /** Null uses the suggested pad. */
  pad: PadId | null;
  /** The user states that KEYS is lit on the unit. */
  usesKeys: boolean;
  lastSetup: PadSetup | null;
}

const initialState: PlayState = {
  triad: 'major',
  extension: null,
  octave: 4,
  zoneCount: 1,
  isHoldEnabled: false,
  tonality: null,
  isArpeggioEnabled: false,
  arpeggio: { mode: 'up', rate: '1/8', octaveCount: 1 },
  tempo: null,
  typingVelocity: 96,
  typingInversion: 0,
  pad: null,
  usesKeys: false,
  lastSetup: null,
};

export const playSlice = createSlice({
  name: 'play',
  initialState,
  reducers: {
    playChanged: (state, { payload }: PayloadAction<Partial<PlayState>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { playChanged } = playSlice.actions;
