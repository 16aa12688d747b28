import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Section } from '../../../components/Section';
import { Segmented } from '../../../components/Segmented';
import { useWorkflows } from '../../../hooks/useWorkflows';
import {
  UNIT_SAMPLE_RATE,
  type UploadFormat,
} from '../../../music/samples/uploadFormat';
import { SPACE } from '../../../theme';
import { FirstSlotField } from '../FirstSlotField';
import { useUploadQueue } from './useUploadQueue';

interface Props {
  soundCount: number;
}

export const REDUCED_SAMPLE_RATE = 22050;

const RATE_OPTIONS = [
  { value: UNIT_SAMPLE_RATE, label: 'Full' },
  { value: 32000, label: '32 kHz' },
  { value: REDUCED_SAMPLE_RATE, label: '22 kHz' },
  { value: 11025, label: '11 kHz' },
];
const CHANNEL_OPTIONS = [
  { value: false, label: 'Keep stereo' },
  { value: true, label: 'Mono' },
];

export function UploadOptions({ soundCount }: Props): ReactElement {
  const { uploadQueue } = useWorkflows();
  const { firstSlot, format } = useUploadQueue();
  const changeFormat = (changes: Partial<UploadFormat>): void =>
    uploadQueue.updateState({ format: { ...format, ...changes } });
  return (
    <View style={styles.options}>
      <Section title="Quality">
        <Segmented
          label="Channels"
          role="radio"
          options={CHANNEL_OPTIONS}
          value={format.isMono}
          onChange={isMono => changeFormat({ isMono })}
        />
        <Segmented
          label="Sample rate"
          role="radio"
          options={RATE_OPTIONS}
          value={format.maxSampleRate}
          onChange={maxSampleRate => changeFormat({ maxSampleRate })}
        />
      </Section>
      <FirstSlotField
        firstSlot={firstSlot}
        soundCount={soundCount}
        onChange={slot => uploadQueue.updateState({ firstSlot: slot })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACE.m, paddingTop: SPACE.m },
});
