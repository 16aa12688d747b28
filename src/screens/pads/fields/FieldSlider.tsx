import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Slider } from '../../../components/Slider';
import { spokenName } from '../../../components/spokenName';
import { SPACE } from '../../../theme';

interface Props extends ComponentProps<typeof Slider> {
  isMixed?: boolean;
}

/** A slider reports only new values, so a mixed field gets a button that applies the shown one to every pad. */
export function FieldSlider({
  isMixed,
  format = String,
  ...slider
}: Props): ReactElement {
  const label = `All ${format(slider.value)}`;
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
        <Chip
          label={label}
          aria-label={spokenName(label, slider.label)}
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
