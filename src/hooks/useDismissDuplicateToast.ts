import { NavigationContext } from '@react-navigation/native';
import { useContext, useLayoutEffect, type RefObject } from 'react';
import type { View } from 'react-native';
import { toastDismissed } from '../state/toastSlice';
import { useAppDispatch, useAppSelector } from './useStore';

interface Options {
  /** For a stored failure: the kind of job that it comes from. Another action's failure keeps its toast, even with the same message. */
  jobKind?: string;
  /** For a message in a scroll view: the toast is kept if this view is scrolled out of the window. */
  viewRef?: RefObject<View | null>;
}

/**
 * Dismisses a toast that repeats `visibleMessage`, once the caller's screen has the focus. Thunks report
 * every failure in a toast, because the sheet or screen that started them may have been closed.
 */
export function useDismissDuplicateToast(
  visibleMessage: string | null | undefined,
  { jobKind, viewRef }: Options = {},
): void {
  const dispatch = useAppDispatch();
  // Undefined in the app's dialogs, which are outside the navigator.
  const navigation = useContext(NavigationContext);
  const isDuplicate = useAppSelector(({ toast: { shown } }) => {
    if (!shown || shown.message !== visibleMessage) {
      return false;
    }
    return !jobKind || jobKind === shown.jobKind;
  });

  useLayoutEffect(() => {
    function dismissIfVisible(): void {
      if (!viewRef) {
        dispatch(toastDismissed());
        return;
      }
      viewRef.current?.measureInWindow((_left, top) => {
        if (top >= 0) {
          dispatch(toastDismissed());
        }
      });
    }

    if (isDuplicate) {
      if (!navigation || navigation.isFocused()) {
        dismissIfVisible();
      }
      return navigation?.addListener('focus', dismissIfVisible);
    }
  }, [dispatch, isDuplicate, navigation, viewRef]);
}
