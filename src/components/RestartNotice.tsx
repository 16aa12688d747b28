import Power from 'lucide-react-native/icons/power';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useConnection } from '../hooks/useConnection';
import type { LinkStatus, RestartCause } from '../services/DeviceLink';
import { Notice } from './Notice';

const CAUSE_TEXTS: Record<RestartCause, string> = {
  cutTransfer: 'A transfer was cut short, and writing now could crash it.',
  firmwareFault: 'It reported a fault, so Padloft has stopped talking to it.',
};

export function getRestartCause(status: LinkStatus): RestartCause | null {
  // A unit whose firmware has already failed never completes the handshake.
  if (status.state === 'error' && status.failure.code === 'needsRestart') {
    return 'firmwareFault';
  }
  return status.state === 'connected' ? status.restart : null;
}

interface Props {
  style?: StyleProp<ViewStyle>;
}

/** Requests a power cycle of the unit. Renders nothing unless one is required. */
export function RestartNotice({ style }: Props): ReactElement | null {
  const { status, unit, confirmRestart } = useConnection();
  const cause = getRestartCause(status);
  if (!cause) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title={`Switch the ${unit?.product ?? 'sampler'} off and on`}
      message={`${CAUSE_TEXTS[cause]} Your edits are safe in Padloft.`}
      actions={[{ label: 'Restarted', icon: Power, onPress: confirmRestart }]}
      style={style}
    />
  );
}
