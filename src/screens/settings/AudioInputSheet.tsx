import type { ReactElement } from 'react';
import { InputPanel } from '../../components/InputPanel';
import { RowGroup } from '../../components/RowGroup';
import { Sheet, type SheetProps } from '../../components/Sheet';
import { Switch } from '../../components/Switch';
import { Text } from '../../components/Text';
import { useAudioInput } from '../../hooks/useAudioInput';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { setAudioInput } from '../../state/settings';
import { useIsRecordingAudio } from './useIsRecordingAudio';

export function AudioInputSheet(
  props: Pick<SheetProps, 'visible' | 'onClose'>,
): ReactElement {
  const dispatch = useAppDispatch();
  const audioInputId = useAppSelector(state => state.settings.audioInputId);
  const input = useAudioInput(props.visible);
  const isRecording = useIsRecordingAudio();
  const openDeviceId = input.state === 'open' ? input.device.id : null;
  return (
    <Sheet
      title="Audio input"
      subtitle="For samples and real-time bounces"
      {...props}
    >
      <InputPanel
        input={input}
        isLocked={isRecording}
        expectsUnitAudio={false}
      />
      {(openDeviceId !== null || audioInputId !== null) && (
        <RowGroup>
          <Switch
            label="Choose automatically"
            detail="The unit’s USB audio if it is there, or else the system’s input."
            value={audioInputId === null}
            disabled={isRecording}
            onChange={isAutomatic =>
              dispatch(setAudioInput(isAutomatic ? null : openDeviceId))
            }
          />
        </RowGroup>
      )}
      {isRecording && (
        <Text variant="small" tone="soft">
          Finish the recording to change the input.
        </Text>
      )}
    </Sheet>
  );
}
