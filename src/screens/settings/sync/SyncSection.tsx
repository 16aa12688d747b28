import Cloud from 'lucide-react-native/icons/cloud';
import Folder from 'lucide-react-native/icons/folder';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { Switch } from '../../../components/Switch';
import { Text } from '../../../components/Text';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useWorkflows } from '../../../hooks/useWorkflows';
import {
  disableSync,
  enableSync,
  pickSyncDirectory,
  resumeSync,
} from '../../../state/sync';
import { describeSyncStatus } from './describeSyncStatus';
import { SyncNotices } from './SyncNotices';

export function SyncSection(): ReactElement {
  const dispatch = useAppDispatch();
  const isSupported = useWorkflows().sync !== null;
  const status = useAppSelector(state => state.sync);
  const directoryName = useAppSelector(
    state => state.settings.syncDirectoryName,
  );
  const isActive = status.state === 'syncing' || status.state === 'synced';
  return (
    <Section title="Sync">
      <RowGroup>
        <Switch
          icon={Cloud}
          label="Sync across your devices"
          detail={
            isSupported
              ? describeSyncStatus(status)
              : 'This browser cannot open a folder. Use Chrome or Edge.'
          }
          value={status.state !== 'off'}
          disabled={!isSupported}
          onChange={isEnabled =>
            dispatch(isEnabled ? enableSync() : disableSync())
          }
        />
        {directoryName !== null && (
          <Row
            icon={Folder}
            title="Sync folder"
            detail={directoryName}
            onPress={() => dispatch(pickSyncDirectory())}
          />
        )}
        {isActive && (
          <Row
            icon={RefreshCw}
            title="Sync now"
            trailing={null}
            onPress={() => dispatch(resumeSync())}
          />
        )}
      </RowGroup>
      <SyncNotices />
      <Text variant="small" tone="soft">
        Choose the same folder of your own cloud drive on each device. It
        carries projects, kits, snapshots, MIDI patterns, chords, templates and
        settings. Backups and bounces stay on this device.
      </Text>
    </Section>
  );
}
