import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme';
import { InputBox, type InputBoxProps } from './InputBox';
import { Text } from './Text';

interface Props extends Omit<InputBoxProps, 'invalid'> {
  hint?: string;
  /** Shown in place of the hint. */
  error?: string;
  /** Shows a counter against this length. Only `maxLength` stops the typing. */
  limit?: number;
}

export function TextField({
  hint,
  error,
  limit,
  style,
  ...input
}: Props): ReactElement {
  const { length } = input.value;
  return (
    <View style={[styles.field, style]}>
      <View style={styles.head}>
        <Text variant="caption" style={styles.label}>
          {input.label}
        </Text>
        {limit !== undefined && (
          <Text
            variant="mono"
            tone={length > limit ? 'warning' : 'soft'}
          >{`${length}/${limit}`}</Text>
        )}
      </View>
      <InputBox invalid={Boolean(error)} {...input} />
      {error ? (
        <Text variant="small" tone="bad" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="small" tone="soft">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  head: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  label: { flex: 1 },
});
