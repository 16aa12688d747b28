import Mic from 'lucide-react-native/icons/mic';
import Speaker from 'lucide-react-native/icons/speaker';
import { useState, type ReactElement } from 'react';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useSettings } from '../../hooks/useSettings';
import { AudioInputSheet } from './AudioInputSheet';
import { AudioOutputSheet, getOutputLabel } from './AudioOutputSheet';
import { useSpeakers } from './useSpeakers';

export function AudioSection(): ReactElement {
  const [{ audioInputId, playFromApp, speakerId }] = useSettings();
  const speakerList = useSpeakers();
  const speaker = speakerList.speakers.find(({ id }) => id === speakerId);
  const [openSheet, setOpenSheet] = useState<'input' | 'output' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <Section title="Audio">
        <RowGroup>
          <Row
            icon={Mic}
            title="Audio input"
            detail={audioInputId === null ? 'Automatic' : 'Chosen by you'}
            onPress={() => setOpenSheet('input')}
          />
          <Row
            icon={Speaker}
            title="Audio output"
            detail={
              playFromApp && speaker
                ? speaker.name
                : getOutputLabel(playFromApp)
            }
            onPress={() => setOpenSheet('output')}
          />
        </RowGroup>
      </Section>
      <AudioInputSheet visible={openSheet === 'input'} onClose={closeSheet} />
      <AudioOutputSheet
        speakerList={speakerList}
        visible={openSheet === 'output'}
        onClose={closeSheet}
      />
    </>
  );
}
