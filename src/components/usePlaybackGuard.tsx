import { useState, type ReactElement } from 'react';
import { useWorkflows } from '../hooks/useWorkflows';
import { ConfirmDialog } from './ConfirmDialog';

interface PlaybackGuard {
  /** Runs the action, after a confirmation if the unit is known to be playing. */
  requestAction: () => void;
  /** The caller renders this. */
  dialog: ReactElement;
}

/** Guards an action that switches the unit's project, which stops its playback. */
export function usePlaybackGuard(
  actionLabel: string,
  runAction: () => void,
): PlaybackGuard {
  const { clockFollower } = useWorkflows();
  const [isConfirming, setIsConfirming] = useState(false);

  function requestAction(): void {
    if (clockFollower.getStatus().isPlaying) {
      setIsConfirming(true);
    } else {
      runAction();
    }
  }

  const dialog = (
    <ConfirmDialog
      visible={isConfirming}
      title="Stop playback?"
      message="The unit is playing. It has to stop, so that it saves your latest take for Padloft to read."
      confirmLabel={`Stop and ${actionLabel}`}
      cancelLabel="Keep playing"
      onCancel={() => setIsConfirming(false)}
      onConfirm={() => {
        setIsConfirming(false);
        runAction();
      }}
    />
  );
  return { requestAction, dialog };
}
