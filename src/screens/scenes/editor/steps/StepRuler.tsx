import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '../../../../components/Text';
import { numbersUpTo } from '../../../../music/limits';
import type { StepPage } from '../../../../music/steps/stepGrid';
import { SPACE } from '../../../../theme';

interface Props {
  page: StepPage;
  style: StyleProp<ViewStyle>;
}

/** The step numbers above the grid's columns. */
export function StepRuler({ page, style }: Props): ReactElement {
  return (
    <View aria-hidden style={[styles.ruler, style]}>
      {numbersUpTo(page.stepCount).map(column => (
        <Text
          key={column}
          variant="mono"
          tone="soft"
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.number}
        >
          {page.firstStep + column}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ruler: {
    flexDirection: 'row',
    marginTop: 6,
    marginRight: SPACE.s,
    marginBottom: -6,
  },
  number: { flex: 1, fontSize: 11, textAlign: 'center' },
});
