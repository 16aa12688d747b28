import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dropdown } from '../../../components/Dropdown';
import { Segmented } from '../../../components/Segmented';
import {
  KEY_OPTIONS,
  SCALE_OPTIONS,
} from '../../../components/tonalityOptions';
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
      <Dropdown
        label="Scale root"
        prefix="Scale"
        options={KEY_OPTIONS}
        value={tonality.key}
        onChange={key => changeSettings({ tonality: { ...tonality, key } })}
      />
      <Dropdown
        label="Scale"
        options={SCALE_OPTIONS}
        value={tonality.scale}
        onChange={scale => changeSettings({ tonality: { ...tonality, scale } })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pickers: { flexDirection: 'row', gap: SPACE.s },
});
