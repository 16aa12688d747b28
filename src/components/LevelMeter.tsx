import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDecibels, toDecibels } from '../text/decibels';
import { SPACE, type Tone } from '../theme';
import { Meter } from './Meter';
import { Text } from './Text';

const FLOOR_DB = -60;
const WARNING_DB = -6;
const CLIPPING_DB = -0.1;

interface Props {
  /** Linear peak amplitudes, where 1 is full scale. */
  left: number;
  right: number;
}

interface ChannelProps {
  name: 'Left' | 'Right';
  peak: number;
}

function getLevelTone(decibels: number): Tone {
  if (decibels >= CLIPPING_DB) {
    return 'bad';
  }
  return decibels >= WARNING_DB ? 'warning' : 'good';
}

function formatLevel(decibels: number): string {
  if (decibels >= CLIPPING_DB) {
    return 'Too loud';
  }
  return decibels <= FLOOR_DB ? 'Silent' : formatDecibels(Math.round(decibels));
}

function ChannelLevel({ name, peak }: ChannelProps): ReactElement {
  const decibels = toDecibels(peak);
  return (
    <View style={styles.channel}>
      <Text variant="mono" tone="soft" aria-hidden>
        {name[0]}
      </Text>
      <View style={styles.meter}>
        <Meter
          label={`${name} input level`}
          value={1 - decibels / FLOOR_DB}
          valueText={formatLevel(decibels)}
          tone={getLevelTone(decibels)}
        />
      </View>
      <Text variant="mono" tone="soft" style={styles.value} aria-hidden>
        {formatLevel(decibels)}
      </Text>
    </View>
  );
}

/** A stereo peak meter on a decibel scale. */
export function LevelMeter({ left, right }: Props): ReactElement {
  return (
    <View>
      <ChannelLevel name="Left" peak={left} />
      <ChannelLevel name="Right" peak={right} />
    </View>
  );
}

const styles = StyleSheet.create({
  channel: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  meter: { flex: 1 },
  value: { minWidth: 60, textAlign: 'right' },
});
