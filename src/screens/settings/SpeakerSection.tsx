import Headphones from 'lucide-react-native/icons/headphones';
import type { ReactElement } from 'react';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useWorkflows } from '../../hooks/useWorkflows';
import { requestSamplerOutput, setSpeaker } from '../../state/preview';
import { RadioRow } from './RadioRow';
import type { SpeakerList } from './useSpeakers';

export function SpeakerSection({
  speakers,
  refreshSpeakers,
}: SpeakerList): ReactElement {
  const dispatch = useAppDispatch();
  const speakerId = useAppSelector(state => state.settings.speakerId);
  const { speakerSelector } = useWorkflows().services.audioOutput;
  const isSpeakerListed = speakers.some(({ id }) => id === speakerId);

  async function requestAccess(): Promise<void> {
    await dispatch(requestSamplerOutput());
    await refreshSpeakers();
  }

  if (!speakerSelector) {
    return (
      <Text variant="small" tone="soft">
        This device plays through the speaker or headphones chosen in its own
        sound settings.
      </Text>
    );
  }
  return (
    <Section title="This device plays through">
      {speakers.length === 0 ? (
        <RowGroup>
          <Row
            icon={Headphones}
            title="Show speakers and headphones"
            detail="Your browser asks for the microphone before it shows them, or the unit’s USB audio. Nothing is recorded."
            onPress={requestAccess}
          />
        </RowGroup>
      ) : (
        <RowGroup>
          <RadioRow
            title="The system’s output"
            detail={
              speakerId !== null && !isSpeakerListed
                ? 'Until the one that you chose is connected again.'
                : undefined
            }
            checked={!isSpeakerListed}
            onPress={() => dispatch(setSpeaker(null))}
          />
          {speakers.map(({ id, name }) => (
            <RadioRow
              key={id}
              title={name}
              checked={id === speakerId}
              onPress={() => dispatch(setSpeaker(id))}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
