import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from './Chip';
import { spokenName } from './spokenName';

interface Props {
  field: string;
  valueText: string;
  disabled?: boolean;
  onPress: () => void;
}

/** Gives every pad the value that a mixed control rests on, which the control itself never reports. */
export function SetAllChip({ field, valueText, ...chip }: Props): ReactElement {
  const label = `All: ${valueText}`;
  return (
    <Chip
      label={label}
      aria-label={spokenName(label, field)}
      style={styles.chip}
      {...chip}
    />
  );
}

// One width for every value, so that the controls beside the chips align.
const styles = StyleSheet.create({ chip: { minWidth: 136 } });
