import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme';
import { SetAllChip } from './SetAllChip';
import { Stepper } from './Stepper';
import { Text } from './Text';

interface Props extends ComponentProps<typeof Stepper> {
  isMixed?: boolean;
}

/** A stepper with its visible label. */
export function FieldStepper({
  isMixed,
  format = String,
  ...stepper
}: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Text tone="soft" style={isMixed ? styles.labelAbove : styles.fill}>
        {stepper.label}
      </Text>
      <Stepper
        {...stepper}
        format={isMixed ? () => 'Mixed' : format}
        style={isMixed ? styles.mixedStepper : styles.stepper}
      />
      {isMixed && (
        <SetAllChip
          field={stepper.label}
          valueText={format(stepper.value)}
          disabled={stepper.disabled}
          onPress={() => stepper.onChange(stepper.value)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.m,
    rowGap: SPACE.s,
  },
  fill: { flex: 1 },
  labelAbove: { width: '100%' },
  mixedStepper: { flexGrow: 1 },
  stepper: { minWidth: 176 },
});
