import { useId, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Checkbox } from '../../../../components/Checkbox';
import { PlayButton } from '../../../../components/PlayButton';
import { Waveform } from '../../../../components/Waveform';
import { SPACE } from '../../../../theme';
import type { Stem } from '../../../../workflows/sampleEditor/stems';
import { formatStemNames } from '../editorText';

interface Props {
  stem: Stem;
  isSelected: boolean;
  onToggle: () => void;
}

/** Fits every stem's name, so that the waveforms are aligned. */
const NAME_WIDTH = 96;

export function StemRow({ stem, isSelected, onToggle }: Props): ReactElement {
  const playerId = useId();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <View style={{ minWidth: NAME_WIDTH * fontScale }}>
        <Checkbox
          label={formatStemNames([stem.name])}
          checked={isSelected}
          onChange={onToggle}
        />
      </View>
      <Waveform
        peaks={stem.peaks}
        height={36}
        tone={isSelected ? 'accent' : 'soft'}
        style={styles.waveform}
      />
      <PlayButton
        id={playerId}
        name={stem.name}
        load={() => ({ kind: 'audio', audio: stem.audio })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingLeft: SPACE.m,
    paddingRight: SPACE.s,
    paddingVertical: SPACE.xs,
  },
  waveform: { flex: 1 },
});
