import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { UnitPicture } from '../../components/UnitPicture';
import { useConnection } from '../../hooks/useConnection';
import { Screen } from '../navigation/Screen';

export function DeviceScreen(): ReactElement {
  const { status, unit, connect, disconnect } = useConnection();
  const isConnecting = status.state === 'connecting';
  return (
    <Screen title="Device">
      <EmptyState
        picture={<UnitPicture model={unit?.model ?? 'ep133'} />}
        title={unit?.product ?? 'Connect a device'}
        message={
          unit
            ? `OS ${unit.firmware}`
            : 'Plug in your sampler with a USB-C cable and switch it on.'
        }
        actions={[
          unit
            ? { label: 'Disconnect', onPress: disconnect }
            : { label: 'Connect', onPress: connect, busy: isConnecting },
        ]}
      />
    </Screen>
  );
}
