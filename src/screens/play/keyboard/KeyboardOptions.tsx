import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Segmented } from '../../../components/Segmented';
import { TonalityDropdowns } from '../../../components/TonalityDropdowns';
import { usePlaySettings } from '../../../hooks/usePlaySettings';
import { numbersUpTo } from '../../../music/limits';
import type { Tonality } from '../../../music/scales';
import { MAX_ZONE_COUNT } from '../../../state/play/slice';
import { count } from '../../../text/quantities';
import { SPACE } from '../../../theme';

const ZONE_OPTIONS = numbersUpTo(MAX_ZONE_COUNT).map(value => ({
  value,
  label: count(value, 'zone'),
}));

export function ZonePicker(): ReactElement {
  const [settings, changeSettings] = usePlaySettings();
  return (
    <Segmented
      role="radio"
      label="Zones on each key"
      options={ZONE_OPTIONS}
      value={settings.zoneCount}
      onChange={zoneCount => changeSettings({ zoneCount })}
    />
  );
}

export function TonalityPicker({
  tonality,
}: {
  tonality: Tonality;
}): ReactElement {
  const [, changeSettings] = usePlaySettings();
  return (
    <View style={styles.pickers}>
      <TonalityDropdowns
        keyLabel="Scale root"
        keyPrefix="Scale"
        value={tonality}
        onChange={value => changeSettings({ tonality: value })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pickers: { flexDirection: 'row', gap: SPACE.s },
});
