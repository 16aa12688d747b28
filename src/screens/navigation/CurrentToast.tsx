import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Toast } from '../../components/Toast';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { undoFromToast } from '../../state/toast';
import { toastDismissed } from '../../state/toastSlice';

interface Props {
  style?: StyleProp<ViewStyle>;
}

export function CurrentToast({ style }: Props): ReactElement | null {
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
        style={style}
      />
    )
  );
}
