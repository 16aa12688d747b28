import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { Waveform } from '../../../components/Waveform';
import { useWorkflows } from '../../../hooks/useWorkflows';
import { formatDuration } from '../../../text/quantities';
import { SPACE } from '../../../theme';
import { MAX_RECORDING_DURATION } from '../../../workflows/samples/SampleRecorder';

/** About five seconds of input blocks. */
const VISIBLE_PEAK_COUNT = 120;

export function LiveWaveform(): ReactElement {
  const { sampleRecorder } = useWorkflows();
  const { state, duration, peaks } = useSyncExternalStore(
    sampleRecorder.onChange,
    sampleRecorder.getStatus,
  );
  const visiblePeaks = new Float32Array(VISIBLE_PEAK_COUNT);
  visiblePeaks.set(peaks.slice(-VISIBLE_PEAK_COUNT));
  const isRecording = state === 'recording';
  return (
    <Card variant="well" style={styles.card}>
      <View style={styles.header}>
        <Text variant="caption" tone={isRecording ? 'bad' : 'soft'}>
          {isRecording ? 'Recording' : 'Ready'}
        </Text>
        <Text variant="mono" role="timer">
          {`${formatDuration(Math.floor(duration))} / ${formatDuration(MAX_RECORDING_DURATION)}`}
        </Text>
      </View>
      <Waveform
        peaks={visiblePeaks}
        height={112}
        tone={isRecording ? 'accent' : 'soft'}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.s },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
