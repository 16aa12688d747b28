import {
  createSlice,
  prepareAutoBatched,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { SoundInfo } from '../music/sound';
import type { Serial, Slot } from '../types/ids';
import { isReservedKey } from '../types/isReservedKey';
import type { SlotChange } from '../workflows/sounds/SoundCache';
import type { RootState } from './store';

export type SoundInfos = Partial<Record<Slot, SoundInfo>>;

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
});

export const { soundsSeen } = soundsSlice.actions;

const NO_SOUNDS: SoundInfos = {};

export function selectUnitSounds(
  state: RootState,
  serial: Serial | undefined,
): SoundInfos {
  return serial === undefined ? NO_SOUNDS : (state.sounds[serial] ?? NO_SOUNDS);
}
