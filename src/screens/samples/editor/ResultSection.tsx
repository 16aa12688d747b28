import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useConnection } from '../../../hooks/useConnection';
import type { FloatAudio } from '../../../music/floatAudio';
import {
  getAudioFormat,
  type AudioFormat,
} from '../../../music/processing/operations';
import { formatSize } from '../../../text/quantities';
import { SPACE } from '../../../theme';
import { formatSampleRate } from '../sampleText';
import { formatAudioSize, formatChannels, formatFrames } from './editorText';

interface Props {
  original: FloatAudio;
  format: AudioFormat;
}

const FORMATTERS: Record<string, (format: AudioFormat) => string> = {
  Size: formatAudioSize,
  Length: format => formatFrames(format.frameCount, format.sampleRate),
  Rate: format => formatSampleRate(format.sampleRate),
  Channels: formatChannels,
};

/** The format before and after editing. */
export function ResultSection({ original, format }: Props): ReactElement {
  const { unit } = useConnection();
  const originalFormat = getAudioFormat(original);
  return (
    <Section title="Result">
      <Card style={styles.card}>
        <View style={styles.row}>
          <Text variant="tiny" tone="soft" style={styles.value}>
            Before
          </Text>
          <Text variant="tiny" tone="soft" style={styles.value}>
            After
          </Text>
        </View>
        {Object.entries(FORMATTERS).map(([label, formatValue]) => {
          const before = formatValue(originalFormat);
          const after = formatValue(format);
          return (
            <View key={label} style={styles.row}>
              <Text tone="soft" style={styles.label}>
                {label}
              </Text>
              <Text variant="mono" tone="soft" style={styles.value}>
                {before}
              </Text>
              <Text
                variant="mono"
                tone={after === before ? 'text' : 'accent'}
                style={styles.value}
              >
                {after}
              </Text>
            </View>
          );
        })}
        {unit && (
          <Text
            variant="small"
            tone="soft"
          >{`${formatSize(unit.freeBytes)} free on your ${unit.product}`}</Text>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.s },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  label: { flex: 1 },
  value: { width: '33%', textAlign: 'right' },
});
