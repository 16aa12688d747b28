import Usb from 'lucide-react-native/icons/usb';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { useConnection } from '../../hooks/useConnection';

interface Props {
  message: string;
}

/** The no-device state of a sheet that needs a unit. */
export function ConnectPrompt({ message }: Props): ReactElement {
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
            busy: status.state === 'connecting',
            onPress: connect,
          },
        ];
  return (
    <EmptyState
      icon={Usb}
      title="Connect a device"
      message={status.state === 'error' ? status.failure.message : message}
      actions={actions}
    />
  );
}
