import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { UnitInfo } from '../services/DeviceLink';
import { formatSize } from '../text/quantities';
import { SPACE } from '../theme';
import { Meter } from './Meter';
import { Text } from './Text';

const ALMOST_FULL_RATIO = 0.95;

interface Props {
  unit: Pick<UnitInfo, 'freeBytes' | 'capacityBytes'>;
}

export function MemoryMeter({ unit }: Props): ReactElement {
  const usedRatio = 1 - unit.freeBytes / unit.capacityBytes;
  const isAlmostFull = usedRatio >= ALMOST_FULL_RATIO;
  const valueText = `${formatSize(unit.freeBytes)} free of ${formatSize(unit.capacityBytes)}`;
  return (
    <View style={styles.meter}>
      <View style={styles.labels}>
        <Text variant="caption" tone={isAlmostFull ? 'warning' : 'soft'}>
          {isAlmostFull ? 'Almost full' : 'Memory'}
        </Text>
        <Text variant="mono">{valueText}</Text>
      </View>
      <Meter
        label="Memory"
        value={usedRatio}
        valueText={valueText}
        tone={isAlmostFull ? 'warning' : 'accent'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: SPACE.s },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
