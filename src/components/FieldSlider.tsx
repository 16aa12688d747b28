import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme';
import { SetAllChip } from './SetAllChip';
import { Slider } from './Slider';

interface Props extends ComponentProps<typeof Slider> {
  isMixed?: boolean;
}

export function FieldSlider({
  isMixed,
  format = String,
  ...slider
}: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Slider
        {...slider}
        format={value =>
          isMixed && value === slider.value ? 'Mixed' : format(value)
        }
        style={styles.slider}
      />
      {isMixed && (
        <SetAllChip
          field={slider.label}
          valueText={format(slider.value)}
          disabled={slider.disabled}
          onPress={() => slider.onCommit(slider.value)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  slider: { flex: 1 },
});
