import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACE } from '../theme';

interface Props {
  /** Each needs a `key`. */
  children: ReactElement[];
  style?: StyleProp<ViewStyle>;
}

/** Wraps any number of cards into three columns. Unlike in `Grid`, the last row may be incomplete. */
export function CardGrid({ children, style }: Props): ReactElement {
  return (
    <View style={[styles.grid, style]}>
      {children.map(card => (
        <View key={card.key} style={styles.cell}>
          {card}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  cell: { width: '33.33%', padding: SPACE.xs },
});
