import { useEffect, useState, type ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { useSettings } from '../../hooks/useSettings';
import { useWorkflows } from '../../hooks/useWorkflows';

/** Requests persistent storage on mount, and reports a refusal until it is dismissed. */
export function StorageNotice(): ReactElement | null {
  const { files } = useWorkflows().services;
  const [settings, changeSettings] = useSettings();
  const [isPersistent, setIsPersistent] = useState(true);

  useEffect(() => {
    files.keepForever().then(setIsPersistent, () => setIsPersistent(false));
  }, [files]);

  if (isPersistent || settings.storageNoticeDismissed) {
    return null;
  }
  return (
    <Notice
      title="Keep a copy of what matters"
      message="This browser may clear Padloft’s data if the disk runs low. Installing Padloft from the browser’s menu usually prevents that. Your sampler is not affected."
      onDismiss={() => changeSettings({ storageNoticeDismissed: true })}
    />
  );
}
