import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import type { SoundReference } from '../../../workflows/sampleEditor/loadSource';
import { useOpenSampleEditor } from './useOpenSampleEditor';

interface Props {
  source: SoundReference;
  /** Called first, so that an enclosing sheet can close. */
  onOpen?: () => void;
}

export function EditSoundButton({ source, onOpen }: Props): ReactElement {
  const openEditor = useOpenSampleEditor();
  function handlePress(): void {
    onOpen?.();
    openEditor(source);
  }
  return (
    <Button
      label="Open in Sample Editor"
      icon={AudioWaveform}
      onPress={handlePress}
    />
  );
}
