import type { ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { resumeSync } from '../../../state/sync';
import { count } from '../../../text/quantities';

export function SyncNotices(): ReactElement | null {
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => state.sync);
  if (status.state === 'paused') {
    return (
      <Notice
        tone="warning"
        message={`${status.failure.message} Nothing is lost: your changes wait on this device.`}
        actions={[{ label: 'Resume', onPress: () => dispatch(resumeSync()) }]}
      />
    );
  }
  if (status.state !== 'synced') {
    return null;
  }
  return (
    <>
      {status.itemFailure && (
        <Notice
          tone="warning"
          title="Not everything was synced"
          message={status.itemFailure.message}
        />
      )}
      {status.invalidCount > 0 && (
        <Notice
          tone="warning"
          message={`Padloft cannot read ${count(status.invalidCount, 'change')} in the sync folder, and has kept what is on this device. Update Padloft on all your devices.`}
        />
      )}
    </>
  );
}
