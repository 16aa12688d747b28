import Usb from 'lucide-react-native/icons/usb';
import type { ReactElement } from 'react';
import { useConnection } from '../hooks/useConnection';
import { formatConnectionFailure } from '../text/connectionErrors';
import type { Action } from './Button';
import { EmptyState } from './EmptyState';

interface Props {
  message: string;
  /** Listed after Connect. */
  extraActions?: readonly Action[];
}

/** The no-device state of a sheet that needs a unit. */
export function ConnectPrompt({
  message,
  extraActions = [],
}: Props): ReactElement {
  const { status, connect, chooseUnit } = useConnection();
  const actions =
    status.state === 'choosing'
      ? status.units.map(({ product, serial }) => ({
          label: `${product} ${serial}`,
          onPress: () => chooseUnit(serial),
        }))
      : [
          {
            label: 'Connect',
            icon: Usb,
            busy: status.state === 'connecting',
            onPress: connect,
          },
        ];
  return (
    <EmptyState
      icon={Usb}
      title="Connect a device"
      message={
        status.state === 'error'
          ? formatConnectionFailure(status.failure)
          : message
      }
      actions={[...actions, ...extraActions]}
    />
  );
}
