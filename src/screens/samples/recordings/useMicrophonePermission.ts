import { useCallback, useEffect, useState } from 'react';
import { useWorkflows } from '../../../hooks/useWorkflows';

interface MicrophonePermission {
  isDenied: boolean;
  checkPermission(): void;
}

/** Never prompts. It checks again after a prompt elsewhere, and on return from the system settings. */
export function useMicrophonePermission(): MicrophonePermission {
  const { inputMonitor, services } = useWorkflows();
  const { audioInput, host } = services;
  const [isDenied, setIsDenied] = useState(false);

  const checkPermission = useCallback(() => {
    audioInput.getPermission().then(
      permission => setIsDenied(permission === 'denied'),
      // Opening the input reports the cause.
      () => setIsDenied(false),
    );
  }, [audioInput]);

  useEffect(checkPermission, [checkPermission]);
  useEffect(() => host.onForeground(checkPermission), [host, checkPermission]);
  useEffect(
    () => inputMonitor.onStatus(checkPermission),
    [inputMonitor, checkPermission],
  );
  return { isDenied, checkPermission };
}
