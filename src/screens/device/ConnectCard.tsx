import Usb from 'lucide-react-native/icons/usb';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { useConnection } from '../../hooks/useConnection';
import { MODEL_NAMES } from '../../music/models';
import { describeConnectionFailure } from '../../text/connectionErrors';
import { SPACE } from '../../theme';
import { UnitChooser } from './UnitChooser';
import { UnitSummary } from './UnitSummary';

const SUMMARY_STATES = {
  none: { label: 'Not connected', tone: 'soft' },
  connecting: { label: 'Connecting…', tone: 'warning' },
  error: { label: 'Could not connect', tone: 'bad' },
} as const;

// The word joiner prevents a line break after the hyphen of a name.
const SUPPORTED_MODELS = Object.values(MODEL_NAMES)
  .join(', ')
  .replace(/-/g, '-\u2060');

/** Every state of the link except `connected`. */
export function ConnectCard(): ReactElement | null {
  const { status, connect } = useConnection();
  if (status.state === 'connected') {
    return null;
  }
  if (status.state === 'choosing') {
    return <UnitChooser units={status.units} />;
  }
  const failure = status.state === 'error' ? status.failure : null;
  // `RestartNotice` shows this failure, with its own button.
  const needsRestart = failure?.code === 'needsRestart';
  return (
    <Card style={styles.card}>
      <UnitSummary
        model={null}
        title="Connect a device"
        state={SUMMARY_STATES[status.state]}
        details={[SUPPORTED_MODELS]}
      />
      {failure && !needsRestart && (
        <Notice tone="bad" {...describeConnectionFailure(failure)} />
      )}
      {!needsRestart && (
        <Button
          variant="primary"
          label="Connect"
          icon={Usb}
          busy={status.state === 'connecting'}
          onPress={connect}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.m },
});
