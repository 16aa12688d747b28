import type { ReactElement } from 'react';
import { Toast } from '../../components/Toast';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { undoFromToast } from '../../state/toast';
import { toastDismissed } from '../../state/toastSlice';

export function CurrentToast(): ReactElement | null {
  const dispatch = useAppDispatch();
  const {
    id: toastId,
    shown: toast,
    shownTime,
  } = useAppSelector(state => state.toast);
  const undoAction = {
    label: 'Undo',
    onPress: () => dispatch(undoFromToast()),
  };
  return (
    toast && (
      <Toast
        key={toastId}
        message={toast.message}
        shownTime={shownTime}
        isError={toast.tone === 'bad'}
        action={toast.canUndo ? undoAction : undefined}
        onDismiss={() => dispatch(toastDismissed())}
      />
    )
  );
}
