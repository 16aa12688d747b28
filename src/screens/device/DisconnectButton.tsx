import Unplug from 'lucide-react-native/icons/unplug';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useConnection } from '../../hooks/useConnection';
import { useAppSelector } from '../../hooks/useStore';

/** Asks for confirmation only while a job is running. */
export function DisconnectButton(): ReactElement {
  const { disconnect } = useConnection();
  const hasRunningJob = useAppSelector(state => state.jobs.length > 0);
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm(): void {
    setIsConfirming(false);
    disconnect();
  }

  return (
    <>
      <Button
        label="Disconnect"
        icon={Unplug}
        onPress={hasRunningJob ? () => setIsConfirming(true) : disconnect}
      />
      <ConfirmDialog
        visible={isConfirming}
        title="Padloft is still working"
        message="The file on its way is finished first. Anything else that needs the sampler stops."
        confirmLabel="Disconnect anyway"
        cancelLabel="Stay connected"
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
