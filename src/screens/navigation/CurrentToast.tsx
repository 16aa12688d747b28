import { useIsFocused } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { Toast } from '../../components/Toast';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { undoFromToast } from '../../state/toast';
import { toastDismissed } from '../../state/toastSlice';

type Props = Pick<ComponentProps<typeof Toast>, 'onExpand' | 'style'>;

export function CurrentToast(props: Props): ReactElement | null {
  const isFocused = useIsFocused();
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
  if (!toast || !isFocused) {
    return null;
  }
  return (
    <Toast
      key={toastId}
      message={toast.message}
      shownTime={shownTime}
      isError={toast.tone === 'bad'}
      action={toast.canUndo ? undoAction : undefined}
      onDismiss={() => dispatch(toastDismissed())}
      {...props}
    />
  );
}
