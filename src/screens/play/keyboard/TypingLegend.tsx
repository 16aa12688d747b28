import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { usePlaySettings } from '../../../hooks/usePlaySettings';
import { makeStyles, SPACE } from '../../../theme';
import { INVERSION_NAMES } from '../chords/chordOptions';

export function TypingLegend(): ReactElement {
  const styles = useStyles();
  const [{ typingVelocity, typingInversion }] = usePlaySettings();
  const entries = [
    { keys: 'A to ;', action: 'Play' },
    { keys: 'Z X', action: 'Octave' },
    { keys: 'C V', action: `Velocity ${typingVelocity}` },
    { keys: 'B', action: INVERSION_NAMES[typingInversion] },
    { keys: 'N', action: 'Hold' },
    { keys: 'M', action: 'Arpeggio' },
    { keys: '1 to 5', action: 'Chord' },
    { keys: '6 7 9 0', action: 'Extension' },
  ];
  return (
    <View role="group" aria-label="Musical typing" style={styles.legend}>
      {entries.map(({ keys, action }) => (
        <View key={keys} style={styles.entry}>
          <View style={styles.keycap}>
            <Text variant="mono">{keys}</Text>
          </View>
          <Text variant="small" tone="soft">
            {action}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACE.l,
    rowGap: SPACE.s,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  keycap: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: SPACE.xs,
    backgroundColor: colours.card,
  },
}));
