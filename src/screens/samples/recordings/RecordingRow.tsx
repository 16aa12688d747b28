import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PlayButton } from '../../../components/PlayButton';
import { Row } from '../../../components/Row';
import { spokenName } from '../../../components/spokenName';
import { Waveform } from '../../../components/Waveform';
import { useSoundPeaks } from '../../../hooks/useSoundPeaks';
import { useWorkflows } from '../../../hooks/useWorkflows';
import { formatSoundLength } from '../../../music/sound';
import type { RecordingRecord } from '../../../storage/RecordingStore';

interface Props {
  recording: RecordingRecord;
  isActive?: boolean;
  onPress?: () => void;
}

export function RecordingRow({
  recording,
  isActive,
  onPress,
}: Props): ReactElement {
  const { id, sound, createdAt } = recording;
  const { sounds } = useWorkflows();
  const peaks = useSoundPeaks(sound);
  const detail = `${formatSoundLength(sound.info)} · ${format(createdAt, 'd MMM HH:mm')}`;
  return (
    <Row
      label={spokenName(`Recording ${sound.info.name}`, detail)}
      title={sound.info.name}
      detail={detail}
      detailVariant="mono"
      selected={isActive}
      onPress={onPress}
      trailing={<Waveform peaks={peaks} height={32} style={styles.waveform} />}
      actions={
        <PlayButton
          id={id}
          name={sound.info.name}
          load={async () => ({ kind: 'sound', sound: await sounds.get(sound) })}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  waveform: { width: '34%' },
});
