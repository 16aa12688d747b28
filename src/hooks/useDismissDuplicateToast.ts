import { useLayoutEffect } from 'react';
import { toastDismissed } from '../state/toastSlice';
import { useAppDispatch, useAppSelector } from './useStore';

/**
 * Dismisses a toast that repeats `visibleMessage`, which the caller has on screen. Thunks report every
 * failure in a toast, because the sheet or screen that started them may have been closed.
 */
export function useDismissDuplicateToast(
  visibleMessage: string | null | undefined,
): void {
  const dispatch = useAppDispatch();
  const isDuplicate = useAppSelector(
    ({ toast }) =>
      toast.shown !== null && toast.shown.message === visibleMessage,
  );
  useLayoutEffect(() => {
    if (isDuplicate) {
      dispatch(toastDismissed());
    }
  }, [dispatch, isDuplicate]);
}
