import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  isCloseGuarded,
  onCloseGuardChange,
} from '../drivers/web/confirmBeforeClose';
import { Notice } from '../src/components/Notice';
import { makeStyles, SPACE } from '../src/theme';
import type { AppUpdater } from './AppUpdater';

interface Props {
  updater: AppUpdater;
}

const IDLE_MESSAGE =
  'Restart now, or get it the next time you open Padloft. Your staged edits are kept.';
const BUSY_MESSAGE =
  'You can restart once nothing is playing, recording, transferring or waiting to be saved.';
const HEADER_CLEARANCE = 72;

export function UpdateNotice({ updater }: Props): ReactElement | null {
  const styles = useStyles();
  const isReady = useSyncExternalStore(updater.onChange, updater.isUpdateReady);
  const isBusy = useSyncExternalStore(onCloseGuardChange, isCloseGuarded);
  const [isDismissed, setIsDismissed] = useState(false);
  if (!isReady || isDismissed) {
    return null;
  }
  const restartAction = {
    label: 'Restart Padloft',
    disabled: isBusy,
    onPress: () => updater.installUpdate(),
  };
  return (
    <View style={styles.container}>
      <Notice
        title="An update is ready"
        message={isBusy ? BUSY_MESSAGE : IDLE_MESSAGE}
        actions={[restartAction]}
        onDismiss={() => setIsDismissed(true)}
        style={styles.notice}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colours, shadow }) => ({
  container: {
    position: 'absolute',
    top: HEADER_CLEARANCE,
    right: 0,
    width: '100%',
    maxWidth: 420,
    paddingHorizontal: SPACE.m,
  },
  notice: { borderColor: colours.outline, boxShadow: shadow },
}));
