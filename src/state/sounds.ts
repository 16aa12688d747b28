import {
  createSlice,
  prepareAutoBatched,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { SoundInfo } from '../music/sound';
import type { Serial, Slot } from '../types/ids';

export type SoundInfos = Partial<Record<Slot, SoundInfo>>;

interface SeenSound {
  serial: Serial;
  slot: Slot;
  /** Null for a sound that has gone. */
  info: SoundInfo | null;
}

/** Each unit's sounds as last seen, without their audio. */
export const soundsSlice = createSlice({
  name: 'sounds',
  initialState: {} as Partial<Record<Serial, SoundInfos>>,
  reducers: {
    soundsSeen: {
      // Names arrive by the hundred, a few milliseconds apart.
      prepare: prepareAutoBatched<SeenSound[]>(),
      reducer(state, { payload }: PayloadAction<SeenSound[]>) {
        for (const { serial, slot, info } of payload) {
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
