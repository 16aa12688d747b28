import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Meter } from '../../components/Meter';
import { Text } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';
import { SPACE } from '../../theme';

interface Props {
  label: string;
  /** From 0 to 1. */
  value: number;
  valueText: string;
  isShort: boolean;
  hint: string;
  children: ReactNode;
}

/** A memory meter above a sheet's buttons, or beside them in a short window. */
export function MemoryFooter({
  isShort,
  hint,
  children,
  ...meter
}: Props): ReactElement {
  const { short } = useLayout();
  return (
    <View style={short ? styles.row : styles.column}>
      <View style={[styles.meter, short && styles.fill]}>
        <View style={styles.labels}>
          <Text variant="caption">{meter.label}</Text>
          <Text variant="mono" tone={isShort ? 'bad' : 'text'}>
            {meter.valueText}
          </Text>
        </View>
        <Meter {...meter} tone={isShort ? 'bad' : 'accent'} />
        <Text variant="small" tone="soft" aria-live="polite">
          {hint}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  meter: { gap: SPACE.xs },
  fill: { flex: 1 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.s,
  },
});
