import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { PAD_NUMBERS, padKey } from '../../../music/pads';
import { SPACE, type Tone } from '../../../theme';
import type { PadNumber } from '../../../types/ids';

interface KeyContent {
  /** The accessible name. */
  label: string;
  text: string;
  isSelected?: boolean;
}

interface Props {
  tone?: Tone;
  getKey: (pad: PadNumber) => KeyContent;
  /** Without it the keys are not buttons. */
  onPress?: (pad: PadNumber) => void;
}

/** Twelve small keys in the keypad's layout, each with one line of text. */
export function Keypad({
  tone = 'accent',
  getKey,
  onPress,
}: Props): ReactElement {
  function renderKey(pad: PadNumber): ReactElement {
    const { label, text, isSelected } = getKey(pad);
    const content = (
      <>
        <Text variant="strong" tone={tone}>
          {padKey(pad)}
        </Text>
        <Text variant="small" numberOfLines={1} style={styles.text}>
          {text}
        </Text>
      </>
    );
    return onPress ? (
      <Card
        padding="s"
        style={styles.key}
        label={label}
        selected={isSelected}
        onPress={() => onPress(pad)}
      >
        {content}
      </Card>
    ) : (
      <Card padding="s" variant="well" style={styles.key}>
        {content}
      </Card>
    );
  }

  return (
    <View style={styles.grid}>
      {PAD_NUMBERS.map(pad => (
        <View key={pad} style={styles.cell}>
          {renderKey(pad)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  cell: { width: '33.33%', padding: SPACE.xs },
  key: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1, textAlign: 'right' },
});
