import {
  createSlice,
  prepareAutoBatched,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { SoundInfo } from '../music/sound';
import type { Serial, Slot } from '../types/ids';
import { isReservedKey } from '../types/isReservedKey';
import type { SlotChange } from '../workflows/sounds/SoundCache';

export type SoundInfos = Partial<Record<Slot, SoundInfo>>;

const NO_SOUNDS: SoundInfos = {};

/** Each unit's sounds as last seen, without their audio. */
export const soundsSlice = createSlice({
  name: 'sounds',
  initialState: {} as Partial<Record<Serial, SoundInfos>>,
  reducers: {
    soundsSeen: {
      // Names arrive by the hundred, a few milliseconds apart.
      prepare: prepareAutoBatched<SlotChange[]>(),
      reducer(state, { payload }: PayloadAction<SlotChange[]>) {
        const validSounds = payload.filter(
          ({ serial }) => !isReservedKey(serial),
        );
        for (const { serial, slot, info } of validSounds) {
          const sounds = (state[serial] ??= {});
          if (info) {
            sounds[slot] = info;
          } else {
            delete sounds[slot];
          }
        }
      },
    },
  },
  selectors: {
    selectUnitSounds: (state, serial: Serial | undefined): SoundInfos =>
      serial === undefined ? NO_SOUNDS : (state[serial] ?? NO_SOUNDS),
  },
});

export const { soundsSeen } = soundsSlice.actions;

export const { selectUnitSounds } = soundsSlice.selectors;
