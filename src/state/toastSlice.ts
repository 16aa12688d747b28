import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Milliseconds } from '../types/units';

export interface ToastMessage {
  message: string;
  tone: 'info' | 'bad';
  canUndo: boolean;
  /** The kind of the job whose failure this reports, if any. */
  jobKind?: string;
}

interface ToastState {
  /** Counts up, so that the same words shown twice are two toasts. */
  id: number;
  shown: ToastMessage | null;
  /** Since the epoch. Each screen mounts its own toast, which must not restart the timeout. */
  shownTime: Milliseconds;
}

const initialState: ToastState = { id: 0, shown: null, shownTime: 0 };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    toastShown: {
      prepare: (shown: ToastMessage) => ({
        payload: { shown, shownTime: Date.now() },
      }),
      reducer: (state, { payload }: PayloadAction<Omit<ToastState, 'id'>>) => ({
        id: state.id + 1,
        ...payload,
      }),
    },
    toastDismissed: state => ({ ...state, shown: null }),
  },
});

export const { toastShown, toastDismissed } = toastSlice.actions;
