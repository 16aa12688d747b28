import Import from 'lucide-react-native/icons/import';
import Plus from 'lucide-react-native/icons/plus';
import Usb from 'lucide-react-native/icons/usb';
import type { Action } from '../../components/Button';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { startImport } from '../../state/backups/importing';
import { selectUnit } from '../../state/connection/slice';
import { connect } from '../../state/connection/thunks';
import { newProjectRequested } from '../../state/localProjects/slice';
import type { Thunk } from '../../state/store';
import { toastingFailure } from '../../state/toast';
import { useOpenScreen } from './useOpenScreen';

interface FirstRunActions {
  connect: Action;
  importBackup: Action;
  newProject: Action;
}

/** What can be done with no unit and nothing stored, for `EmptyState` or `Button`. */
export function useFirstRunActions(): FirstRunActions {
  const dispatch = useAppDispatch();
  const openScreen = useOpenScreen();
  const isConnecting = useAppSelector(
    state => state.connection.state === 'connecting',
  );

  const connectOrShowAdvice: Thunk = async (_dispatch, getState) => {
    await dispatch(connect());
    if (!selectUnit(getState())) {
      openScreen('Device');
    }
  };

  const importIntoBackups: Thunk = async (
    _dispatch,
    _getState,
    { services },
  ) => {
    const files = await services.documents.pick();
    if (files.length > 0) {
      openScreen('Backups');
      await dispatch(startImport(files));
    }
  };

  return {
    connect: {
      label: 'Connect',
      icon: Usb,
      busy: isConnecting,
      onPress: () => dispatch(connectOrShowAdvice),
    },
    importBackup: {
      label: 'Import a backup',
      icon: Import,
      onPress: () => dispatch(toastingFailure(importIntoBackups)),
    },
    newProject: {
      label: 'New Project',
      icon: Plus,
      onPress: () => dispatch(newProjectRequested()),
    },
  };
}
