import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stepper } from '../../../components/Stepper';
import { Text } from '../../../components/Text';
import { SPACE } from '../../../theme';

interface Props extends ComponentProps<typeof Stepper> {
  isMixed?: boolean;
}

/** A stepper beside its visible label. */
export function FieldStepper({
  isMixed,
  format,
  ...stepper
}: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Text tone="soft" style={styles.label}>
        {stepper.label}
      </Text>
      <Stepper
        {...stepper}
        format={isMixed ? () => 'Mixed' : format}
        style={styles.stepper}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  label: { flex: 1 },
  stepper: { minWidth: 176 },
});
