import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import {
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { InputPanel } from '../../../components/InputPanel';
import { Notice } from '../../../components/Notice';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { useAudioInput } from '../../../hooks/useAudioInput';
import { useAppDispatch } from '../../../hooks/useStore';
import { useWorkflows } from '../../../hooks/useWorkflows';
import { showFailure } from '../../../state/toast';
import type { RecordingRecord } from '../../../storage/RecordingStore';
import { toFailure, type Failure } from '../../../types/errors';
import { LiveWaveform } from './LiveWaveform';
import { RecordingRow } from './RecordingRow';

interface Props {
  onSaved: () => void;
  onClose: () => void;
}

/** Holds the input open while mounted. Closing it during a take stops and keeps that take. */
export function RecordSheet({ onSaved, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { player, sampleRecorder } = useWorkflows();
  const input = useAudioInput(true);
  const state = useSyncExternalStore(
    sampleRecorder.onChange,
    () => sampleRecorder.getStatus().state,
  );
  const [lastTake, setLastTake] = useState<RecordingRecord | null>(null);
  const [failure, setFailure] = useState<Failure | null>(null);
  const isIdle = state === 'idle';
  useEffect(() => () => sampleRecorder.stopRecording(), [sampleRecorder]);

  async function handleRecord(): Promise<void> {
    player.stop();
    setFailure(null);
    try {
      const recording = await sampleRecorder.recordTake();
      if (recording) {
        setLastTake(recording);
        onSaved();
      }
    } catch (error) {
      setFailure(toFailure(error));
      // The sheet may have been closed meanwhile.
      dispatch(showFailure(error));
    }
  }

  return (
    <Sheet
      visible
      title="Record"
      subtitle="Takes stay in Padloft until you upload them."
      dismissible={isIdle}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label="Done" disabled={!isIdle} onPress={onClose} />
          <Button
            label={isIdle ? 'Start recording' : 'Stop recording'}
            icon={isIdle ? Mic : Square}
            variant="primary"
            busy={state === 'saving'}
            disabled={isIdle && input.state !== 'open'}
            onPress={
              isIdle ? handleRecord : () => sampleRecorder.stopRecording()
            }
          />
        </ButtonRow>
      }
    >
      {failure && <Notice tone="bad" message={failure.message} />}
      <LiveWaveform />
      <InputPanel input={input} isLocked={!isIdle} expectsUnitAudio={false} />
      {lastTake && (
        <Section title="Saved in Recordings">
          <RowGroup>
            <RecordingRow recording={lastTake} />
          </RowGroup>
        </Section>
      )}
    </Sheet>
  );
}
