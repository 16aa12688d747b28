import { toFailure } from '../types/errors';
import type { Thunk } from './store';
import { toastDismissed, toastShown, type ToastMessage } from './toastSlice';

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
  return (dispatch, _getState, { jobs }) => {
    const { code, message } = toFailure(error);
    if (code !== 'cancelled') {
      const jobKind = jobs.getFailedJobKind(error);
      dispatch(toastShown({ message, tone: 'bad', canUndo: false, jobKind }));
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
