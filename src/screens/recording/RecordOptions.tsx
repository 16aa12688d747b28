import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Dropdown } from '../../components/Dropdown';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { Snap } from '../../music/notes/grid';
import { recordingOptionsChanged } from '../../state/recording/slice';
import { SPACE } from '../../theme';

const QUANTISE_SNAPS: readonly Snap[] = [
  'off',
  '1/8',
  '1/8T',
  '1/16',
  '1/16T',
  '1/32',
];
const QUANTISE_OPTIONS = QUANTISE_SNAPS.map(value => ({ value, label: value }));

const TOGGLES = [
  { option: 'hasCountIn', label: 'Count-in' },
  { option: 'hasMetronome', label: 'Metronome' },
  { option: 'isOverdub', label: 'Overdub' },
] as const;

interface Props {
  disabled: boolean;
  /** One further control, shown beside Quantise. */
  children?: ReactNode;
}

export function RecordOptions({ disabled, children }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const options = useAppSelector(state => state.recordingOptions);
  return (
    <View style={styles.row}>
      {TOGGLES.map(({ option, label }) => (
        <Chip
          key={option}
          label={label}
          icon={options[option] ? Check : undefined}
          selected={options[option]}
          disabled={disabled}
          onPress={() =>
            dispatch(recordingOptionsChanged({ [option]: !options[option] }))
          }
          style={styles.option}
        />
      ))}
      <Dropdown
        label="Quantise"
        prefix="Quantise"
        options={QUANTISE_OPTIONS}
        value={options.quantiseSnap}
        disabled={disabled}
        onChange={quantiseSnap =>
          dispatch(recordingOptionsChanged({ quantiseSnap }))
        }
        style={styles.option}
      />
      {children && <View style={styles.option}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.s },
  option: { flexGrow: 1 },
});
