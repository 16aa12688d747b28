import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Pencil from 'lucide-react-native/icons/pencil';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Stepper } from '../../components/Stepper';
import { useLayout } from '../../hooks/useLayout';
import { usePlaySettings } from '../../hooks/usePlaySettings';
import type { Tonality } from '../../music/scales';
import { MAX_OCTAVE, MIN_OCTAVE } from '../../state/play/slice';
import { SPACE } from '../../theme';
import { TonalityPicker, ZonePicker } from './keyboard/KeyboardOptions';
import type { SheetName } from './PlaySheets';

interface Props {
  tonality: Tonality;
  /** Shows the zones and the scale inline instead of in a sheet. */
  isExpanded?: boolean;
  onOpenSheet: (name: SheetName) => void;
}

export function PlayToolbar({
  tonality,
  isExpanded,
  onOpenSheet,
}: Props): ReactElement {
  const [{ octave, isHoldEnabled }, changeSettings] = usePlaySettings();
  const { narrow } = useLayout();
  const holdIcon = isHoldEnabled ? Lock : LockOpen;
  const chordsAction = {
    icon: Pencil,
    label: 'Custom chords',
    onPress: () => onOpenSheet('chords'),
  };
  return (
    <View style={[styles.toolbar, narrow && styles.narrowToolbar]}>
      <Stepper
        label="Octave"
        value={octave}
        min={MIN_OCTAVE}
        max={MAX_OCTAVE}
        format={value => `C${value}`}
        onChange={value => changeSettings({ octave: value })}
      />
      <Chip
        label="Hold"
        icon={narrow ? undefined : holdIcon}
        selected={isHoldEnabled}
        onPress={() => changeSettings({ isHoldEnabled: !isHoldEnabled })}
        style={styles.hold}
      />
      {isExpanded ? (
        <>
          <ZonePicker />
          <TonalityPicker tonality={tonality} />
          <Chip {...chordsAction} />
        </>
      ) : (
        <View style={styles.icons}>
          <IconButton {...chordsAction} />
          <IconButton
            icon={SlidersHorizontal}
            label="Zones and scale"
            onPress={() => onOpenSheet('keyboard')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  narrowToolbar: { gap: SPACE.xs },
  hold: { marginRight: 'auto' },
  icons: { flexDirection: 'row' },
});
