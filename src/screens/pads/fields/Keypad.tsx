import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { CardGrid } from '../../../components/CardGrid';
import { Text } from '../../../components/Text';
import { PAD_NUMBERS, padKey } from '../../../music/pads';
import type { Tone } from '../../../theme';
import type { PadNumber } from '../../../types/ids';

interface KeyContent {
  /** The accessible name. */
  label: string;
  text: string;
  isSelected?: boolean;
  isDisabled?: boolean;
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
    const { label, text, isSelected, isDisabled } = getKey(pad);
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
        key={pad}
        padding="s"
        style={styles.key}
        label={label}
        selected={isSelected}
        disabled={isDisabled}
        onPress={() => onPress(pad)}
      >
        {content}
      </Card>
    ) : (
      <Card key={pad} padding="s" variant="well" style={styles.key}>
        {content}
      </Card>
    );
  }

  return <CardGrid>{PAD_NUMBERS.map(renderKey)}</CardGrid>;
}

const styles = StyleSheet.create({
  key: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1, textAlign: 'right' },
});
