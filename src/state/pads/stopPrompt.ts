import { createCancelledError } from '../../types/work';
import type { Context } from '../../workflows/Context';
import type { Thunk } from '../store';
import { stopPromptChanged, type StopReason } from './stopPromptSlice';

// Functions stay out of the store.
const resolvers = new WeakMap<Context, (isConfirmed: boolean) => void>();

export function answerStopPrompt(isConfirmed: boolean): Thunk<void> {
  return (dispatch, _getState, context) => {
    dispatch(stopPromptChanged(null));
    resolvers.get(context)?.(isConfirmed);
  };
}

/** Rejects with `cancelled` if the user declines. */
export function confirmStop(reason: StopReason): Thunk {
  return async (dispatch, _getState, context) => {
    resolvers.get(context)?.(false);
    const isConfirmed = await new Promise<boolean>(resolve => {
      resolvers.set(context, resolve);
      dispatch(stopPromptChanged(reason));
    });
    if (!isConfirmed) {
      throw createCancelledError();
    }
  };
}
