import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import {
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import { Button, type Action } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { InputPanel } from '../../../components/InputPanel';
import { Notice } from '../../../components/Notice';
import { PanelColumns } from '../../../components/PanelColumns';
import { Sheet } from '../../../components/Sheet';
import { useAudioInput } from '../../../hooks/useAudioInput';
import { useDismissDuplicateToast } from '../../../hooks/useDismissDuplicateToast';
import { useLayout } from '../../../hooks/useLayout';
import { useAppDispatch } from '../../../hooks/useStore';
import { useWorkflows } from '../../../hooks/useWorkflows';
import { showFailure } from '../../../state/toast';
import type { RecordingRecord } from '../../../storage/RecordingStore';
import { toFailure, type Failure } from '../../../types/errors';
import { useOpenSampleEditor } from '../editor/useOpenSampleEditor';
import { LiveWaveform } from './LiveWaveform';
import { RecordingPlayer } from './RecordingPlayer';

interface Props {
  onSaved: () => void;
  onClose: () => void;
}

/** Holds the input open while mounted. Closing it during a take stops and keeps that take. */
export function RecordSheet({ onSaved, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { player, sampleRecorder } = useWorkflows();
  const { short } = useLayout();
  const openEditor = useOpenSampleEditor();
  const input = useAudioInput(true);
  const state = useSyncExternalStore(
    sampleRecorder.onChange,
    () => sampleRecorder.getStatus().state,
  );
  const [lastTake, setLastTake] = useState<RecordingRecord | null>(null);
  const [failure, setFailure] = useState<Failure | null>(null);
  const isIdle = state === 'idle';
  const recordAction = {
    disabled: input.state !== 'open',
    onPress: handleRecord,
  };
  useEffect(() => () => sampleRecorder.stopRecording(), [sampleRecorder]);
  useDismissDuplicateToast(failure?.message);

  async function handleRecord(): Promise<void> {
    player.stop();
    setFailure(null);
    setLastTake(null);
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

  function getMainAction(): Action {
    if (!isIdle) {
      return {
        label: 'Stop recording',
        icon: Square,
        busy: state === 'saving',
        onPress: () => sampleRecorder.stopRecording(),
      };
    }
    if (!lastTake) {
      return { ...recordAction, label: 'Start recording', icon: Mic };
    }
    return {
      label: 'Edit take',
      onPress() {
        onClose();
        openEditor({ kind: 'stored', sound: lastTake.sound });
      },
    };
  }

  return (
    <Sheet
      visible
      title="Record"
      subtitle={
        lastTake
          ? `Saved in Recordings as “${lastTake.sound.info.name}”.`
          : 'Takes stay in Padloft until you upload them.'
      }
      dismissible={isIdle}
      wide={short}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label="Done" disabled={!isIdle} onPress={onClose} />
          {lastTake && <Button {...recordAction} label="New take" />}
          <Button {...getMainAction()} variant="primary" />
        </ButtonRow>
      }
    >
      {failure && <Notice tone="bad" message={failure.message} />}
      <PanelColumns>
        {lastTake ? <RecordingPlayer recording={lastTake} /> : <LiveWaveform />}
        <InputPanel input={input} isLocked={!isIdle} expectsUnitAudio={false} />
      </PanelColumns>
    </Sheet>
  );
}
