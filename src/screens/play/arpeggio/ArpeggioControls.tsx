import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Segmented } from '../../../components/Segmented';
import { Stepper } from '../../../components/Stepper';
import { Text } from '../../../components/Text';
import { usePlaySettings } from '../../../hooks/usePlaySettings';
import {
  ARPEGGIO_MODES,
  ARPEGGIO_RATES,
  MAX_ARPEGGIO_OCTAVES,
  type ArpeggioMode,
} from '../../../music/arpeggio/arpeggio';
import { MAX_TEMPO, MIN_TEMPO, numbersUpTo } from '../../../music/limits';
import { count, formatTempo } from '../../../text/quantities';
import { SPACE, TOUCH_TARGET } from '../../../theme';
import type { Bpm } from '../../../types/units';
import { useClockSource } from './useClockSource';

const MODE_LABELS: Record<ArpeggioMode, string> = {
  up: 'Up',
  down: 'Down',
  updown: 'Up-down',
  random: 'Random',
  stack: 'Stack',
};

const MODE_OPTIONS = ARPEGGIO_MODES.map(value => ({
  value,
  label: MODE_LABELS[value],
}));
const RATE_OPTIONS = ARPEGGIO_RATES.map(value => ({ value, label: value }));
const OCTAVE_OPTIONS = numbersUpTo(MAX_ARPEGGIO_OCTAVES).map(value => ({
  value,
  label: `${value} oct`,
  name: count(value, 'octave'),
}));

/** Choosing a mode also enables the arpeggiator. */
export function ModePicker(): ReactElement {
  const [{ arpeggio, isArpeggioEnabled }, changeSettings] = usePlaySettings();
  return (
    <Segmented<ArpeggioMode | null>
      role="radio"
      label="Arpeggio mode"
      options={MODE_OPTIONS}
      value={isArpeggioEnabled ? arpeggio.mode : null}
      onChange={mode =>
        mode &&
        changeSettings({
          isArpeggioEnabled: true,
          arpeggio: { ...arpeggio, mode },
        })
      }
    />
  );
}

/** Rate, octaves and clock. `tempo` is the app's tempo, which is editable while nothing else is followed. */
export function TimingControls({ tempo }: { tempo: Bpm }): ReactElement {
  const [{ arpeggio }, changeSettings] = usePlaySettings();
  const source = useClockSource();
  return (
    <>
      <View style={styles.row}>
        <Segmented
          role="radio"
          label="Arpeggio rate"
          hasEqualWidths
          options={RATE_OPTIONS}
          value={arpeggio.rate}
          onChange={rate => changeSettings({ arpeggio: { ...arpeggio, rate } })}
          style={styles.wide}
        />
        <Segmented
          role="radio"
          label="Arpeggio octaves"
          hasEqualWidths
          options={OCTAVE_OPTIONS}
          value={arpeggio.octaveCount}
          onChange={octaveCount =>
            changeSettings({ arpeggio: { ...arpeggio, octaveCount } })
          }
          style={styles.narrow}
        />
      </View>
      <View style={styles.row}>
        <Text
          variant="small"
          tone="soft"
          style={[styles.wide, styles.description]}
        >
          {source.description}
        </Text>
        {source.name === 'app tempo' && (
          <Stepper
            label="App tempo"
            value={tempo}
            min={MIN_TEMPO}
            max={MAX_TEMPO}
            format={value => `${formatTempo(value)} BPM`}
            onChange={value => changeSettings({ tempo: value })}
            style={styles.narrow}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: SPACE.s,
  },
  wide: { flexGrow: 2, flexBasis: 280 },
  narrow: { flexGrow: 1, flexBasis: 164 },
  description: { paddingHorizontal: SPACE.s },
});
