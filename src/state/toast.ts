import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { toFailure } from '../types/errors';
import type { Milliseconds } from '../types/units';
import type { Thunk } from './store';

export interface ToastMessage {
  message: string;
  tone: 'info' | 'bad';
  canUndo: boolean;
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

export const { toastDismissed } = toastSlice.actions;
const { toastShown } = toastSlice.actions;

// Functions stay out of the store.
const undoOf = new WeakMap<ToastMessage, Thunk>();

export function showToast(message: string, undo?: Thunk): Thunk<void> {
  return dispatch => {
    const toast: ToastMessage = {
      message,
      tone: 'info',
      canUndo: undo !== undefined,
    };
    if (undo) {
      undoOf.set(toast, undo);
    }
    dispatch(toastShown(toast));
  };
}

export function undoFromToast(): Thunk {
  return async (dispatch, getState) => {
    const { shown } = getState().toast;
    const undo = shown && undoOf.get(shown);
    dispatch(toastDismissed());
    if (undo) {
      await dispatch(undo);
    }
  };
}

export function showFailure(error: unknown): Thunk<void> {
  return dispatch => {
    const { code, message } = toFailure(error);
    if (code !== 'cancelled') {
      dispatch(toastShown({ message, tone: 'bad', canUndo: false }));
    }
  };
}

/** Wraps a thunk so that a failure is told to the user instead of thrown. */
export function toastingFailure(thunk: Thunk): Thunk {
  return async dispatch => {
    try {
      await dispatch(thunk);
    } catch (error) {
      dispatch(showFailure(error));
    }
  };
}
