import type { ReactElement } from 'react';
import { useWorkflows } from '../hooks/useWorkflows';
import type { Action } from './Button';
import { Notice } from './Notice';

interface Props {
  onRetry: () => void;
}

export function MicrophoneNotice({ onRetry }: Props): ReactElement {
  const { openSystemSettings } = useWorkflows().services.audioInput;
  const retryAction: Action = { label: 'Retry', onPress: onRetry };
  return (
    <Notice
      tone="warning"
      title="Microphone access is off"
      message={`Recording needs it, even over USB. Allow it in ${openSystemSettings ? 'Settings' : 'the site settings beside the address bar'}.`}
      actions={
        openSystemSettings
          ? [
              { label: 'Open Settings', onPress: openSystemSettings },
              retryAction,
            ]
          : [retryAction]
      }
    />
  );
}
