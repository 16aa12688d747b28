import type { ReactElement } from 'react';
import { useInputLevels } from '../hooks/useAudioInput';
import { useAppDispatch } from '../hooks/useStore';
import { useWorkflows } from '../hooks/useWorkflows';
import { setAudioInput } from '../state/settings';
import type { InputStatus } from '../workflows/recording/InputMonitor';
import type { Action } from './Button';
import { Dropdown } from './Dropdown';
import { LevelMeter } from './LevelMeter';
import { MicrophoneNotice } from './MicrophoneNotice';
import { Notice } from './Notice';
import { ProgressBar } from './ProgressBar';
import { Section } from './Section';
import { Text } from './Text';

interface Props {
  input: InputStatus;
  /** The device cannot change during a take. */
  isLocked: boolean;
  /** Warns when the built-in microphone is selected. */
  expectsUnitAudio?: boolean;
}

function LiveLevelMeter(): ReactElement {
  return <LevelMeter {...useInputLevels()} />;
}

export function InputPanel({
  input,
  isLocked,
  expectsUnitAudio = true,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { inputMonitor } = useWorkflows();
  const retryAction: Action = {
    label: 'Retry',
    onPress: () => inputMonitor.reopenStream(),
  };
  switch (input.state) {
    case 'closed':
    case 'opening':
      return (
        <Section title="Input">
          <ProgressBar label="Opening the input" value={null} />
        </Section>
      );
    case 'denied':
      return <MicrophoneNotice onRetry={retryAction.onPress} />;
    case 'failed':
      return (
        <Notice
          tone="bad"
          message={input.failure.message}
          actions={[retryAction]}
        />
      );
    case 'open': {
      const { device, devices } = input;
      // A browser's default device has an alias id that is not among the listed ones.
      const listedDevices = devices.some(({ id }) => id === device.id)
        ? devices
        : [device, ...devices];
      return (
        <Section title="Input">
          <Dropdown
            label="Input"
            options={listedDevices.map(({ id, name }) => ({
              value: id,
              label: name,
            }))}
            value={device.id}
            disabled={isLocked}
            onChange={id => dispatch(setAudioInput(id))}
          />
          <LiveLevelMeter />
          {expectsUnitAudio && device.isBuiltInMicrophone && (
            <Text variant="small" tone="warning">
              This is the built-in microphone. It hears the room, not the unit’s
              own output.
            </Text>
          )}
        </Section>
      );
    }
  }
}
